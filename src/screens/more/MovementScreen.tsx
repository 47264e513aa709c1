import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { usePreferences } from '../../hooks/account/usePreferences';
import { MovementList } from './preferenceLists';

export function MovementScreen() {
  const { t } = useTranslation('account');
  const { movement } = usePreferences();
  return (
    <Screen header={<ScreenHeader title={t('movement.label')} />}>
      <AppText color="textMuted">{t('movement.explanation')}</AppText>
      <MovementList selectedMovement={movement} />
    </Screen>
  );
}
