import { countProgress, type CardProgressById, type Verdict } from './progress';
import { applySession, getRemainingCards, startSession, swipeCard } from './studySession';

const NOW = '2027-02-04T08:00:00.000Z';
const EARLIER = '2027-02-01T08:00:00.000Z';

const createCards = (cardCount: number) =>
  Array.from({ length: cardCount }, (_, index) => ({
    id: `${index + 1}`,
    hebrew: null,
    front: 'front',
    back: 'back',
    reference: null,
  }));

function completeSession(cardCount: number, getVerdict: (swipeIndex: number) => Verdict) {
  let session = startSession(createCards(cardCount), {});
  while (getRemainingCards(session).length > 0) {
    session = swipeCard(session, getVerdict(session.swipes.length), NOW);
  }
  return { session, shownIds: session.swipes.map(swipe => swipe.card.id).join(' ') };
}

const getQueueIds = (cardCount: number, progress: CardProgressById) =>
  startSession(createCards(cardCount), progress).queue.map(card => card.id);

test('a review card returns after 5 further cards', () => {
  const { shownIds } = completeSession(8, index => (index === 0 ? 'review' : 'known'));

  expect(shownIds).toBe('1 2 3 4 5 6 1 7 8');
});

test('a review card returns at the end when fewer than 5 cards remain', () => {
  const { shownIds } = completeSession(4, index => (index === 1 ? 'review' : 'known'));

  expect(shownIds).toBe('1 2 3 4 2');
});

test.each([
  [30, 'known'],
  [3, 'review'],
] as const)('a deck of %i cards, all %s, ends after 20 shown cards', (cardCount, verdict) => {
  expect(completeSession(cardCount, () => verdict).session.swipes).toHaveLength(20);
});

test('a swipe after the end changes nothing', () => {
  const { session } = completeSession(30, () => 'known');

  expect(swipeCard(session, 'known', NOW)).toBe(session);
});

test('progress counts each card by its first swipe', () => {
  const { session } = completeSession(12, index => (index < 3 ? 'review' : 'known'));

  expect(countProgress(createCards(12), applySession({}, session))).toEqual({
    known: 9,
    review: 3,
    new: 0,
  });
});

test('a session starts with review cards, then new ones', () => {
  expect(
    getQueueIds(4, { 1: { state: 'known', lastSeen: NOW }, 3: { state: 'review', lastSeen: NOW } }),
  ).toEqual(['3', '2', '4']);
});

test('a fully known deck starts with the least recently seen card', () => {
  expect(
    getQueueIds(2, {
      1: { state: 'known', lastSeen: NOW },
      2: { state: 'known', lastSeen: EARLIER },
    }),
  ).toEqual(['2', '1']);
});

test('countProgress ignores cards that are no longer in the deck', () => {
  expect(countProgress(createCards(1), { removed: { state: 'known', lastSeen: NOW } })).toEqual({
    known: 0,
    review: 0,
    new: 1,
  });
});
