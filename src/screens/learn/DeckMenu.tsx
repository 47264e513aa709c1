import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '../../components/ActionSheet';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import type { Deck } from '../../domain/learning/deck';
import { useClearDeck } from '../../hooks/learning/useDeckMutations';
import { useDescribeError } from '../../hooks/useDescribeError';

export interface MenuTarget {
  deck: Deck;
  isStarted: boolean;
}

/** Resets a started deck or deletes a generated one. It is open while `target` is set. */
export function DeckMenu({ target, onClose }: { target?: MenuTarget; onClose: () => void }) {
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

  function listActions({ deck: { id, source }, isStarted }: MenuTarget): SheetAction[] {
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
    return [...(isStarted ? [resetAction] : []), ...(source === 'generated' ? [deleteAction] : [])];
  }

  const operation = request.shouldDeleteDeck ? 'delete' : 'reset';
  return (
    <>
      <ActionSheet
        isVisible={target !== undefined}
        title={target?.deck.title}
        actions={target ? listActions(target) : []}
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
