import type { BarcodeCameraViewProps } from '../../../src/services/barcodeCamera';
import { FakeBarcodeCamera } from '../../../test/fakes/fakeBarcodeCamera';

/** A dark gradient stands in for the camera image; the torch brightens it. */
export function createPreviewBarcodeCamera() {
  const camera = new FakeBarcodeCamera();
  const FakeView = camera.View;

  function PreviewView(props: BarcodeCameraViewProps) {
    const centerColor = props.isActive && props.isTorchOn ? '#a39c8c' : '#50504e';
    const background = `radial-gradient(circle at 50% 36%, ${centerColor}, #16181f 60%)`;
    return (
      <div style={{ position: 'absolute', inset: 0, background }}>
        <FakeView {...props} />
      </div>
    );
  }

  return Object.assign(camera, { View: PreviewView });
}
