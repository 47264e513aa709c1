import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';

import { FixedScreen } from '../../components/FixedScreen';
import { IconButton } from '../../components/IconButton';
import { TabHeader } from '../../components/TabHeader';
import { useChat } from '../../contexts/ChatContext';
import { useDateCaption } from '../../hooks/calendar/useDateCaption';
import { useConversations } from '../../hooks/chat/useConversations';
import { useNow } from '../../hooks/useNow';
import type { AskScreenProps } from '../../navigation/AskStack';
import { AskIntro } from './AskIntro';
import { ConversationList } from './ConversationList';
import { ConversationsPlaceholder } from './ConversationsPlaceholder';
import { OlderItemsStatus } from './OlderItemsStatus';

function getPartOfDay(now: number): 'morning' | 'afternoon' | 'evening' {
  const hour = new Date(now).getHours();
  if (hour < 4 || hour >= 18) {
    return 'evening';
  }
  return hour < 12 ? 'morning' : 'afternoon';
}

export function AskScreen({ navigation }: AskScreenProps<'Ask'>) {
  const { t } = useTranslation('ask');
  const chat = useChat();
  const dateCaption = useDateCaption();
  const greeting = t(`greeting.${getPartOfDay(useNow())}`);
  const { conversations, query, ...list } = useConversations();
  const hasConversations = conversations.length > 0;
  const isFirstUse = query.data !== undefined && !hasConversations;

  function startConversation(question: string) {
    navigation.navigate('Thread', { id: chat.startConversation(question) });
  }

  return (
    <FixedScreen
      header={
        <TabHeader
          caption={dateCaption}
          title={greeting}
          actions={
            <IconButton
              icon={Search}
              label={t('search.title')}
              onPress={() => navigation.navigate('ConversationSearch')}
            />
          }
        />
      }
    >
      <ConversationList
        conversations={conversations}
        hasTabBar
        ListHeaderComponent={
          <AskIntro
            isFirstUse={isFirstUse}
            hasConversations={hasConversations}
            onAsk={startConversation}
          />
        }
        ListEmptyComponent={isFirstUse ? null : <ConversationsPlaceholder query={query} />}
        ListFooterComponent={<OlderItemsStatus list={list} />}
        onEndReached={list.loadOlder}
      />
    </FixedScreen>
  );
}
