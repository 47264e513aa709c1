import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldError } from '../../components/FieldError';
import { useServices } from '../../contexts/ServicesContext';
import { useDeleteAccount } from '../../hooks/account/useAccountMutations';
import { useDescribeError } from '../../hooks/useDescribeError';
import { useIsOnline } from '../../hooks/useIsOnline';
import { StatusScreen } from './StatusScreen';

/** Repeats an unconfirmed deletion now, on reconnection and on each return to the foreground. */
export function DeletionPendingScreen() {
  const { t } = useTranslation(['account', 'common']);
  const { lifecycle } = useServices();
  const isOnline = useIsOnline();
  const describeError = useDescribeError();
  const { mutate: deleteAccount, isPending, error } = useDeleteAccount();

  useEffect(() => {
    if (isOnline) {
      deleteAccount();
      return lifecycle.subscribeToForeground(deleteAccount);
    }
  }, [isOnline, lifecycle, deleteAccount]);

  return (
    <StatusScreen
      icon={CloudOff}
      tone="accent"
      title={t('deletion.pending.title')}
      message={t('deletion.pending.message')}
      action={{ label: t('common:actions.retry'), isLoading: isPending, onPress: deleteAccount }}
    >
      {error && <FieldError message={describeError(error)} />}
    </StatusScreen>
  );
}
