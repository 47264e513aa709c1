import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ChipGroup } from '../../components/ChipGroup';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { parseOffsetMinutes } from '../../domain/notifications/preferences';

const PRESET_MINUTES = [0, 5, 10, 15, 30];

interface OffsetPickerProps {
  kindName: string;
  offsetMinutes: number;
  onChange: (offsetMinutes: number) => void;
}

/** The usual offsets as chips, and a sheet for any other. */
export function OffsetPicker({ kindName, offsetMinutes, onChange }: OffsetPickerProps) {
  const { t } = useTranslation('reminders');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = () => setIsSheetVisible(false);

  return (
    <>
      <ChipGroup<number | null>
        label={t('offset.groupLabel', { kind: kindName })}
        options={[
          ...PRESET_MINUTES.map(minutes => ({ value: minutes, label: String(minutes) })),
          { value: null, label: t('offset.other') },
        ]}
        selectedValue={PRESET_MINUTES.includes(offsetMinutes) ? offsetMinutes : null}
        onSelect={minutes => (minutes === null ? setIsSheetVisible(true) : onChange(minutes))}
        isJustified
      />
      <Sheet isVisible={isSheetVisible} title={kindName} onClose={closeSheet}>
        <OffsetForm
          initialMinutes={offsetMinutes}
          onCancel={closeSheet}
          onSave={minutes => {
            onChange(minutes);
            closeSheet();
          }}
        />
      </Sheet>
    </>
  );
}

interface OffsetFormProps {
  initialMinutes: number;
  onSave: (offsetMinutes: number) => void;
  onCancel: () => void;
}

function OffsetForm({ initialMinutes, onSave, onCancel }: OffsetFormProps) {
  const { t } = useTranslation(['reminders', 'common']);
  const [text, setText] = useState(String(initialMinutes));
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const minutes = parseOffsetMinutes(text);
  const submitForm = () => (minutes === null ? setWasSubmitted(true) : onSave(minutes));

  return (
    <>
      <TextField
        label={t('offset.fieldLabel')}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitForm}
        error={wasSubmitted && minutes === null ? t('offset.invalid') : undefined}
        inputMode="numeric"
        autoFocus
        selectTextOnFocus
      />
      <Button label={t('common:actions.save')} onPress={submitForm} />
      <Button label={t('common:actions.cancel')} variant="secondary" onPress={onCancel} />
    </>
  );
}
