import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { useAnonymousSignIn } from '../../hooks/account/useAccountMutations';
import { useDescribeError } from '../../hooks/useDescribeError';
import type { OnboardingScreenProps } from '../../navigation/OnboardingStack';
import { EraseDeviceButton } from './EraseDeviceButton';
import { StatusScreen } from './StatusScreen';

export function SessionEndedScreen({ navigation }: OnboardingScreenProps) {
  const { t } = useTranslation('account');
  const signIn = useAnonymousSignIn();
  const describeError = useDescribeError();

  return (
    <StatusScreen
      icon={KeyRound}
      tone="accent"
      title={t('sessionEnded.title')}
      message={t('sessionEnded.message')}
      action={{
        label: t('sessionEnded.signIn'),
        isDisabled: signIn.isPending,
        onPress: () => navigation.navigate('Email'),
      }}
    >
      <Button
        label={t('sessionEnded.newAccount')}
        variant="secondary"
        isLoading={signIn.isPending}
        onPress={signIn.mutate}
      />
      {signIn.isError && <FieldError message={describeError(signIn.error)} />}
      <EraseDeviceButton />
    </StatusScreen>
  );
}
