import type { StudyCard } from './deck';
import { getCardState, type CardProgressById, type Verdict } from './progress';

export const MAX_SHOWN_CARD_COUNT = 20;
/** The number of further cards that are shown before a review card returns. */
const REVIEW_INTERVAL = 5;

export interface Swipe {
  card: StudyCard;
  verdict: Verdict;
  swipedAt: string;
}

/** Immutable, so Undo restores an earlier value. */
export interface StudySession {
  /** The first card is the one on top. */
  queue: StudyCard[];
  swipes: Swipe[];
  previous: StudySession | null;
}

/** Review cards come first, then new ones. A fully known deck starts with its least recent card. */
export function startSession(cards: StudyCard[], progress: CardProgressById): StudySession {
  const getLastSeen = (card: StudyCard) => progress[card.id]?.lastSeen ?? '';
  const selectCards = (state: ReturnType<typeof getCardState>) =>
    cards
      .filter(card => getCardState(card, progress) === state)
      .sort((first, second) => getLastSeen(first).localeCompare(getLastSeen(second)));

  const unlearnedCards = [...selectCards('review'), ...selectCards('new')];
  const queue = unlearnedCards.length > 0 ? unlearnedCards : selectCards('known');
  return { queue, swipes: [], previous: null };
}

/** The cards that the session will still show if none is marked for review; empty at its end. */
export function getRemainingCards({ queue, swipes }: StudySession): StudyCard[] {
  return queue.slice(0, MAX_SHOWN_CARD_COUNT - swipes.length);
}

export function swipeCard(session: StudySession, verdict: Verdict, swipedAt: string): StudySession {
  const [card] = getRemainingCards(session);
  if (card === undefined) {
    return session;
  }
  const queue = session.queue.slice(1);
  if (verdict === 'review') {
    queue.splice(REVIEW_INTERVAL, 0, card);
  }
  return { queue, swipes: [...session.swipes, { card, verdict, swipedAt }], previous: session };
}

/** A card counts once, by its first swipe, in the summary and in the stored progress. */
export function getFirstSwipes({ swipes }: StudySession): Swipe[] {
  return swipes.filter(
    (swipe, index) => swipes.findIndex(({ card }) => card.id === swipe.card.id) === index,
  );
}

export function applySession(progress: CardProgressById, session: StudySession): CardProgressById {
  const entries = getFirstSwipes(session).map(
    ({ card, verdict, swipedAt }) => [card.id, { state: verdict, lastSeen: swipedAt }] as const,
  );
  return { ...progress, ...Object.fromEntries(entries) };
}
