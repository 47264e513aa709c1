import type { Language } from '../language';

export interface StudyCard {
  id: string;
  /** Shown large on both sides. */
  hebrew: string | null;
  front: string;
  back: string;
  reference: string | null;
}

/** A deck in one language. */
export interface Deck {
  id: string;
  title: string;
  /** `bundled` covers the editors' decks, whether they came with the app or were downloaded. */
  source: 'bundled' | 'generated';
  icon: string;
  isModelWritten: boolean;
  language: Language;
  cards: StudyCard[];
}

type Translations = Record<Language, string>;

interface EditorialCard {
  id: string;
  hebrew: string | null;
  front: Translations;
  back: Translations;
  reference: Translations | null;
}

/** An editors' deck in all languages. */
export interface EditorialDeck {
  id: string;
  revision: number;
  icon: string;
  isModelWritten: boolean;
  title: Translations;
  cards: EditorialCard[];
}

export function localizeDeck(deck: EditorialDeck, language: Language): Deck {
  return {
    id: deck.id,
    title: deck.title[language],
    source: 'bundled',
    icon: deck.icon,
    isModelWritten: deck.isModelWritten,
    language,
    cards: deck.cards.map(card => ({
      ...card,
      front: card.front[language],
      back: card.back[language],
      reference: card.reference?.[language] ?? null,
    })),
  };
}

/** Keeps the highest revision of each deck, at the position of its first occurrence. */
export function selectLatestRevisions(decks: EditorialDeck[]): EditorialDeck[] {
  const decksById = new Map<string, EditorialDeck>();
  for (const deck of decks) {
    if (deck.revision > (decksById.get(deck.id)?.revision ?? 0)) {
      decksById.set(deck.id, deck);
    }
  }
  return [...decksById.values()];
}
