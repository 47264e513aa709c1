import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroupItem } from '../../components/ListGroupItem';
import { ListRow } from '../../components/ListRow';
import { useLanguage } from '../../contexts/LanguageContext';
import { formatTitle } from '../../domain/chat/displayText';
import type { ListedConversation } from '../../hooks/chat/useConversations';
import { formatPastDate } from '../../i18n/dates';
import { joinPhrases } from '../../i18n/observanceText';
import type { AskStackParamList } from '../../navigation/AskStack';

interface ConversationRowProps {
  conversation: ListedConversation;
  index: number;
  itemCount: number;
  now: number;
  onOpenMenu: (conversation: ListedConversation) => void;
}

/** Memoized because the list stays mounted under a thread, and updates at each step of an answer. */
export const ConversationRow = memo(function MemoizedConversationRow({
  conversation,
  index,
  itemCount,
  now,
  onOpenMenu,
}: ConversationRowProps) {
  const { t } = useTranslation('ask');
  const navigation = useNavigation<NavigationProp<AskStackParamList>>();
  const language = useLanguage();
  const { id, title, updatedAt, sourceCount, isUnsent } = conversation;
  const subtitle = joinPhrases([
    formatPastDate(updatedAt, now, language),
    isUnsent
      ? t('conversations.unsent')
      : sourceCount > 0 && t('conversations.sources', { count: sourceCount }),
  ]);

  return (
    <ListGroupItem index={index} itemCount={itemCount}>
      <ListRow
        title={formatTitle(title, language)}
        titleLineCount={2}
        subtitle={subtitle}
        onPress={() => navigation.navigate('Thread', { id, title })}
        onLongPress={() => onOpenMenu(conversation)}
      />
    </ListGroupItem>
  );
});
