import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroupItem } from '../../components/ListGroupItem';
import { ListRow } from '../../components/ListRow';
import { useLanguage } from '../../contexts/LanguageContext';
import { formatTitle } from '../../domain/chat/displayText';
import type { ListedConversation } from '../../hooks/chat/useConversations';
import { formatPastDate } from '../../i18n/dates';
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

  function describeConversation(): string {
    const date = formatPastDate(updatedAt, now, language);
    if (isUnsent) {
      return `${date} · ${t('conversations.unsent')}`;
    }
    return sourceCount > 0
      ? `${date} · ${t('conversations.sources', { count: sourceCount })}`
      : date;
  }

  return (
    <ListGroupItem index={index} itemCount={itemCount}>
      <ListRow
        title={formatTitle(title, language)}
        titleLineCount={2}
        subtitle={describeConversation()}
        onPress={() => navigation.navigate('Thread', { id, title })}
        onLongPress={() => onOpenMenu(conversation)}
      />
    </ListGroupItem>
  );
});
