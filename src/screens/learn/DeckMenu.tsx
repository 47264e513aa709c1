import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '../../components/ActionSheet';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import type { Deck } from '../../domain/learning/deck';
import { useClearDeck } from '../../hooks/learning/useDeckMutations';
import { useDescribeError } from '../../hooks/useDescribeError';

/** Resets a deck's progress or deletes a generated deck. It is open while `deck` is set. */
export function DeckMenu({ deck, onClose }: { deck: Deck | undefined; onClose: () => void }) {
  const { t } = useTranslation('learn');
  const describeError = useDescribeError();
  const clearDeck = useClearDeck();
  const [request, setRequest] = useState({ deckId: '', shouldDeleteDeck: false });
  const [isConfirming, setIsConfirming] = useState(false);

  function askForConfirmation(deckId: string, shouldDeleteDeck: boolean) {
    clearDeck.reset();
    setRequest({ deckId, shouldDeleteDeck });
    setIsConfirming(true);
  }

  function listActions({ id, source }: Deck): SheetAction[] {
    const resetAction = {
      label: t('menu.reset.action'),
      icon: RotateCcw,
      onPress: () => askForConfirmation(id, false),
    };
    const deleteAction = {
      label: t('menu.delete.action'),
      icon: Trash,
      isDestructive: true,
      onPress: () => askForConfirmation(id, true),
    };
    return source === 'generated' ? [resetAction, deleteAction] : [resetAction];
  }

  const operation = request.shouldDeleteDeck ? 'delete' : 'reset';
  return (
    <>
      <ActionSheet
        isVisible={deck !== undefined}
        title={deck?.title}
        actions={deck ? listActions(deck) : []}
        onClose={onClose}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title={t(`menu.${operation}.title`)}
        message={t(`menu.${operation}.message`)}
        confirmLabel={t(`menu.${operation}.action`)}
        isLoading={clearDeck.isPending}
        error={clearDeck.error ? describeError(clearDeck.error) : undefined}
        onConfirm={() => clearDeck.mutate(request, { onSuccess: () => setIsConfirming(false) })}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
