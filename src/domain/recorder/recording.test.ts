import { formatDuration } from './duration';
import { createDefaultTitle, type Recording } from './recording';

it.each([
  [0, '0:00'],
  [59_999, '0:59'],
  [768_000, '12:48'],
])('formats %i ms as %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});

it('skips a default title that is in use', () => {
  const recordings = [{ title: 'Recording 2' }] as Recording[];

  expect(createDefaultTitle(recordings, number => `Recording ${number}`)).toBe('Recording 3');
});
