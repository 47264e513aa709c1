import Flashlight from 'lucide-react-native/icons/flashlight';
import Keyboard from 'lucide-react-native/icons/keyboard';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../components/IconButton';
import { TabHeader } from '../../components/TabHeader';
import { HeaderScrim } from './HeaderScrim';
import { useScanNavigation } from './useScanNavigation';

interface ViewfinderHeaderProps {
  isTorchOn: boolean;
  /** Undefined hides the torch button. */
  onToggleTorch?: () => void;
  /** Set while a result is shown, whose own buttons may be scrolled out of view. */
  onCloseResult?: () => void;
}

export function ViewfinderHeader({
  isTorchOn,
  onToggleTorch,
  onCloseResult,
}: ViewfinderHeaderProps) {
  const { t } = useTranslation(['scan', 'common']);
  const navigation = useScanNavigation();
  const insets = useSafeAreaInsets();

  const actions = (
    <>
      {onCloseResult && (
        <IconButton
          icon={X}
          label={t('common:actions.close')}
          variant="hero"
          onPress={onCloseResult}
        />
      )}
      {onToggleTorch && (
        <IconButton
          icon={Flashlight}
          label={t(isTorchOn ? 'camera.torchOff' : 'camera.torchOn')}
          variant={isTorchOn ? 'highlight' : 'hero'}
          onPress={onToggleTorch}
        />
      )}
      <IconButton
        icon={Keyboard}
        label={t('entry.title')}
        variant="hero"
        onPress={() => navigation.navigate('BarcodeEntry')}
      />
      <IconButton
        icon={History}
        label={t('history.title')}
        variant="hero"
        onPress={() => navigation.navigate('ScanHistory')}
      />
    </>
  );
  return (
    <View style={{ paddingTop: insets.top }}>
      <HeaderScrim />
      <TabHeader title={t('title')} titleColor="heroText" actions={actions} />
    </View>
  );
}
