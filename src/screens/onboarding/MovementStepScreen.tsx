import { useChosenMovement } from '../../hooks/account/usePreferences';
import type { OnboardingScreenProps } from '../../navigation/OnboardingStack';
import { MovementList } from '../more/preferenceLists';
import { PreferenceStep } from './PreferenceStep';

export function MovementStepScreen({ navigation }: OnboardingScreenProps) {
  const movement = useChosenMovement();
  return (
    <PreferenceStep
      preference="movement"
      canContinue={movement !== undefined}
      onContinue={() => navigation.navigate('LanguageStep')}
    >
      <MovementList selectedMovement={movement} />
    </PreferenceStep>
  );
}
