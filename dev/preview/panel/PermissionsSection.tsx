import { PERMISSION_KINDS } from '../../../src/services/permissions';
import { updateDeviceState } from '../deviceState';
import { useDeviceState } from './useDeviceState';

const STATUSES = ['undetermined', 'granted', 'denied', 'unavailable'];

export function PermissionsSection() {
  const state = useDeviceState();
  return (
    <section id="permissions">
      <h2>Permissions</h2>
      {PERMISSION_KINDS.map(kind => (
        <label key={kind}>
          {kind}
          <select
            value={state[kind]}
            onChange={event => updateDeviceState({ [kind]: event.target.value })}
          >
            {STATUSES.map(status => (
              <option key={status}>{status}</option>
            ))}
          </select>
        </label>
      ))}
      <label>
        Deny when asked
        <input
          type="checkbox"
          checked={state.promptAnswer === 'denied'}
          onChange={event =>
            updateDeviceState({ promptAnswer: event.target.checked ? 'denied' : 'granted' })
          }
        />
      </label>
    </section>
  );
}
