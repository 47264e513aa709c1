import type { Schemas } from '../../../src/services/api/apiClient';
import { HttpError, type Handlers } from './types';

export class FakeDecks {
  published: Schemas['EditorialDeck'][] = [];

  readonly handlers: Handlers = {
    'GET /decks': () => ({ items: this.published.map(({ id, revision }) => ({ id, revision })) }),
    'GET /decks/published/{slug}': ({ params }) => {
      const deck = this.published.find(({ id }) => id === params.slug);
      if (!deck) {
        throw new HttpError(404, 'not_found', 'Not found.');
      }
      return deck;
    },
    'POST /decks/generate': ({ body }) => ({
      title: body.topic,
      cards: Array.from({ length: 10 }, (_, index) => ({
        front: `Question ${index + 1}`,
        back: `Answer ${index + 1}`,
        reference: null,
      })),
    }),
  };
}
