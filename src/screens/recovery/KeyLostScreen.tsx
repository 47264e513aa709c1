import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../contexts/SessionContext';
import { StatusScreen } from './StatusScreen';

export function KeyLostScreen() {
  const { t } = useTranslation('account');
  const session = useSession();
  return (
    <StatusScreen
      icon={KeyRound}
      tone="accent"
      title={t('keyLost.title')}
      message={t('keyLost.message')}
      action={{ label: t('keyLost.action'), onPress: () => session.discardUnreadableRecords() }}
    />
  );
}
