import Brain from 'lucide-react-native/icons/brain';
import Copy from 'lucide-react-native/icons/copy';
import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '../../components/ActionSheet';
import { useServices } from '../../contexts/ServicesContext';
import { useToast } from '../../contexts/ToastContext';
import { formatPlainText, parseAnswer, summarizeAnswer } from '../../domain/chat/answerMarkdown';
import { MAX_FACT_LENGTH } from '../../hooks/memory/useFacts';
import type { ChatMessage } from '../../services/chat/chatTypes';
import { AddFactSheet } from '../memory/AddFactSheet';
import { ReportSheet } from './ReportSheet';

interface AnswerMenuProps {
  answer: ChatMessage;
  isVisible: boolean;
  onClose: () => void;
}

export function AnswerMenu({ answer, isVisible, onClose }: AnswerMenuProps) {
  const { t } = useTranslation(['ask', 'common']);
  const { clipboard } = useServices();
  const showToast = useToast();
  const [openSheet, setOpenSheet] = useState<'memory' | 'report'>();
  const closeSheet = () => setOpenSheet(undefined);

  function copyAnswer() {
    const sections = [
      formatPlainText(parseAnswer(answer.text)),
      answer.status === 'stopped' && t('answer.stopped'),
      answer.sources
        .map((source, index) => `[${index + 1}] ${source.title} (${source.subtitle})`)
        .join('\n'),
      answer.notices.includes('no_source') && t('answer.noSource'),
      answer.notices.includes('unverified_reference') && t('answer.unverifiedReference'),
      answer.notices.includes('consult_rabbi') && t('answer.consultRabbi'),
    ];
    clipboard.copyText(sections.filter(Boolean).join('\n\n'));
    showToast({ message: t('menu.copied') });
  }

  return (
    <>
      <ActionSheet
        isVisible={isVisible}
        onClose={onClose}
        actions={[
          { label: t('common:actions.copy'), icon: Copy, onPress: copyAnswer },
          { label: t('menu.saveToMemory'), icon: Brain, onPress: () => setOpenSheet('memory') },
          { label: t('menu.report'), icon: Flag, onPress: () => setOpenSheet('report') },
        ]}
      />
      <AddFactSheet
        isVisible={openSheet === 'memory'}
        initialText={summarizeAnswer(answer.text, MAX_FACT_LENGTH)}
        onClose={closeSheet}
      />
      <ReportSheet isVisible={openSheet === 'report'} messageId={answer.id} onClose={closeSheet} />
    </>
  );
}
