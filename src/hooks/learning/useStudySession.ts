import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import uuid from 'react-native-uuid';

import { useServices } from '../../contexts/ServicesContext';
import type { Deck } from '../../domain/learning/deck';
import type { Verdict } from '../../domain/learning/progress';
import {
  applySession,
  startSession,
  swipeCard,
  type StudySession,
} from '../../domain/learning/studySession';
import { storedDeckProgress, type DeckProgress } from '../../services/learning/storedDecks';
import { useCollection } from '../storage/useStoredCollection';

/** Runs study sessions on `deck`, and stores the progress after each swipe and each Undo. */
export function useStudySession(deck: Deck, storedProgress: DeckProgress | undefined) {
  const { clock } = useServices();
  const collection = useCollection(storedDeckProgress);
  const save = useMutation({ mutationFn: (record: DeckProgress) => collection.put(record) });

  const [progressAtStart, setProgressAtStart] = useState<DeckProgress>(
    () => storedProgress ?? { id: uuid.v4(), deckId: deck.id, cards: {} },
  );
  const [session, setSession] = useState(() => startSession(deck.cards, progressAtStart.cards));
  const latestSession = useRef(session);

  const getProgress = (value: StudySession): DeckProgress => ({
    ...progressAtStart,
    cards: applySession(progressAtStart.cards, value),
  });

  function showSession(newSession: StudySession) {
    latestSession.current = newSession;
    setSession(newSession);
  }

  /** Ignores a call from an earlier render, such as the animation of a card that has left. */
  function advanceSession(newSession: StudySession | null) {
    if (newSession && latestSession.current === session) {
      showSession(newSession);
      save.mutate(getProgress(newSession));
    }
  }

  return {
    session,
    progress: getProgress(session).cards,
    hasSaveFailed: save.isError,
    retrySave: () => save.mutate(getProgress(session)),
    swipe: (verdict: Verdict) =>
      advanceSession(swipeCard(session, verdict, new Date(clock.getNow()).toISOString())),
    undoSwipe: () => advanceSession(session.previous),
    startNextSession: () => {
      const progress = getProgress(session);
      setProgressAtStart(progress);
      showSession(startSession(deck.cards, progress.cards));
    },
  };
}
