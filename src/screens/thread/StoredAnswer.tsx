import BookDashed from 'lucide-react-native/icons/book-dashed';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { Divider } from '../../components/Divider';
import { Footnote } from '../../components/Footnote';
import { Notice } from '../../components/Notice';
import type { ChatMessage } from '../../services/chat/chatTypes';
import { TimesCard } from '../calendar/TimesCard';
import { AnswerAction } from './AnswerAction';
import { AnswerCard } from './AnswerCard';
import { AnswerText } from './AnswerText';
import { SourceList } from './SourceList';

interface StoredAnswerProps {
  answer: ChatMessage;
  onOpenMenu: (answer: ChatMessage) => void;
}

export function StoredAnswer({ answer, onOpenMenu }: StoredAnswerProps) {
  const { t } = useTranslation('ask');
  const hasNoSource = answer.notices.includes('no_source');
  const suggestsRabbi = answer.notices.includes('consult_rabbi');

  return (
    <AnswerCard
      movement={answer.movement}
      hasDifferingViews={answer.notices.includes('views_differ')}
      onOpenMenu={() => onOpenMenu(answer)}
    >
      {/* The card is the answer to a question about times, so it precedes the text. */}
      {answer.action === 'times' && <TimesCard />}
      {answer.text !== '' && <AnswerText text={answer.text} sources={answer.sources} />}
      {answer.notices.includes('unverified_reference') && (
        <Notice
          icon={TriangleAlert}
          title={t('answer.unverifiedTitle')}
          message={t('answer.unverifiedReference')}
        />
      )}
      <AnswerAction action={answer.action} />
      <SourceList sources={answer.sources} isCited />
      {(hasNoSource || suggestsRabbi) && <Divider />}
      {hasNoSource && <Footnote icon={BookDashed}>{t('answer.noSource')}</Footnote>}
      {suggestsRabbi && <Footnote>{t('answer.consultRabbi')}</Footnote>}
    </AnswerCard>
  );
}
