import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { StepIntro } from '../../components/StepIntro';
import { useAnonymousSignIn } from '../../hooks/account/useAccountMutations';
import { useDescribeError } from '../../hooks/useDescribeError';
import type { OnboardingScreenProps } from '../../navigation/OnboardingStack';

const ASSURANCES = [
  { name: 'anonymous', icon: ShieldCheck, tone: 'success' },
  { name: 'location', icon: MapPin, tone: 'accent' },
  { name: 'email', icon: Mail, tone: 'primary' },
] as const;

export function AccountStepScreen({ navigation }: OnboardingScreenProps) {
  const { t } = useTranslation('account');
  const signIn = useAnonymousSignIn();
  const describeError = useDescribeError();

  return (
    <Screen
      header={<ScreenHeader />}
      footer={
        <>
          {signIn.isError && <FieldError message={describeError(signIn.error)} />}
          <Button
            label={t('start.continueAnonymously')}
            isLoading={signIn.isPending}
            onPress={signIn.mutate}
          />
          <Button
            label={t('start.continueWithEmail')}
            variant="secondary"
            isDisabled={signIn.isPending}
            onPress={() => navigation.navigate('Email')}
          />
        </>
      }
    >
      <StepIntro title={t('start.title')} message={t('start.message')} />
      <OfflineBanner message={t('start.offline')} />
      <ListGroup>
        {ASSURANCES.map(({ name, icon, tone }) => (
          <ListRow
            key={name}
            icon={icon}
            tone={tone}
            title={t(`start.${name}.title`)}
            subtitle={t(`start.${name}.message`)}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
