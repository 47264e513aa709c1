import { useTranslation } from 'react-i18next';
import uuid from 'react-native-uuid';

import { TextEntrySheet } from '../../components/TextEntrySheet';
import { useToast } from '../../contexts/ToastContext';
import { useProfile } from '../../hooks/account/useProfile';
import { MAX_FACT_LENGTH, useAddFact } from '../../hooks/memory/useFacts';
import { useDescribeError } from '../../hooks/useDescribeError';

interface AddFactSheetProps {
  isVisible: boolean;
  initialText?: string;
  onClose: () => void;
}

export function AddFactSheet({ isVisible, initialText = '', onClose }: AddFactSheetProps) {
  const { t } = useTranslation('memory');
  const describeError = useDescribeError();
  const showToast = useToast();
  const addition = useAddFact();
  const isMemoryOff = useProfile().data?.memoryEnabled === false;

  function saveFact(text: string) {
    // A failed request may have reached the server, so its retry repeats the id.
    const id = addition.isError ? addition.variables.id : uuid.v4();
    const onSuccess = () => {
      onClose();
      showToast({ message: t('add.saved') });
    };
    addition.mutate({ id, text }, { onSuccess });
  }

  return (
    <TextEntrySheet
      isVisible={isVisible}
      title={t('add.title')}
      message={t(isMemoryOff ? 'add.messageWhileOff' : 'add.message')}
      label={t('factLabel')}
      initialText={initialText}
      maxLength={MAX_FACT_LENGTH}
      isMultiline
      isLoading={addition.isPending}
      error={addition.error ? describeError(addition.error) : undefined}
      onSave={saveFact}
      onClose={onClose}
      onClosed={addition.reset}
    />
  );
}
