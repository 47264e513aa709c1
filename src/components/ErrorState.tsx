import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

/** `message` states the cause. */
export function ErrorState({ message, onRetry }: { message: string; onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={CloudAlert}
      tone="danger"
      title={t('states.errorTitle')}
      message={message}
      action={{ label: t('actions.retry'), onPress: onRetry, variant: 'secondary' }}
    />
  );
}
