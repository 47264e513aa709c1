import { updateDeviceState } from '../deviceState';
import { POSITIONS, type PositionName } from '../positions';
import { useDeviceState } from './useDeviceState';

export function PositionSection() {
  const { position } = useDeviceState();
  return (
    <section>
      <h2>Location</h2>
      <label>
        Position
        <select
          value={position}
          onChange={event => updateDeviceState({ position: event.target.value as PositionName })}
        >
          {Object.keys(POSITIONS).map(name => (
            <option key={name}>{name}</option>
          ))}
        </select>
      </label>
    </section>
  );
}
