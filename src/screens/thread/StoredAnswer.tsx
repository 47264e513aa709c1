import BookDashed from 'lucide-react-native/icons/book-dashed';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { Divider } from '../../components/Divider';
import { Footnote } from '../../components/Footnote';
import type { ChatMessage } from '../../services/chat/chatTypes';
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
  const isUnverified = answer.notices.includes('unverified_reference');
  const suggestsRabbi = answer.notices.includes('consult_rabbi');

  return (
    <AnswerCard
      movement={answer.movement}
      hasDifferingViews={answer.notices.includes('views_differ')}
      onOpenMenu={() => onOpenMenu(answer)}
    >
      <AnswerText text={answer.text} sources={answer.sources} />
      <AnswerAction action={answer.action} />
      <SourceList sources={answer.sources} isCited />
      {(hasNoSource || isUnverified || suggestsRabbi) && <Divider />}
      {hasNoSource && <Footnote icon={BookDashed}>{t('answer.noSource')}</Footnote>}
      {isUnverified && <Footnote icon={TriangleAlert}>{t('answer.unverifiedReference')}</Footnote>}
      {suggestsRabbi && <Footnote>{t('answer.consultRabbi')}</Footnote>}
    </AnswerCard>
  );
}
