import { screen, waitFor } from '@testing-library/react-native';

import { renderApp, renderSignedInApp } from '../../../test/renderApp';
import { enterText, openTab, pressButton } from '../../../test/userActions';
import type { Deck } from '../../domain/learning/deck';
import { storedDeckProgress, storedGeneratedDecks } from '../../services/learning/storedDecks';
import { RECORD_STORAGE_NAME } from '../../services/storage/recordStore';

const createText = (text: string) => ({ en: text, fr: text, he: text });

function createPublishedDeck(id: string, revision: number, cardIds: string[]) {
  return {
    id,
    revision,
    icon: 'scroll' as const,
    isModelWritten: false,
    title: createText('Published deck'),
    cards: cardIds.map(cardId => ({
      id: cardId,
      hebrew: null,
      front: createText('Front'),
      back: createText('Back'),
      reference: null,
    })),
  };
}

const KIDDUSH_PROGRESS = {
  id: 'record',
  deckId: 'shabbat',
  cards: { kiddush: { state: 'known' as const, lastSeen: '2027-02-01T08:00:00.000Z' } },
};

async function generateDeck() {
  await openTab('Learn');
  await pressButton(/Create a deck/);
  await enterText('Topic', 'Honey');
  await pressButton('Create 10 cards');
}

test('an update of a bundled deck keeps the progress', async () => {
  await renderSignedInApp({
    arrange: async ({ services, store }) => {
      services.http.decks.published = [createPublishedDeck('shabbat', 2, ['kiddush', 'added'])];
      await store.getCollection(storedDeckProgress).put(KIDDUSH_PROGRESS);
    },
  });

  await openTab('Learn');

  expect(await screen.findByText('1 of 2 known')).toBeOnTheScreen();
});

describe('after a download', () => {
  async function downloadDeckAndQuit() {
    const services = await renderSignedInApp({
      arrange: ({ services: { http } }) => {
        http.decks.published = [createPublishedDeck('extra', 1, ['first'])];
      },
    });
    await openTab('Learn');
    await screen.findByText('Published deck');
    screen.unmount();
    return services;
  }

  test('the deck is available offline', async () => {
    const services = await downloadDeckAndQuit();
    services.network.setOnline(false);

    renderApp(services);
    await openTab('Learn');

    expect(await screen.findByText('Published deck')).toBeOnTheScreen();
  });

  test('a withdrawn deck is removed', async () => {
    const services = await downloadDeckAndQuit();
    services.http.decks.published = [];
    const releaseResponse = services.http.delay('GET /decks');
    renderApp(services);
    await openTab('Learn');
    await screen.findByText('Published deck');

    releaseResponse();

    await waitFor(() => expect(screen.queryByText('Published deck')).toBeNull());
  });
});

describe('with 100 generated decks', () => {
  const decks = Array.from({ length: 100 }, (_, index): Deck => ({
    id: `deck-${index}`,
    title: `Deck ${index}`,
    source: 'generated',
    icon: 'generated',
    isModelWritten: true,
    language: 'en',
    cards: [{ id: '0', hebrew: null, front: 'Front', back: 'Back', reference: null }],
  }));

  test('only those near the viewport are rendered', async () => {
    await renderSignedInApp({
      arrange: ({ store }) => store.getCollection(storedGeneratedDecks).putMany(decks),
    });

    await openTab('Learn');

    expect(await screen.findByText('Deck 99')).toBeOnTheScreen();
    expect(screen.queryByText('Deck 0')).toBeNull();
  });

  test('the newest is listed before the oldest has been read', async () => {
    await renderSignedInApp({
      arrange: async ({ store }) => {
        const collection = store.getCollection(storedGeneratedDecks);
        await collection.putMany(decks);
        collection.reset();
        const read = store.storage.read.bind(store.storage);
        jest
          .spyOn(store.storage, 'read')
          .mockImplementation(keys =>
            keys.some(key => key.endsWith('/deck-0')) ? new Promise(() => undefined) : read(keys),
          );
      },
    });

    await openTab('Learn');

    expect(await screen.findByText('Deck 99')).toBeOnTheScreen();
  });
});

test('a generated deck is listed once it is saved', async () => {
  await renderSignedInApp();
  await generateDeck();

  await pressButton('Save deck');

  expect(await screen.findByRole('button', { name: '10 cards' })).toHaveTextContent(/^Honey/);
});

test('a discarded deck is not saved', async () => {
  await renderSignedInApp();
  await generateDeck();
  await screen.findByText('Question 10');

  await pressButton('Back');
  await pressButton('Discard');
  await pressButton('Back');

  await screen.findByText('Blessings over food');
  expect(screen.queryByText('Your decks')).toBeNull();
});

test("a refused topic shows the server's message and stays in the field", async () => {
  const services = await renderSignedInApp();
  services.http.refuse('POST /decks/generate', { status: 422, message: 'Try another one.' });

  await generateDeck();

  expect(await screen.findByText('Try another one.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Honey')).toBeOnTheScreen();
});

test('a generated deck can be deleted', async () => {
  await renderSignedInApp();
  await generateDeck();
  await pressButton('Save deck');

  await pressButton('Options for Honey');
  await pressButton('Delete deck');
  await screen.findByText('Delete this deck?');
  await pressButton('Delete deck');

  await waitFor(() => expect(screen.queryByText('Your decks')).toBeNull());
});

test('one Retry lists the decks after the storage has failed', async () => {
  const storage = (await renderSignedInApp()).openStorage(RECORD_STORAGE_NAME);
  const listKeys = jest.spyOn(storage, 'getAllKeys').mockRejectedValue(new Error('Read failed.'));
  await openTab('Learn');
  await screen.findByRole('button', { name: 'Retry' });
  listKeys.mockRestore();

  await pressButton('Retry');

  expect(await screen.findByText('Blessings over food')).toBeOnTheScreen();
});

test('a deck without progress offers no reset', async () => {
  await renderSignedInApp();
  await generateDeck();
  await pressButton('Save deck');

  await pressButton('Options for Honey');

  expect(screen.getByText('Delete deck')).toBeOnTheScreen();
  expect(screen.queryByText('Reset progress')).toBeNull();
});

test('resetting a deck makes its cards new', async () => {
  await renderSignedInApp({
    arrange: ({ store }) => store.getCollection(storedDeckProgress).put(KIDDUSH_PROGRESS),
  });
  await openTab('Learn');

  await screen.findByText('1 of 12 known');
  await pressButton('Options for Shabbat');
  await pressButton('Reset progress');
  await screen.findByText('Start this deck over?');
  await pressButton('Reset progress');

  await waitFor(() => expect(screen.queryByText('1 of 12 known')).toBeNull());
});
