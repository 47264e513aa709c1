import type { StudyCard } from './deck';

export type Verdict = 'known' | 'review';

/** By card id. A card without an entry is new. */
export type CardProgressById = Record<string, { state: Verdict; lastSeen: string }>;

export interface ProgressCounts {
  known: number;
  review: number;
  new: number;
}

export function getCardState(card: StudyCard, progress: CardProgressById): keyof ProgressCounts {
  return progress[card.id]?.state ?? 'new';
}

/** Ignores the entries of cards that an update has removed from the deck. */
export function countProgress(cards: StudyCard[], progress: CardProgressById): ProgressCounts {
  const counts = { known: 0, review: 0, new: 0 };
  for (const card of cards) {
    counts[getCardState(card, progress)] += 1;
  }
  return counts;
}
