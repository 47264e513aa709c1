import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from './ConfirmSheet';

interface DiscardGuardProps {
  hasUnsavedChanges: boolean;
  title?: string;
  message?: string;
  cancelLabel?: string;
}

/** Asks for confirmation before the screen is removed while it has unsaved changes. */
export function DiscardGuard({
  hasUnsavedChanges,
  title,
  message,
  cancelLabel,
}: DiscardGuardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));

  function discardChanges() {
    setBlockedAction(undefined);
    if (blockedAction) {
      navigation.dispatch(blockedAction);
    }
  }

  return (
    <ConfirmSheet
      isVisible={blockedAction !== undefined}
      title={title ?? t('discard.title')}
      message={message ?? t('discard.message')}
      confirmLabel={t('actions.discard')}
      cancelLabel={cancelLabel ?? t('actions.keepEditing')}
      onConfirm={discardChanges}
      onClose={() => setBlockedAction(undefined)}
    />
  );
}
