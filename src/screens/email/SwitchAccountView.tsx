import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash-2';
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
  const session = useSession();
  const switchAccount = useSwitchAccount(email);
  const describeError = useDescribeError();

  function cancel() {
    void session.revocations.add(tokens.refreshToken);
    onCancel();
  }

  return (
    <Screen
      header={<View className="h-5" />}
      footer={
        <>
          {switchAccount.isError && <FieldError message={describeError(switchAccount.error)} />}
          <Button
            label={t('switch.confirm')}
            isLoading={switchAccount.isPending}
            onPress={() => switchAccount.mutate(tokens)}
          />
          <Button
            label={t('common:actions.cancel')}
            variant="secondary"
            isDisabled={switchAccount.isPending}
            onPress={cancel}
          />
        </>
      }
    >
      <StepIntro title={t('switch.title')} message={t('switch.message', { email })} />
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
