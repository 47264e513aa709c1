import { useMutation } from '@tanstack/react-query';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '../../components/ActionSheet';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { TextEntrySheet } from '../../components/TextEntrySheet';
import { MAX_TITLE_LENGTH, type Recording } from '../../domain/recorder/recording';
import { useRecorder } from '../../hooks/recorder/useRecorder';
import { useDescribeError } from '../../hooks/useDescribeError';

interface RecordingMenuProps {
  recording: Recording;
  isVisible: boolean;
  onClose: () => void;
  /** Called once the confirmation has closed. */
  onDeleted?: () => void;
}

/** Rename and Delete, with their sheets. Keep it mounted after it closes. */
export function RecordingMenu({ recording, isVisible, onClose, onDeleted }: RecordingMenuProps) {
  const { t } = useTranslation(['recorder', 'common']);
  const recorder = useRecorder();
  const describeError = useDescribeError();
  const [visibleSheet, setVisibleSheet] = useState<'rename' | 'delete'>();
  const isDeleted = useRef(false);
  const closeSheet = () => setVisibleSheet(undefined);
  const change = useMutation({
    mutationFn: (applyChange: () => Promise<void>) => applyChange(),
    onSuccess: closeSheet,
  });
  const sheetProps = {
    isLoading: change.isPending,
    error: change.isError ? describeError(change.error) : undefined,
    onClose: closeSheet,
  };

  async function deleteRecording() {
    await recorder.deleteRecording(recording);
    // The sheet can close before the mutation's success has rendered.
    isDeleted.current = true;
  }

  function openSheet(name: 'rename' | 'delete') {
    change.reset();
    setVisibleSheet(name);
  }

  return (
    <>
      <ActionSheet
        isVisible={isVisible}
        title={recording.title}
        onClose={onClose}
        actions={[
          { label: t('common:actions.rename'), icon: Pencil, onPress: () => openSheet('rename') },
          {
            label: t('common:actions.delete'),
            icon: Trash,
            isDestructive: true,
            onPress: () => openSheet('delete'),
          },
        ]}
      />
      <TextEntrySheet
        {...sheetProps}
        isVisible={visibleSheet === 'rename'}
        title={t('rename.title')}
        label={t('rename.label')}
        initialText={recording.title}
        maxLength={MAX_TITLE_LENGTH}
        onSave={title => change.mutate(() => recorder.renameRecording(recording.id, title))}
      />
      <ConfirmSheet
        {...sheetProps}
        isVisible={visibleSheet === 'delete'}
        title={t('delete.title', { title: recording.title })}
        message={t('delete.message')}
        confirmLabel={t('delete.confirm')}
        onConfirm={() => change.mutate(deleteRecording)}
        onClosed={() => isDeleted.current && onDeleted?.()}
      />
    </>
  );
}
