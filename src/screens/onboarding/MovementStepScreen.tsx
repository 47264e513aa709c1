import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { StepIntro } from '../../components/StepIntro';
import { useChosenMovement } from '../../hooks/account/usePreferences';
import type { OnboardingStackParamList } from '../../navigation/OnboardingStack';
import { MovementList } from '../more/preferenceLists';

export function MovementStepScreen({
  navigation,
}: NativeStackScreenProps<OnboardingStackParamList>) {
  const { t } = useTranslation(['account', 'common']);
  const movement = useChosenMovement();
  return (
    <Screen
      header={<ScreenHeader />}
      footer={
        <Button
          label={t('common:actions.continue')}
          isDisabled={movement === undefined}
          onPress={() => navigation.navigate('LanguageStep')}
        />
      }
    >
      <StepIntro title={t('movement.question')} message={t('movement.explanation')} />
      <MovementList selectedMovement={movement} />
    </Screen>
  );
}
