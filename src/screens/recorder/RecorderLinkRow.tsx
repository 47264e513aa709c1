import { useNavigation } from '@react-navigation/native';
import Mic from 'lucide-react-native/icons/mic';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import { useCaptureState } from '../../hooks/recorder/useCapture';

/** The More tab's row, which also shows that a recording is running. */
export function RecorderLinkRow() {
  const { t } = useTranslation('recorder');
  const navigation = useNavigation();
  const { status } = useCaptureState();
  return (
    <ListRow
      icon={Mic}
      title={t('title')}
      subtitle={t('description')}
      value={status !== 'idle' && <Badge label={t(`capture.${status}`)} tone="danger" />}
      onPress={() => navigation.navigate('Recorder')}
    />
  );
}
