import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { StepIntro } from '../../components/StepIntro';

interface PreferenceStepProps {
  preference: 'movement' | 'language';
  canContinue?: boolean;
  onContinue: () => void;
}

/** An onboarding step that asks for one preference. `children` lists its options. */
export function PreferenceStep({
  preference,
  canContinue = true,
  onContinue,
  children,
}: PropsWithChildren<PreferenceStepProps>) {
  const { t } = useTranslation(['account', 'common']);
  return (
    <Screen
      header={<ScreenHeader />}
      footer={
        <Button
          label={t('common:actions.continue')}
          isDisabled={!canContinue}
          onPress={onContinue}
        />
      }
    >
      <StepIntro title={t(`${preference}.question`)} message={t(`${preference}.explanation`)} />
      {children}
    </Screen>
  );
}
