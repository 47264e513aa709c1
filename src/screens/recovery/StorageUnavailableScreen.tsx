import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../contexts/ServicesContext';
import { useSession } from '../../contexts/SessionContext';
import { EraseDeviceButton } from './EraseDeviceButton';
import { StatusScreen } from './StatusScreen';

export function StorageUnavailableScreen() {
  const { t } = useTranslation(['account', 'common']);
  const { lifecycle } = useServices();
  const session = useSession();

  // iOS can launch the app in the background before the first unlock, when the keychain is closed.
  useEffect(() => lifecycle.subscribeToForeground(() => session.restore()), [lifecycle, session]);

  return (
    <StatusScreen
      icon={LockKeyhole}
      tone="accent"
      title={t('storageUnavailable.title')}
      message={t('storageUnavailable.message')}
      action={{ label: t('common:actions.retry'), onPress: () => session.restore() }}
    >
      <EraseDeviceButton />
    </StatusScreen>
  );
}
