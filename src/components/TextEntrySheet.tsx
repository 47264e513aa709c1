import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Sheet, type SheetProps } from './Sheet';
import { TextField } from './TextField';

interface TextEntrySheetProps extends SheetProps {
  label: string;
  initialText: string;
  maxLength: number;
  isMultiline?: boolean;
  isLoading?: boolean;
  error?: string;
  /** Receives trimmed, non-empty text. The caller closes the sheet when saving has succeeded. */
  onSave: (text: string) => void;
}

/** Edits one text value. The backdrop and the back button ask before they discard a change. */
export function TextEntrySheet(props: TextEntrySheetProps) {
  const { t } = useTranslation();
  const [editedText, setEditedText] = useState<string>();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const text = editedText ?? props.initialText;
  const trimmedText = text.trim();

  function requestClose() {
    if (trimmedText === props.initialText.trim()) {
      props.onClose();
    } else {
      setIsConfirmingDiscard(!isConfirmingDiscard);
    }
  }

  function resetForm() {
    setEditedText(undefined);
    setIsConfirmingDiscard(false);
    props.onClosed?.();
  }

  const confirmation = (
    <>
      <Button label={t('actions.discard')} variant="danger" onPress={props.onClose} />
      <Button
        label={t('actions.keepEditing')}
        variant="secondary"
        onPress={() => setIsConfirmingDiscard(false)}
      />
    </>
  );
  const form = (
    <>
      <TextField
        label={props.label}
        value={text}
        onChangeText={setEditedText}
        maxLength={props.maxLength}
        multiline={props.isMultiline}
        hint={props.isMultiline ? `${text.length}/${props.maxLength}` : undefined}
        error={props.error}
        autoFocus
      />
      <Button
        label={t('actions.save')}
        isDisabled={trimmedText === ''}
        isLoading={props.isLoading}
        onPress={() => props.onSave(trimmedText)}
      />
      <Button label={t('actions.cancel')} variant="secondary" onPress={props.onClose} />
    </>
  );

  return (
    <Sheet
      isVisible={props.isVisible}
      title={isConfirmingDiscard ? t('discard.title') : props.title}
      message={isConfirmingDiscard ? t('discard.message') : props.message}
      onClose={requestClose}
      onClosed={resetForm}
    >
      {isConfirmingDiscard ? confirmation : form}
    </Sheet>
  );
}
