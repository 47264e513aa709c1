import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useDeleteScan } from '../../hooks/kosher/useDeleteScan';
import type { TabScreenProps } from '../../navigation/routes';
import type { ScanStackParamList } from '../../navigation/ScanStack';
import { LookupResult } from './LookupResult';

export function ScanResultScreen({
  route,
  navigation,
}: TabScreenProps<ScanStackParamList, 'ScanResult'>) {
  const { t } = useTranslation(['scan', 'common']);
  const { query, savedScan } = route.params;
  const deleteScan = useDeleteScan();

  const deleteButton = savedScan && (
    <IconButton
      icon={Trash}
      label={t('common:actions.delete')}
      onPress={() => {
        deleteScan(savedScan);
        navigation.goBack();
      }}
    />
  );
  return (
    <Screen header={<ScreenHeader title={t('result.title')} actions={deleteButton} />}>
      <LookupResult key={query.productIds.join()} query={query} savedScan={savedScan} />
    </Screen>
  );
}
