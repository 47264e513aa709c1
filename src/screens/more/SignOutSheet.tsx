import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Sheet } from '../../components/Sheet';
import { useSession } from '../../contexts/SessionContext';
import { useAccount } from '../../hooks/account/useAccount';
import { ExportButton } from '../privacy/ExportButton';

interface SignOutSheetProps {
  isVisible: boolean;
  onClose: () => void;
  onAddEmail: () => void;
}

export function SignOutSheet({ isVisible, onClose, onAddEmail }: SignOutSheetProps) {
  const { t } = useTranslation(['account', 'common']);
  const session = useSession();
  const { isAnonymous } = useAccount();
  const accountKind = isAnonymous ? 'anonymous' : 'withEmail';

  function addEmail() {
    onClose();
    onAddEmail();
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={t(`signOut.${accountKind}.title`)}
      message={t(`signOut.${accountKind}.message`)}
      onClose={onClose}
    >
      {isAnonymous && (
        <>
          <OfflineBanner message={t('signOut.anonymous.offline')} />
          <Button label={t('signOut.anonymous.addEmail')} icon={Mail} onPress={addEmail} />
        </>
      )}
      <ExportButton />
      <Button label={t('signOut.confirm')} variant="danger" onPress={() => session.signOut()} />
      <Button label={t('common:actions.cancel')} variant="secondary" onPress={onClose} />
    </Sheet>
  );
}
