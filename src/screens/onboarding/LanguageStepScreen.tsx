import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { StepIntro } from '../../components/StepIntro';
import type { OnboardingStackParamList } from '../../navigation/OnboardingStack';
import { LanguageList } from '../more/preferenceLists';

export function LanguageStepScreen({
  navigation,
}: NativeStackScreenProps<OnboardingStackParamList>) {
  const { t } = useTranslation(['account', 'common']);
  return (
    <Screen
      header={<ScreenHeader />}
      footer={
        <Button
          label={t('common:actions.continue')}
          onPress={() => navigation.navigate('AccountStep')}
        />
      }
    >
      <StepIntro title={t('language.question')} message={t('language.explanation')} />
      <LanguageList />
    </Screen>
  );
}
