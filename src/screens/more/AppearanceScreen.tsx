import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { RadioList } from '../../components/RadioList';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { usePreferences, useSavePreferences } from '../../hooks/account/usePreferences';
import { APPEARANCES } from '../../theme/appearance';

export function AppearanceScreen() {
  const { t } = useTranslation('account');
  const savePreferences = useSavePreferences();
  return (
    <Screen header={<ScreenHeader title={t('appearance.label')} />}>
      <AppText color="textMuted">{t('appearance.explanation')}</AppText>
      <RadioList
        label={t('appearance.label')}
        options={APPEARANCES.map(value => ({ value, label: t(`appearance.${value}`) }))}
        selectedValue={usePreferences().appearance}
        onSelect={appearance => savePreferences({ appearance })}
      />
    </Screen>
  );
}
