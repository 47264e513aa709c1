import type { Language } from './language';

const countMatches = (text: string, pattern: RegExp) => text.match(pattern)?.length ?? 0;

/** Returns the language whose font and direction fit most of the letters of `text`. */
export function detectTextLanguage(text: string, appLanguage: Language): Language {
  const hebrewCount = countMatches(text, /[א-ת]/g);
  const latinCount = countMatches(text, /[a-z]/gi);
  if (hebrewCount > latinCount) {
    return 'he';
  }
  return appLanguage === 'he' && latinCount > 0 ? 'en' : appLanguage;
}
