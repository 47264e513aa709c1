import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../contexts/SessionContext';
import { StatusScreen } from './StatusScreen';

export function AccountDeletedScreen() {
  const { t } = useTranslation(['account', 'common']);
  const session = useSession();
  return (
    <StatusScreen
      icon={CircleCheck}
      tone="success"
      title={t('deletion.done.title')}
      message={t('deletion.done.message')}
      action={{ label: t('common:actions.done'), onPress: () => session.restore() }}
    />
  );
}
