import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useTranslation } from 'react-i18next';

import { RadioList } from '../../components/RadioList';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { usePreferences, useSavePreferences } from '../../hooks/account/usePreferences';
import { APPEARANCES } from '../../theme/appearance';

const ICONS = { system: SunMoon, light: Sun, dark: Moon };

export function AppearanceScreen() {
  const { t } = useTranslation('account');
  const savePreferences = useSavePreferences();
  return (
    <Screen header={<ScreenHeader title={t('appearance.label')} />}>
      <RadioList
        label={t('appearance.label')}
        options={APPEARANCES.map(value => ({
          value,
          icon: ICONS[value],
          label: t(`appearance.${value}`),
          description: value === 'system' ? t('appearance.followsPhone') : undefined,
        }))}
        selectedValue={usePreferences().appearance}
        onSelect={appearance => savePreferences({ appearance })}
      />
    </Screen>
  );
}
