import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { FixedScreen } from '../../components/FixedScreen';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryPlaceholder } from '../../components/QueryPlaceholder';
import { SearchHeader } from '../../components/SearchHeader';
import { normalizeSearchText } from '../../domain/kosher/searchIndex';
import {
  useConversations,
  useConversationSearch,
  type ListedConversation,
} from '../../hooks/chat/useConversations';
import { useIsOnline } from '../../hooks/useIsOnline';
import { ConversationList } from './ConversationList';

function filterByTitle(conversations: ListedConversation[], query: string): ListedConversation[] {
  if (query === '') {
    return conversations;
  }
  const words = normalizeSearchText(query).split(' ');
  return conversations.filter(({ title }) => {
    const normalizedTitle = normalizeSearchText(title);
    return words.every(word => normalizedTitle.includes(word));
  });
}

/** The server searches titles and questions. Offline, the phone searches the titles that it has. */
export function ConversationSearchScreen() {
  const { t } = useTranslation('ask');
  const isOnline = useIsOnline();
  const [query, setQuery] = useState('');
  const list = useConversations();
  const search = useConversationSearch(query);
  const isServerSearch = isOnline && query !== '';
  const request = isServerSearch ? search : list.query;
  const matches = isServerSearch ? search.data?.items : filterByTitle(list.conversations, query);

  const header = (
    <SearchHeader title={t('search.title')} label={t('search.label')} onSearch={setQuery} />
  );
  return (
    <FixedScreen header={header}>
      <ConversationList
        conversations={matches ?? []}
        ListHeaderComponent={
          isOnline ? null : (
            <View className="pb-3">
              <OfflineBanner message={t('offline.search')} />
            </View>
          )
        }
        ListEmptyComponent={
          request.data ? (
            <EmptyState
              icon={SearchX}
              title={t('search.emptyTitle')}
              message={t(query === '' ? 'search.noConversations' : 'search.noMatches')}
            />
          ) : (
            <QueryPlaceholder query={request} offlineMessage={t('offline.list')} />
          )
        }
      />
    </FixedScreen>
  );
}
