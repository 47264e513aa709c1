import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Screen } from '../../components/Screen';
import { LocationPicker } from './LocationPicker';
import { SunsetIllustration } from './SunsetIllustration';

/** The last onboarding step. The root navigator leaves it only when a Place is stored. */
export function LocationStepScreen() {
  const { t } = useTranslation('location');
  const introduction = (
    <>
      <SunsetIllustration />
      <AppText role="heading" variant="title" className="mt-2">
        {t('step.title')}
      </AppText>
      <AppText color="textMuted" className="mb-2">
        {t('step.introduction')}
      </AppText>
    </>
  );
  return (
    <Screen header={<View className="h-4" />}>
      <LocationPicker introduction={introduction} />
    </Screen>
  );
}
