import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { BarcodeForm } from './BarcodeForm';
import { LookupLinks } from './LookupLinks';

export function BarcodeEntryScreen() {
  const { t } = useTranslation('scan');
  return (
    <Screen header={<ScreenHeader title={t('entry.title')} />}>
      <BarcodeForm autoFocus />
      <LookupLinks />
    </Screen>
  );
}
