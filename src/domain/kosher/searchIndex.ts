/**
 * The name index of a shard is one string with a line per product: "\n name \t brand ".
 * Searching it with `indexOf` runs in native code and allocates nothing per product.
 */

const MIN_QUERY_LENGTH = 2;

const IGNORED_CHARACTERS = /[\u0300-\u036f\u0591-\u05bd\u05bf-\u05c7'’"׳״]/g;
const WORD_SEPARATORS = /[ -/:-@[-`{-~\u00a0«»®\u05be\u2000-\u206f]+/g;
const HEBREW_LETTER = /[\u05d0-\u05ea]/g;
const ALEF_CODE = 0x05d0;
/** One capital per letter from alef to tav. A final form shares the capital of its letter. */
const HEBREW_CAPITALS = 'ABCDEFGHIJKKLMMNNOPQQRRSTUV';

export interface IndexMatch {
  shardIndex: number;
  productIndex: number;
}

/**
 * Removes letter case, accents, Hebrew vowel points and punctuation. Hebrew letters become ASCII
 * capitals, because an ASCII index takes half the memory and loads several times faster.
 */
function foldText(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(IGNORED_CHARACTERS, '')
    .replace(/œ/g, 'oe')
    .replace(WORD_SEPARATORS, ' ')
    .replace(HEBREW_LETTER, letter => HEBREW_CAPITALS.charAt(letter.charCodeAt(0) - ALEF_CODE));
}

/** Folds `text` into single-spaced words, as they appear in an index. */
export function normalizeSearchText(text: string): string {
  return foldText(text.replace(/\s/g, ' ')).trim();
}

export function isSearchableQuery(query: string): boolean {
  return normalizeSearchText(query).length >= MIN_QUERY_LENGTH;
}

/** The server's names and brands contain no line break or tab. */
export function buildSearchIndex(products: { name: string; brand: string }[]): string {
  return foldText(products.map(({ name, brand }) => `\n ${name} \t ${brand} `).join(''));
}

/** Returns the offset of the first line from `lineOffset` on that contains all `terms`, or -1. */
function findLine(index: string, terms: string[], lineOffset: number): number {
  let candidateOffset = lineOffset;
  let matchCount = 0;
  // A term that the candidate line lacks skips to the next line that has it.
  for (let turn = 0; matchCount < terms.length; turn++) {
    const termOffset = index.indexOf(terms[turn % terms.length]!, candidateOffset);
    if (termOffset === -1) {
      return -1;
    }
    const termLineOffset = index.lastIndexOf('\n', termOffset);
    matchCount = termLineOffset === candidateOffset ? matchCount + 1 : 1;
    candidateOffset = termLineOffset;
  }
  return candidateOffset;
}

/** Yields the offset of each line of `index` that contains all `terms`. */
function* findLineOffsets(index: string, terms: string[]): Generator<number> {
  let offset = findLine(index, terms, 0);
  while (offset !== -1) {
    yield offset;
    const nextOffset = index.indexOf('\n', offset + 1);
    offset = nextOffset === -1 ? -1 : findLine(index, terms, nextOffset);
  }
}

/**
 * Returns up to `limit` products whose name and brand contain every word of `query`. The order
 * is: the exact name, names that start with the query, matches at word starts, other matches.
 */
export function searchIndexes(indexes: string[], query: string, limit: number): IndexMatch[] {
  const phrase = normalizeSearchText(query);
  const words = phrase.split(' ');
  const termsByRank = [[`\n ${phrase} \t`], [`\n ${phrase}`], words.map(word => ` ${word}`), words];

  // From the worst rank up: an index without a match of one rank has none of a better rank.
  const ranks = [];
  let remaining = [...indexes.entries()];
  for (const terms of termsByRank.reverse()) {
    remaining = remaining.filter(([, index]) => findLine(index, terms, 0) !== -1);
    ranks.unshift({ terms, candidates: remaining });
  }

  const matches = new Map<string, IndexMatch>();
  for (const { terms, candidates } of ranks) {
    for (const [shardIndex, index] of candidates) {
      for (const offset of findLineOffsets(index, terms)) {
        const productIndex = index.slice(0, offset).split('\n').length - 1;
        matches.set(`${shardIndex}:${productIndex}`, { shardIndex, productIndex });
        if (matches.size === limit) {
          return [...matches.values()];
        }
      }
    }
  }
  return [...matches.values()];
}
