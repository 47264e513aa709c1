import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Screen } from '../../components/Screen';
import { StepIntro } from '../../components/StepIntro';
import { LocationPicker } from './LocationPicker';
import { SunsetIllustration } from './SunsetIllustration';

/** The last onboarding step. The root navigator leaves it only when a Place is stored. */
export function LocationStepScreen() {
  const { t } = useTranslation('location');
  const introduction = (
    <>
      <SunsetIllustration />
      <StepIntro title={t('step.title')} message={t('step.introduction')} />
    </>
  );
  return (
    <Screen header={<View className="h-4" />}>
      <LocationPicker introduction={introduction} />
    </Screen>
  );
}
