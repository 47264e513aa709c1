import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../hooks/useIsOnline';
import { Notice } from './Notice';

/** Renders nothing while online. `message` says what still works. */
export function OfflineBanner({ message }: { message?: string }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return isOnline ? null : <Notice icon={WifiOff} title={t('states.offline')} message={message} />;
}
