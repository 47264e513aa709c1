import type { Language } from '../../../src/domain/language';
import type { JsonResponder } from '../responder';

interface DeckData {
  topic: string;
  language: Language;
  sources: { number: number; text: string }[];
}

const CARD_COUNT = 10;
const MAX_BACK_LENGTH = 300;
const PHRASES: Record<Language, { point: string; filler: string }> = {
  en: { point: 'point', filler: 'The fake model has no passage for this card.' },
  fr: { point: 'point', filler: 'Le modèle factice n’a pas de passage pour cette carte.' },
  he: { point: 'נקודה', filler: 'למודל המדומה אין קטע לכרטיסייה הזו.' },
};

/** Puts one sentence of the retrieved sources on each card. */
export const deckResponder: JsonResponder<DeckData> = {
  schemaName: 'DeckDraft',
  createReply({ topic, language, sources }) {
    const sentences = sources.flatMap(source =>
      source.text.split(/(?<=[.!?])\s+/).map(sentence => ({
        back: sentence.slice(0, MAX_BACK_LENGTH),
        sourceNumber: source.number,
      })),
    );
    const { point, filler } = PHRASES[language];
    return {
      title: topic,
      cards: Array.from({ length: CARD_COUNT }, (_, index) => ({
        front: `${topic.slice(0, 100)}, ${point} ${index + 1}`,
        ...(sentences[index] ?? { back: filler, sourceNumber: null }),
      })),
    };
  },
};
