import { attachPunctuation, formatTitle } from './displayText';

test('attachPunctuation replaces only the spaces beside French punctuation', () => {
  expect(attachPunctuation('Que veut dire « casher » ?')).toBe(
    'Que veut dire «\u00a0casher\u00a0»\u00a0?',
  );
});

test.each([
  ['Why two candles?', 'en', 'Why two candles?'],
  ['Why two candles?', 'he', '\u2066Why two candles?\u2069'],
  ['למה שני נרות?', 'he', 'למה שני נרות?'],
  ['למה שני נרות?', 'fr', '\u2067למה שני נרות?\u2069'],
] as const)('formatTitle formats "%s" for the app language %s', (title, appLanguage, expected) => {
  expect(formatTitle(title, appLanguage)).toBe(expected);
});
