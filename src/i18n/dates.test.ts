import { formatLongDate, formatPastDate } from './dates';

const NOW = new Date(2027, 1, 4, 0, 30).getTime();

test.each([
  ['2027-02-04T00:10', 'Today'],
  ['2027-02-03T23:50', 'Yesterday'],
  ['2027-02-01T12:00', 'Monday'],
  ['2027-01-28T12:00', '28 January'],
  ['2026-12-28T12:00', '28 December 2026'],
])('formatPastDate formats %s as %s', (date, expected) => {
  expect(formatPastDate(date, NOW, 'en')).toBe(expected);
});

test.each([
  ['fr', '1er février 2027'],
  ['he', '1 בפברואר 2027'],
] as const)('formatLongDate uses the month names of %s', (language, expected) => {
  expect(formatLongDate('2027-02-01', language)).toBe(expected);
});
