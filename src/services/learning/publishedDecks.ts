import type { EditorialDeck } from '../../domain/learning/deck';
import type { ApiClient } from '../api/apiClient';
import type { KeyValueStorage } from '../keyValueStorage';

/** Public content, so it is not encrypted. The suffix is the format version. */
export const PUBLISHED_DECK_STORAGE_NAME = 'publishedDecks-v1';

export async function readPublishedDecks(storage: KeyValueStorage): Promise<EditorialDeck[]> {
  const documents = await storage.getMany((await storage.getAllKeys()).sort());
  return Object.values(documents)
    .filter(document => document !== null)
    .map(document => JSON.parse(document) as EditorialDeck);
}

/** Downloads each deck whose revision has changed, and removes the withdrawn ones. */
export async function downloadPublishedDecks(
  api: ApiClient,
  storage: KeyValueStorage,
): Promise<void> {
  const { items } = await api.get('/decks');
  const storedDecks = await readPublishedDecks(storage);

  const withdrawnDecks = storedDecks.filter(deck => !items.some(({ id }) => id === deck.id));
  await storage.removeMany(withdrawnDecks.map(deck => deck.id));

  for (const { id, revision } of items) {
    if (!storedDecks.some(deck => deck.id === id && deck.revision === revision)) {
      const deck = await api.get('/decks/published/{slug}', { params: { path: { slug: id } } });
      await storage.setItem(id, JSON.stringify(deck));
    }
  }
}
