import type { PreviewServices } from '../createPreviewServices';
import { updateDeviceState } from '../deviceState';
import { useDeviceState } from './useDeviceState';

export function RecorderSection({ services }: { services: PreviewServices }) {
  const { isStorageFull } = useDeviceState();
  return (
    <section>
      <h2>Recorder</h2>
      <p>The preview records a synthetic hum, not your microphone.</p>
      <label>
        Storage full
        <input
          type="checkbox"
          checked={isStorageFull}
          onChange={event => updateDeviceState({ isStorageFull: event.target.checked })}
        />
      </label>
      <button type="button" onClick={() => services.audio.recorder.simulatePhoneCall()}>
        Simulate a phone call
      </button>
    </section>
  );
}
