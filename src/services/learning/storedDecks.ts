import type { Deck } from '../../domain/learning/deck';
import type { CardProgressById } from '../../domain/learning/progress';
import { defineCollection } from '../storage/definitions';

export interface DeckProgress {
  /** Random, because a record's id is stored unencrypted and `deckId` names a subject. */
  id: string;
  deckId: string;
  cards: CardProgressById;
}

/** A deck has about 4 kB. One batch fills the screen. */
export const storedGeneratedDecks = defineCollection<Deck>({
  name: 'generatedDecks',
  loadBatchSize: 10,
});
export const storedDeckProgress = defineCollection<DeckProgress>({ name: 'deckProgress' });
