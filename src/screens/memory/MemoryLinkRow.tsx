import { useNavigation } from '@react-navigation/native';
import Brain from 'lucide-react-native/icons/brain';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { useProfile } from '../../hooks/account/useProfile';
import { useFacts } from '../../hooks/memory/useFacts';

/** The row that opens Memory from More and from Privacy. */
export function MemoryLinkRow() {
  const { t } = useTranslation('memory');
  const navigation = useNavigation();
  const isOff = useProfile().data?.memoryEnabled === false;
  const count = useFacts().data?.length;
  const summary = count ? t('row.count', { count }) : t('row.on');

  return (
    <ListRow
      icon={Brain}
      title={t('title')}
      subtitle={isOff ? t('row.off') : summary}
      onPress={() => navigation.navigate('Memory')}
    />
  );
}
