import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { StepIntro } from '../../components/StepIntro';
import { usePreferences, useSavePreferences } from '../../hooks/account/usePreferences';
import type { OnboardingStackParamList } from '../../navigation/OnboardingStack';
import { LanguageList } from '../more/preferenceLists';

export function LanguageStepScreen({
  navigation,
}: NativeStackScreenProps<OnboardingStackParamList>) {
  const { t } = useTranslation(['account', 'common']);
  const { language } = usePreferences();
  const savePreferences = useSavePreferences();

  function confirmLanguage() {
    // The preselected language is a choice too: it must prevail over an existing account's.
    savePreferences({ language });
    navigation.navigate('AccountStep');
  }

  return (
    <Screen
      header={<ScreenHeader />}
      footer={<Button label={t('common:actions.continue')} onPress={confirmLanguage} />}
    >
      <StepIntro title={t('language.question')} message={t('language.explanation')} />
      <LanguageList />
    </Screen>
  );
}
