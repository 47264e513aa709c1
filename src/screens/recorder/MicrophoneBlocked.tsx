import MicOff from 'lucide-react-native/icons/mic-off';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { useServices } from '../../contexts/ServicesContext';

export function MicrophoneBlocked({ status }: { status: 'denied' | 'unavailable' }) {
  const { t } = useTranslation(['recorder', 'common']);
  const { permissions } = useServices();
  return (
    <EmptyState
      icon={MicOff}
      tone="accent"
      title={t(`microphone.${status}.title`)}
      message={t(`microphone.${status}.message`)}
      action={
        status === 'denied'
          ? { label: t('common:actions.openSettings'), onPress: permissions.openSettings }
          : undefined
      }
    />
  );
}
