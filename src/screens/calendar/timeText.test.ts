import { createTimeFormatter } from '../../i18n/timeFormatter';
import { formatPrayerWindow } from './timeText';

const START = Date.parse('2027-05-17T01:10Z');
const END = Date.parse('2027-05-17T08:55Z');

test.each([
  ['01:10 – 08:55', START, END],
  ['from 01:10', START, null],
  ['until 08:55', null, END],
  ['No time', null, null],
])('formatPrayerWindow returns "%s"', (expected, start, end) => {
  const formatter = createTimeFormatter('en', 'UTC', true);

  expect(formatPrayerWindow({ name: 'shacharit', start, end }, formatter)).toBe(expected);
});
