import { createTimeFormatter } from './timeFormatter';

test.each([
  ['2027-03-13T17:05Z', true, '12:05'],
  ['2027-03-14T17:05Z', true, '13:05'],
  ['2027-03-13T17:05Z', false, '12:05\u00a0PM'],
  ['2027-03-13T05:05Z', false, '12:05\u00a0AM'],
])('%s in New York, with is24HourClock=%s, is %s', (isoInstant, is24HourClock, expected) => {
  const formatter = createTimeFormatter('en', 'America/New_York', is24HourClock);

  expect(formatter.formatTime(Date.parse(isoInstant))).toBe(expected);
});

test.each([
  ['en', 'Friday, 5 February'],
  ['fr', 'vendredi 5 février'],
  ['he', 'יום שישי, 5 בפברואר'],
] as const)('a long date in %s is %s', (language, expected) => {
  expect(createTimeFormatter(language, 'UTC', true).formatDate('2027-02-05', 'long')).toBe(
    expected,
  );
});

test('the first day of a month is an ordinal in French', () => {
  expect(createTimeFormatter('fr', 'UTC', true).formatDate('2027-02-01', 'long')).toBe(
    'lundi 1er février',
  );
});

test.each([
  ['2027-02-04', 'today'],
  ['2027-02-05', 'tomorrow'],
  ['2027-02-10', 'Wednesday'],
  ['2027-02-11', 'Thu 11 Feb'],
])('%s, seen from Thursday 4 February, is %s', (date, expected) => {
  expect(createTimeFormatter('en', 'UTC', true).formatRelativeDate(date, '2027-02-04')).toBe(
    expected,
  );
});
