import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { TextEntrySheet } from '../../components/TextEntrySheet';
import { useLanguage } from '../../contexts/LanguageContext';
import { useToast } from '../../contexts/ToastContext';
import {
  MAX_FACT_LENGTH,
  useAddFact,
  useDeleteFact,
  useEditFact,
  type Fact,
} from '../../hooks/memory/useFacts';
import { useDescribeError } from '../../hooks/useDescribeError';
import { useNow } from '../../hooks/useNow';
import { formatPastDate } from '../../i18n/dates';

export function FactList({ facts }: { facts: Fact[] }) {
  const { t } = useTranslation(['memory', 'common']);
  const language = useLanguage();
  const now = useNow();
  const describeError = useDescribeError();
  const showToast = useToast();
  const addition = useAddFact();
  const edit = useEditFact();
  const deletion = useDeleteFact();
  const [editedFact, setEditedFact] = useState<Fact>();
  const closeEditor = () => setEditedFact(undefined);
  const showError = (error: unknown) => showToast({ message: describeError(error), isError: true });

  // `mutateAsync`, because deleting the last fact unmounts this list before `mutate` calls back.
  function deleteFact({ id, text }: Fact) {
    const undo = () => addition.mutateAsync({ id, text }).catch(showError);
    const action = { label: t('common:actions.undo'), onPress: undo };
    deletion.mutateAsync(id).then(() => showToast({ message: t('deleted'), action }), showError);
  }

  return (
    <>
      <ListGroup>
        {facts.map(fact => (
          <ListRow
            key={fact.id}
            title={fact.text}
            subtitle={`${t(`origin.${fact.origin}`)} · ${formatPastDate(fact.createdAt, now, language)}`}
            onPress={() => setEditedFact(fact)}
            control={
              <IconButton
                icon={Trash}
                label={t('deleteFact', { fact: fact.text })}
                variant="plain"
                onPress={() => deleteFact(fact)}
              />
            }
          />
        ))}
      </ListGroup>
      <TextEntrySheet
        isVisible={editedFact !== undefined}
        title={t('editTitle')}
        label={t('factLabel')}
        initialText={editedFact?.text ?? ''}
        maxLength={MAX_FACT_LENGTH}
        isMultiline
        isLoading={edit.isPending}
        error={edit.error ? describeError(edit.error) : undefined}
        onSave={text =>
          editedFact && edit.mutate({ id: editedFact.id, text }, { onSuccess: closeEditor })
        }
        onClose={closeEditor}
        onClosed={edit.reset}
      />
    </>
  );
}
