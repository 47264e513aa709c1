import Brain from 'lucide-react-native/icons/brain';
import Eraser from 'lucide-react-native/icons/eraser';
import Plus from 'lucide-react-native/icons/plus';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { EmptyState } from '../../components/EmptyState';
import { Footnote } from '../../components/Footnote';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryPlaceholder } from '../../components/QueryPlaceholder';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionLabel } from '../../components/SectionLabel';
import { MAX_FACT_COUNT, useFacts, useForgetEverything } from '../../hooks/memory/useFacts';
import { useDescribeError } from '../../hooks/useDescribeError';
import { AddFactSheet } from './AddFactSheet';
import { FactList } from './FactList';
import { MemoryToggle } from './MemoryToggle';

export function MemoryScreen() {
  const { t } = useTranslation('memory');
  const describeError = useDescribeError();
  const query = useFacts();
  const facts = query.data;
  const deletion = useForgetEverything();
  const [openSheet, setOpenSheet] = useState<'add' | 'forget'>();
  const closeSheet = () => setOpenSheet(undefined);
  const addAction = { label: t('add.action'), onPress: () => setOpenSheet('add') };

  return (
    <Screen
      header={
        <ScreenHeader title={t('title')} actions={<IconButton icon={Plus} {...addAction} />} />
      }
    >
      <OfflineBanner message={t('offline.banner')} />
      <MemoryToggle />
      {!facts && <QueryPlaceholder query={query} offlineMessage={t('offline.list')} />}
      {facts?.length === 0 && (
        <EmptyState
          icon={Brain}
          title={t('empty.title')}
          message={t('empty.message')}
          action={{ ...addAction, variant: 'secondary' }}
        />
      )}
      {facts && facts.length > 0 && (
        <>
          <SectionLabel>
            {t('listTitle', { total: facts.length, max: MAX_FACT_COUNT })}
          </SectionLabel>
          <FactList facts={facts} />
          <Card>
            <ListRow
              icon={Eraser}
              tone="danger"
              title={t('forget.action')}
              onPress={() => setOpenSheet('forget')}
            />
          </Card>
        </>
      )}
      <Footnote icon={ShieldCheck}>{t('privacyNote')}</Footnote>
      <AddFactSheet isVisible={openSheet === 'add'} onClose={closeSheet} />
      <ConfirmSheet
        isVisible={openSheet === 'forget'}
        title={t('forget.title')}
        message={t('forget.message')}
        confirmLabel={t('forget.action')}
        isLoading={deletion.isPending}
        error={deletion.error ? describeError(deletion.error) : undefined}
        onConfirm={() => deletion.mutate(undefined, { onSuccess: closeSheet })}
        onClose={closeSheet}
        onClosed={deletion.reset}
      />
    </Screen>
  );
}
