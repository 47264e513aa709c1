import { useTranslation } from 'react-i18next';

import { Footnote } from '../../components/Footnote';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { EmergencyHelp } from './EmergencyHelp';

export function EmergencyScreen() {
  const { t } = useTranslation('ask');
  return (
    <Screen header={<ScreenHeader title={t('emergency.entry')} />}>
      <EmergencyHelp />
      <Footnote>{t('emergency.noInternetNeeded')}</Footnote>
    </Screen>
  );
}
