import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { RadioList } from '../../components/RadioList';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { useToast } from '../../contexts/ToastContext';
import { useReportAnswer } from '../../hooks/chat/useThread';
import { useDescribeError } from '../../hooks/useDescribeError';

const REASONS = ['incorrect', 'wrong_source', 'wrong_movement', 'harmful', 'other'] as const;
const MAX_COMMENT_LENGTH = 1000;

interface ReportSheetProps {
  messageId: string;
  isVisible: boolean;
  onClose: () => void;
}

export function ReportSheet({ messageId, isVisible, onClose }: ReportSheetProps) {
  const { t } = useTranslation(['ask', 'common']);
  const describeError = useDescribeError();
  const showToast = useToast();
  const report = useReportAnswer(messageId);
  const [reason, setReason] = useState<(typeof REASONS)[number]>();
  const [comment, setComment] = useState('');

  function confirmReport() {
    onClose();
    showToast({ message: t('report.sent') });
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={t('report.title')}
      message={t('report.message')}
      onClose={onClose}
    >
      <RadioList
        label={t('report.reason')}
        options={REASONS.map(value => ({ value, label: t(`report.reasons.${value}`) }))}
        selectedValue={reason}
        onSelect={setReason}
      />
      <TextField
        label={t('report.comment')}
        value={comment}
        onChangeText={setComment}
        maxLength={MAX_COMMENT_LENGTH}
        multiline
        error={report.error ? describeError(report.error) : undefined}
      />
      <Button
        label={t('report.send')}
        isDisabled={!reason}
        isLoading={report.isPending}
        onPress={() => reason && report.mutate({ reason, comment }, { onSuccess: confirmReport })}
      />
      <Button label={t('common:actions.cancel')} variant="secondary" onPress={onClose} />
    </Sheet>
  );
}
