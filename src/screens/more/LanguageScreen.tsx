import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { LanguageList } from './preferenceLists';

export function LanguageScreen() {
  const { t } = useTranslation('account');
  return (
    <Screen header={<ScreenHeader title={t('language.label')} />}>
      <AppText color="textMuted">{t('language.explanation')}</AppText>
      <LanguageList />
    </Screen>
  );
}
