import { useNavigation, usePreventRemove } from '@react-navigation/native';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { StepIntro } from '../../components/StepIntro';
import { useSession } from '../../contexts/SessionContext';
import { useSwitchAccount } from '../../hooks/account/useAccountMutations';
import { useDescribeError } from '../../hooks/useDescribeError';
import { isolateText } from '../../i18n/isolateText';
import type { Tokens } from '../../services/auth/tokenStore';
import { ExportButton } from '../privacy/ExportButton';

interface SwitchAccountViewProps {
  email: string;
  /** A session of the account that has `email`. The anonymous session is still the current one. */
  tokens: Tokens;
  onCancel: () => void;
}

export function SwitchAccountView({ email, tokens, onCancel }: SwitchAccountViewProps) {
  const { t } = useTranslation(['account', 'common']);
  const navigation = useNavigation();
  const session = useSession();
  const switchAccount = useSwitchAccount(email);
  const describeError = useDescribeError();

  // Cancel, the back button and the back gesture all remove the screen, which declines the switch.
  usePreventRemove(switchAccount.isPending, () => undefined);
  useEffect(() => {
    if (!switchAccount.isPending) {
      return navigation.addListener('beforeRemove', () => {
        void session.revocations.add(tokens.refreshToken);
      });
    }
  }, [navigation, session, switchAccount.isPending, tokens]);

  return (
    <Screen
      header={<View className="h-5" />}
      footer={
        <>
          {switchAccount.isError && <FieldError message={describeError(switchAccount.error)} />}
          <Button
            label={t('switch.confirm')}
            variant="danger"
            isLoading={switchAccount.isPending}
            onPress={() => switchAccount.mutate(tokens)}
          />
          <Button
            label={t('common:actions.cancel')}
            variant="secondary"
            isDisabled={switchAccount.isPending}
            onPress={onCancel}
          />
        </>
      }
    >
      <StepIntro
        title={t('switch.title')}
        message={t('switch.message', { email: isolateText(email) })}
      />
      <Notice
        icon={Trash}
        tone="danger"
        title={t('switch.erased.title')}
        message={t('switch.erased.message')}
      />
      <ExportButton />
      <Notice
        icon={Smartphone}
        tone="success"
        title={t('switch.kept.title')}
        message={t('switch.kept.message')}
      />
    </Screen>
  );
}
