/** Wraps `text` in a Unicode isolate, so that it keeps its own order in a line of either direction. */
export function isolateText(text: string): string {
  return `\u2068${text}\u2069`;
}
