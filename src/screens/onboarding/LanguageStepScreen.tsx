import type { OnboardingScreenProps } from '../../navigation/OnboardingStack';
import { LanguageList } from '../more/preferenceLists';
import { PreferenceStep } from './PreferenceStep';

export function LanguageStepScreen({ navigation }: OnboardingScreenProps) {
  return (
    <PreferenceStep preference="language" onContinue={() => navigation.navigate('AccountStep')}>
      <LanguageList />
    </PreferenceStep>
  );
}
