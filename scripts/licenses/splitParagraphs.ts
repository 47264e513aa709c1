const HORIZONTAL_RULE = /^ *[-=*_]{3,} *$/gm;
/** A line break that follows a long line and precedes neither a copyright line nor a list item. */
const WRAPPING_LINE_BREAK = /(?<=.{40})\n(?!Copyright (\(|©|\d)|[-*] |\d+[.)] |[a-z][.)] )/g;

/** Splits a plain-text license into unwrapped paragraphs, which reflow to a phone's width. */
export function splitParagraphs(text: string): string[] {
  return text
    .replace(/[^\S\n]+/g, ' ')
    .replace(HORIZONTAL_RULE, '')
    .replace(/ ?\n ?/g, '\n')
    .split(/\n{2,}/)
    .map(paragraph => paragraph.replace(WRAPPING_LINE_BREAK, ' ').trim())
    .filter(paragraph => paragraph !== '');
}
