import { useTranslation } from 'react-i18next';

import { useToast } from '../../contexts/ToastContext';

/** Returns the rejection handler for the write of a setting. */
export function useSaveErrorHandler(): () => void {
  const { t } = useTranslation('reminders');
  const showToast = useToast();
  return () => showToast({ message: t('saveFailed'), isError: true });
}
