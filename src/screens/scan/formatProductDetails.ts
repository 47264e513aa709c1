import { isolateText } from '../../i18n/isolateText';

/** Joins the present parts. Each is isolated, so a Latin brand keeps its order in Hebrew. */
export function formatProductDetails(...parts: (string | null | undefined)[]): string {
  return parts.flatMap(part => (part ? isolateText(part) : [])).join(' · ');
}
