import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Sheet } from '../../components/Sheet';
import { useDeleteAccount } from '../../hooks/account/useAccountMutations';
import { useDescribeError } from '../../hooks/useDescribeError';
import { useIsOnline } from '../../hooks/useIsOnline';
import { ExportButton } from './ExportButton';

export function DeleteAccountSheet({
  isVisible,
  onClose,
}: {
  isVisible: boolean;
  onClose: () => void;
}) {
  const { t } = useTranslation(['account', 'common']);
  const isOnline = useIsOnline();
  const deletion = useDeleteAccount();
  const describeError = useDescribeError();

  // A sent request cannot be taken back, so the sheet stays open until it ends.
  function close() {
    if (!deletion.isPending) {
      deletion.reset();
      onClose();
    }
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={t('deletion.title')}
      message={t('deletion.message')}
      onClose={close}
    >
      <OfflineBanner message={t('deletion.offline')} />
      <ExportButton />
      {deletion.isError && <FieldError message={describeError(deletion.error)} />}
      <Button
        label={t('deletion.confirm')}
        variant="danger"
        isDisabled={!isOnline}
        isLoading={deletion.isPending}
        onPress={deletion.mutate}
      />
      <Button
        label={t('common:actions.cancel')}
        variant="secondary"
        isDisabled={deletion.isPending}
        onPress={close}
      />
    </Sheet>
  );
}
