import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '../../components/ActionSheet';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { TextEntrySheet } from '../../components/TextEntrySheet';
import { useLanguage } from '../../contexts/LanguageContext';
import { formatTitle } from '../../domain/chat/displayText';
import {
  useDeleteConversation,
  useRenameConversation,
  type ListedConversation,
} from '../../hooks/chat/useConversations';
import { useDescribeError } from '../../hooks/useDescribeError';

const MAX_TITLE_LENGTH = 80;

interface ConversationMenuProps {
  conversation: Pick<ListedConversation, 'id' | 'title' | 'isUnsent'>;
  isVisible: boolean;
  onClose: () => void;
  onRenamed?: (title: string) => void;
  onDeleted?: () => void;
}

export function ConversationMenu(props: ConversationMenuProps) {
  const { id, title, isUnsent } = props.conversation;
  const { t } = useTranslation(['ask', 'common']);
  const language = useLanguage();
  const describeError = useDescribeError();
  const renaming = useRenameConversation();
  const deletion = useDeleteConversation();
  const [openSheet, setOpenSheet] = useState<'rename' | 'delete'>();
  const closeSheet = () => setOpenSheet(undefined);

  function showSheet(sheet: 'rename' | 'delete') {
    renaming.reset();
    deletion.reset();
    setOpenSheet(sheet);
  }

  function saveTitle(newTitle: string) {
    const onSuccess = () => {
      closeSheet();
      props.onRenamed?.(newTitle);
    };
    renaming.mutate({ id, title: newTitle }, { onSuccess });
  }

  const renameAction: SheetAction = {
    label: t('common:actions.rename'),
    icon: Pencil,
    onPress: () => showSheet('rename'),
  };
  const deleteAction: SheetAction = {
    label: t('common:actions.delete'),
    icon: Trash,
    isDestructive: true,
    onPress: () => showSheet('delete'),
  };

  return (
    <>
      <ActionSheet
        isVisible={props.isVisible}
        title={formatTitle(title, language)}
        onClose={props.onClose}
        // The server cannot rename a conversation that it has not received.
        actions={isUnsent ? [deleteAction] : [renameAction, deleteAction]}
      />
      <TextEntrySheet
        isVisible={openSheet === 'rename'}
        title={t('conversations.renameTitle')}
        label={t('conversations.titleLabel')}
        initialText={title.slice(0, MAX_TITLE_LENGTH)}
        maxLength={MAX_TITLE_LENGTH}
        isLoading={renaming.isPending}
        error={renaming.error ? describeError(renaming.error) : undefined}
        onSave={saveTitle}
        onClose={closeSheet}
      />
      <ConfirmSheet
        isVisible={openSheet === 'delete'}
        title={t('conversations.deleteTitle')}
        message={t('conversations.deleteMessage')}
        confirmLabel={t('common:actions.delete')}
        isLoading={deletion.isPending}
        error={deletion.error ? describeError(deletion.error) : undefined}
        onConfirm={() => deletion.mutate(id, { onSuccess: closeSheet })}
        onClose={closeSheet}
        onClosed={() => deletion.isSuccess && props.onDeleted?.()}
      />
    </>
  );
}
