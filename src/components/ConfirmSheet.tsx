import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { FieldError } from './FieldError';
import { Sheet, type SheetProps } from './Sheet';

interface ConfirmSheetProps extends SheetProps {
  confirmLabel: string;
  cancelLabel?: string;
  /** The caller closes the sheet when the action has succeeded. */
  onConfirm: () => void;
  isLoading?: boolean;
  error?: string;
}

/** Confirms a destructive action. */
export function ConfirmSheet({
  confirmLabel,
  cancelLabel,
  onConfirm,
  isLoading,
  error,
  ...sheetProps
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet {...sheetProps}>
      {error ? <FieldError message={error} /> : null}
      <Button label={confirmLabel} variant="danger" isLoading={isLoading} onPress={onConfirm} />
      <Button
        label={cancelLabel ?? t('actions.cancel')}
        variant="secondary"
        onPress={sheetProps.onClose}
      />
    </Sheet>
  );
}
