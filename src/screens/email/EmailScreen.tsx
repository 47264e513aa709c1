import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Footnote } from '../../components/Footnote';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { StepIntro } from '../../components/StepIntro';
import { TextField } from '../../components/TextField';
import { useSessionStatus } from '../../contexts/SessionContext';
import { useSendEmailCode } from '../../hooks/account/useAccountMutations';
import { useDescribeError } from '../../hooks/useDescribeError';
import type { EmailParamList } from '../../navigation/OnboardingStack';

const MAX_EMAIL_LENGTH = 254;

/** The server validates the address, so its rules are declared once. */
export function EmailScreen({ navigation }: NativeStackScreenProps<EmailParamList, 'Email'>) {
  const { t } = useTranslation('account');
  const purpose = useSessionStatus() === 'signedIn' ? 'add' : 'signIn';
  const sendCode = useSendEmailCode();
  const describeError = useDescribeError();
  const [text, setText] = useState('');
  const email = text.trim();

  function submit() {
    if (email !== '' && !sendCode.isPending) {
      sendCode.mutate(email, { onSuccess: () => navigation.navigate('EmailCode', { email }) });
    }
  }

  return (
    <Screen
      header={<ScreenHeader />}
      footer={
        <Button
          label={t('email.sendCode')}
          isDisabled={email === ''}
          isLoading={sendCode.isPending}
          onPress={submit}
        />
      }
    >
      <StepIntro title={t(`email.${purpose}.title`)} message={t(`email.${purpose}.message`)} />
      <OfflineBanner />
      <TextField
        label={t('email.label')}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submit}
        error={
          sendCode.isError && sendCode.variables === email
            ? describeError(sendCode.error)
            : undefined
        }
        placeholder={t('email.placeholder')}
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="send"
        maxLength={MAX_EMAIL_LENGTH}
        style={{ writingDirection: 'ltr' }}
      />
      <Footnote icon={Lock}>{t('email.storage')}</Footnote>
    </Screen>
  );
}
