import { detectTextLanguage } from './textLanguage';

test.each([
  ['מהי ברכת המזון?', 'en', 'he'],
  ['What does שבת mean?', 'he', 'en'],
  ['Que signifie שבת ?', 'fr', 'fr'],
  ['613?', 'he', 'he'],
] as const)('sets "%s" in an app in %s as %s', (text, appLanguage, expectedLanguage) => {
  expect(detectTextLanguage(text, appLanguage)).toBe(expectedLanguage);
});
