import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { StepIntro } from '../../components/StepIntro';
import { TextField } from '../../components/TextField';
import { useToast } from '../../contexts/ToastContext';
import { useSendEmailCode, useVerifyEmailCode } from '../../hooks/account/useAccountMutations';
import { useDescribeError } from '../../hooks/useDescribeError';
import { isolateText } from '../../i18n/isolateText';
import type { EmailParamList } from '../../navigation/OnboardingStack';
import { SwitchAccountView } from './SwitchAccountView';

const CODE_LENGTH = 6;
const EMAIL_SCREEN_COUNT = 2;

export function EmailCodeScreen({
  navigation,
  route,
}: NativeStackScreenProps<EmailParamList, 'EmailCode'>) {
  const { email } = route.params;
  const { t } = useTranslation('account');
  const showToast = useToast();
  const describeError = useDescribeError();
  const verification = useVerifyEmailCode(email);
  const sendCode = useSendEmailCode();
  const [code, setCode] = useState('');
  const closeFlow = () => navigation.pop(EMAIL_SCREEN_COUNT);

  function verify(completeCode: string) {
    verification.mutate(completeCode, {
      onSuccess: ({ outcome }) => {
        if (outcome === 'linked') {
          showToast({ message: t('code.linked') });
          closeFlow();
        }
      },
    });
  }

  function changeCode(text: string) {
    // A pasted code can include spaces, so the field has no `maxLength`.
    const digits = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    if (digits === code || verification.isPending) {
      return;
    }
    setCode(digits);
    verification.reset();
    if (digits.length === CODE_LENGTH) {
      verify(digits);
    }
  }

  function resendCode() {
    sendCode.mutate(email, {
      onSuccess: () => {
        changeCode('');
        showToast({ message: t('code.resent') });
      },
      onError: error => showToast({ message: describeError(error), isError: true }),
    });
  }

  if (verification.data?.outcome === 'switchOffered') {
    return (
      <SwitchAccountView email={email} tokens={verification.data.tokens} onCancel={closeFlow} />
    );
  }

  return (
    <Screen
      header={<ScreenHeader />}
      footer={
        <Button
          label={t('code.verify')}
          isDisabled={code.length < CODE_LENGTH}
          isLoading={verification.isPending}
          onPress={() => verify(code)}
        />
      }
    >
      <StepIntro
        title={t('code.title')}
        message={t('code.message', { email: isolateText(email) })}
      />
      <OfflineBanner />
      <TextField
        label={t('code.label')}
        value={code}
        onChangeText={changeCode}
        error={verification.isError ? describeError(verification.error) : undefined}
        hint={t('code.hint')}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        maxFontSizeMultiplier={1.4}
        style={{
          fontSize: 28,
          lineHeight: 36,
          letterSpacing: 8,
          textAlign: 'center',
          writingDirection: 'ltr',
        }}
      />
      <Button
        label={t('code.resend')}
        variant="plain"
        isLoading={sendCode.isPending}
        onPress={resendCode}
      />
    </Screen>
  );
}
