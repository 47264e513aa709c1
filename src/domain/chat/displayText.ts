import { NO_BREAK_SPACE } from '../characters';
import { isRightToLeft, type Language } from '../language';
import { detectTextLanguage } from './textLanguage';

const ISOLATE_START = { ltr: '\u2066', rtl: '\u2067' };
const ISOLATE_END = '\u2069';

/** Prevents a line break at the space that French puts before `?!:;»` and after `«`. */
export function attachPunctuation(text: string): string {
  return text.replace(/ (?=[?!:;»])/g, NO_BREAK_SPACE).replaceAll('« ', `«${NO_BREAK_SPACE}`);
}

/** Isolates a title whose direction differs from the app's, so that its final `?` stays last. */
export function formatTitle(title: string, appLanguage: Language): string {
  const text = attachPunctuation(title);
  const isTitleRightToLeft = isRightToLeft(detectTextLanguage(title, appLanguage));
  if (isTitleRightToLeft === isRightToLeft(appLanguage)) {
    return text;
  }
  return ISOLATE_START[isTitleRightToLeft ? 'rtl' : 'ltr'] + text + ISOLATE_END;
}
