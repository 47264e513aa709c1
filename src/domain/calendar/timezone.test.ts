import { version as packageDataVersion } from 'moment-timezone/data/packed/latest.json';

import {
  doClocksDiffer,
  getDateInTimezone,
  getNoonInTimezone,
  getUtcOffsetMinutes,
  isKnownTimezone,
} from './timezone';
import timezoneData from './timezoneData.generated.json';

test('the bundled rules come from the installed moment-timezone', () => {
  expect(timezoneData.version).toBe(packageDataVersion);
});

test('every timezone that Node lists is known, legacy names included', () => {
  const names = [...Intl.supportedValuesOf('timeZone'), 'Asia/Kolkata', 'Europe/Kyiv', 'UTC'];

  expect(names.filter(name => !isKnownTimezone(name))).toEqual([]);
});

test('daylight saving time still applies in 2060', () => {
  expect(getUtcOffsetMinutes(Date.UTC(2060, 6, 1), 'Europe/Paris')).toBe(120);
  expect(getUtcOffsetMinutes(Date.UTC(2060, 11, 1), 'Europe/Paris')).toBe(60);
});

test('the date changes at midnight in the given timezone', () => {
  expect(getDateInTimezone(Date.parse('2027-01-15T04:59:59Z'), 'America/New_York')).toBe(
    '2027-01-14',
  );
  expect(getDateInTimezone(Date.parse('2027-01-15T05:00:00Z'), 'America/New_York')).toBe(
    '2027-01-15',
  );
});

test('noon uses the offset of its own date on the eve of a transition', () => {
  expect(getNoonInTimezone('2027-09-25', 'Pacific/Auckland')).toBe(
    Date.parse('2027-09-25T12:00+12:00'),
  );
  expect(getNoonInTimezone('2027-09-26', 'Pacific/Auckland')).toBe(
    Date.parse('2027-09-26T12:00+13:00'),
  );
});

test('an unknown timezone is refused by name', () => {
  expect(() => getDateInTimezone(0, 'Mars/Olympus')).toThrow('"Mars/Olympus"');
});

test('two timezones differ only when their clocks do', () => {
  const now = Date.UTC(2027, 1, 4);

  expect(doClocksDiffer('Europe/Paris', 'Europe/Berlin', now)).toBe(false);
  expect(doClocksDiffer('Europe/Paris', 'Europe/London', now)).toBe(true);
  expect(doClocksDiffer('Europe/Paris', 'GMT+05:00', now)).toBe(true);
});
