import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { useCameraAccess } from '../../hooks/kosher/useCameraAccess';
import { ScannerWithoutCamera } from './ScannerWithoutCamera';
import { Viewfinder } from './Viewfinder';

export function ScanScreen() {
  const { t } = useTranslation('scan');
  const { status, hasTorch, requestAccess, openSettings } = useCameraAccess();

  if (status === undefined) {
    return <Screen hasTabBar header={<TabHeader title={t('title')} />} />;
  }
  if (status === 'granted') {
    return <Viewfinder hasTorch={hasTorch} />;
  }
  return (
    <ScannerWithoutCamera
      status={status}
      onRequestAccess={requestAccess}
      onOpenSettings={openSettings}
    />
  );
}
