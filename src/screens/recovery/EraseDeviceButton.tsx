import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useSession } from '../../contexts/SessionContext';

/** Removes the phone's data when no session is usable. */
export function EraseDeviceButton() {
  const { t } = useTranslation('account');
  const session = useSession();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button label={t('erase.action')} variant="plain" onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('erase.title')}
        message={t('erase.message')}
        confirmLabel={t('erase.confirm')}
        onConfirm={() => session.signOut()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
