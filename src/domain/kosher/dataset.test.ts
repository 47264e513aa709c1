import { isOutdated, isUpdateDue } from './dataset';

const HOUR_MS = 3_600_000;
const SUMMARY = { version: 1, lists: [], productCount: 0, checkedAt: Date.UTC(2027, 1, 1) };

test.each([
  [23, false],
  [25, true],
  [-1, true],
])('%i hours after the last check, isUpdateDue is %s', (hourCount, expected) => {
  expect(isUpdateDue(SUMMARY, SUMMARY.checkedAt + hourCount * HOUR_MS)).toBe(expected);
});

test('a check that ended seconds after `now` was read is not outdated', () => {
  expect(isOutdated(SUMMARY, SUMMARY.checkedAt - 30_000)).toBe(false);
});

test.each([
  [30, false],
  [31, true],
])('%i days after the last check, isOutdated is %s', (dayCount, expected) => {
  expect(isOutdated(SUMMARY, SUMMARY.checkedAt + dayCount * 24 * HOUR_MS)).toBe(expected);
});
