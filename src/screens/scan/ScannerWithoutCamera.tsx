import CameraOff from 'lucide-react-native/icons/camera-off';
import Keyboard from 'lucide-react-native/icons/keyboard';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import type { PermissionStatus } from '../../services/permissions';
import { BarcodeForm } from './BarcodeForm';
import { DatasetSummaryRow } from './DatasetSummaryRow';
import { LookupLinks } from './LookupLinks';
import { useScanNavigation } from './useScanNavigation';

interface ScannerWithoutCameraProps {
  status: Exclude<PermissionStatus, 'granted'>;
  onRequestAccess: () => void;
  onOpenSettings: () => void;
}

export function ScannerWithoutCamera({
  status,
  onRequestAccess,
  onOpenSettings,
}: ScannerWithoutCameraProps) {
  const { t } = useTranslation(['scan', 'common']);
  const navigation = useScanNavigation();
  const isUndetermined = status === 'undetermined';
  const action: ButtonProps = isUndetermined
    ? { label: t('camera.allow'), onPress: onRequestAccess }
    : { label: t('common:actions.openSettings'), onPress: onOpenSettings, variant: 'secondary' };

  // On a small phone the form is below the visible area, so the header links to it too.
  const headerButtons = (
    <>
      <IconButton
        icon={Keyboard}
        label={t('entry.title')}
        onPress={() => navigation.navigate('BarcodeEntry')}
      />
      <IconButton
        icon={History}
        label={t('history.title')}
        onPress={() => navigation.navigate('ScanHistory')}
      />
    </>
  );
  return (
    <Screen hasTabBar header={<TabHeader title={t('title')} actions={headerButtons} />}>
      <EmptyState
        icon={isUndetermined ? ScanBarcode : CameraOff}
        title={t(`camera.${status}.title`)}
        message={t(`camera.${status}.message`)}
        action={action}
      />
      <BarcodeForm buttonVariant={isUndetermined ? 'secondary' : 'primary'} />
      <LookupLinks />
      <DatasetSummaryRow />
    </Screen>
  );
}
