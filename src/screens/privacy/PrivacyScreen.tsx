import Download from 'lucide-react-native/icons/download';
import Eye from 'lucide-react-native/icons/eye';
import Mic from 'lucide-react-native/icons/mic';
import Server from 'lucide-react-native/icons/server';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import { Footnote } from '../../components/Footnote';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionLabel } from '../../components/SectionLabel';
import { Spinner } from '../../components/Spinner';
import { useToast } from '../../contexts/ToastContext';
import { useAccount, useRecordCounts } from '../../hooks/account/useAccount';
import { useExportData } from '../../hooks/account/useAccountMutations';
import { useDescribeError } from '../../hooks/useDescribeError';
import type { MoreScreenProps } from '../../navigation/MoreStack';
import { AddEmailRow } from '../email/AddEmailRow';
import { MemoryLinkRow } from '../memory/MemoryLinkRow';
import { AccountCard } from './AccountCard';
import { DeleteAccountSheet } from './DeleteAccountSheet';

const COUNTED_RECORDS = ['conversations', 'memoryFacts', 'recipes'] as const;

export function PrivacyScreen({ navigation }: MoreScreenProps<'Privacy'>) {
  const { t } = useTranslation('account');
  const showToast = useToast();
  const describeError = useDescribeError();
  const { isAnonymous } = useAccount();
  const { data: recordCounts } = useRecordCounts();
  const exportData = useExportData();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  const accountKind = isAnonymous ? 'anonymous' : 'withEmail';
  const encryptedBadge = <Badge label={t('privacy.encrypted')} tone="success" />;
  const serverContent = recordCounts
    ? COUNTED_RECORDS.map(name =>
        t(`privacy.counts.${name}`, { count: recordCounts[name] ?? 0 }),
      ).join(', ')
    : t('privacy.server.content');
  const exportProgress =
    exportData.percent > 0
      ? t('export.progress', { percent: exportData.percent })
      : t('export.preparing');

  function startExport() {
    if (!exportData.isPending) {
      exportData.mutate(undefined, {
        onError: error => showToast({ message: describeError(error), isError: true }),
      });
    }
  }

  return (
    <Screen header={<ScreenHeader title={t('privacy.title')} />}>
      <AccountCard
        icon={ShieldCheck}
        title={t(`privacy.${accountKind}.title`)}
        subtitle={t(`privacy.${accountKind}.message`)}
      />

      <SectionLabel>{t('privacy.dataSection')}</SectionLabel>
      <ListGroup>
        <ListRow
          icon={Smartphone}
          tone="success"
          title={t('privacy.phone.title')}
          subtitle={t('privacy.phone.content')}
          value={encryptedBadge}
        />
        <ListRow
          icon={Server}
          tone="success"
          title={t('privacy.server.title')}
          subtitle={serverContent}
          value={encryptedBadge}
        />
        <ListRow
          icon={Eye}
          title={t('assistantData.title')}
          subtitle={t('assistantData.summary')}
          onPress={() => navigation.navigate('AssistantData')}
        />
      </ListGroup>

      <SectionLabel>{t('privacy.choicesSection')}</SectionLabel>
      <ListGroup>
        <MemoryLinkRow />
        {isAnonymous && <AddEmailRow />}
        <ListRow
          icon={Download}
          title={t('export.title')}
          subtitle={exportData.isPending ? exportProgress : t('export.format')}
          value={exportData.isPending && <Spinner />}
          hasChevron={!exportData.isPending}
          onPress={startExport}
        />
      </ListGroup>
      <ListGroup>
        <ListRow
          icon={Trash}
          tone="danger"
          title={t('deletion.action')}
          onPress={() => setIsConfirmingDeletion(true)}
        />
      </ListGroup>
      <Footnote icon={Mic}>{t('privacy.recordings')}</Footnote>

      <DeleteAccountSheet
        isVisible={isConfirmingDeletion}
        onClose={() => setIsConfirmingDeletion(false)}
      />
    </Screen>
  );
}
