import type { Language } from '../language';

const SAMPLE_LENGTH = 200;

/** Returns the language that sets the font and direction of `text`, judged by its alphabet. */
export function detectTextLanguage(text: string, appLanguage: Language): Language {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const hebrewLetterCount = sample.match(/[א-ת]/g)?.length ?? 0;
  const latinLetterCount = sample.match(/[a-z]/gi)?.length ?? 0;
  if (hebrewLetterCount > latinLetterCount) {
    return 'he';
  }
  return appLanguage === 'he' && latinLetterCount > 0 ? 'en' : appLanguage;
}
