import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Sheet, type SheetProps } from './Sheet';
import { TextField } from './TextField';

interface TextEntryFormProps {
  label: string;
  initialText: string;
  maxLength: number;
  isMultiline?: boolean;
  isLoading?: boolean;
  error?: string;
  /** Receives trimmed, non-empty text. The caller closes the sheet when saving has succeeded. */
  onSave: (text: string) => void;
  onClose: () => void;
}

/** Edits one text value, such as a title. */
export function TextEntrySheet({
  isVisible,
  title,
  message,
  onClosed,
  ...formProps
}: SheetProps & TextEntryFormProps) {
  return (
    <Sheet
      isVisible={isVisible}
      title={title}
      message={message}
      onClose={formProps.onClose}
      onClosed={onClosed}
    >
      <TextEntryForm {...formProps} />
    </Sheet>
  );
}

function TextEntryForm(props: TextEntryFormProps) {
  const { t } = useTranslation();
  const [text, setText] = useState(props.initialText);
  const trimmedText = text.trim();

  return (
    <>
      <TextField
        label={props.label}
        value={text}
        onChangeText={setText}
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
}
