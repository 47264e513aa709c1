import moment from 'moment';

import { updateDeviceState } from '../deviceState';
import { useDeviceState } from './useDeviceState';

const TIMEZONES = ['UTC', ...Intl.supportedValuesOf('timeZone')];
const FONT_SCALES = [1, 1.3, 2];

function setClock(localDateTime: string): void {
  const clockOffsetMs = localDateTime === '' ? 0 : Date.parse(localDateTime) - Date.now();
  updateDeviceState({ clockOffsetMs });
}

export function DeviceSection() {
  const state = useDeviceState();
  return (
    <section>
      <h2>Phone</h2>
      <label>
        Offline
        <input
          type="checkbox"
          checked={!state.isOnline}
          onChange={event => updateDeviceState({ isOnline: !event.target.checked })}
        />
      </label>
      <label>
        Clock
        <input
          type="datetime-local"
          value={moment(Date.now() + state.clockOffsetMs).format('YYYY-MM-DDTHH:mm')}
          onChange={event => setClock(event.target.value)}
        />
        <button onClick={() => setClock('')}>Now</button>
      </label>
      <label>
        24-hour clock
        <input
          type="checkbox"
          checked={state.is24HourClock}
          onChange={event => updateDeviceState({ is24HourClock: event.target.checked })}
        />
      </label>
      <label>
        Timezone
        <select
          value={state.timezone}
          onChange={event => updateDeviceState({ timezone: event.target.value })}
        >
          {TIMEZONES.map(timezone => (
            <option key={timezone}>{timezone}</option>
          ))}
        </select>
      </label>
      <label>
        Text size
        <select
          value={state.fontScale}
          onChange={event => updateDeviceState({ fontScale: Number(event.target.value) })}
        >
          {FONT_SCALES.map(scale => (
            <option key={scale} value={scale}>
              {scale * 100}%
            </option>
          ))}
        </select>
      </label>
    </section>
  );
}
