import { detectTextLanguage } from './textLanguage';

it.each([
  ['מדליקים נרות לפני השקיעה, OK?', 'en', 'he'],
  ['We say שבת שלום on Friday.', 'he', 'en'],
  ['On allume les bougies.', 'fr', 'fr'],
  ['18:00', 'he', 'he'],
] as const)('shows "%s" in an app in %s as %s', (text, appLanguage, expected) => {
  expect(detectTextLanguage(text, appLanguage)).toBe(expected);
});
