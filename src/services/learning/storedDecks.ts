import type { Deck } from '../../domain/learning/deck';
import type { CardProgressById } from '../../domain/learning/progress';
import { defineCollection } from '../storage/definitions';

export interface DeckProgress {
  /** Random, because a record's id is stored unencrypted and `deckId` names a subject. */
  id: string;
  deckId: string;
  cards: CardProgressById;
}

export const storedGeneratedDecks = defineCollection<Deck>({ name: 'generatedDecks' });
export const storedDeckProgress = defineCollection<DeckProgress>({ name: 'deckProgress' });
