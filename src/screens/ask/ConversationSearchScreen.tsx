import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { FixedScreen } from '../../components/FixedScreen';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryPlaceholder } from '../../components/QueryPlaceholder';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SearchField } from '../../components/SearchField';
import { useConversations, useConversationSearch } from '../../hooks/chat/useConversations';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useIsOnline } from '../../hooks/useIsOnline';
import { ConversationList } from './ConversationList';

const SEARCH_DELAY_MS = 200;
const MAX_QUERY_LENGTH = 100;

/** The server searches titles and questions. Offline, the phone searches the titles that it has. */
export function ConversationSearchScreen() {
  const { t } = useTranslation('ask');
  const isOnline = useIsOnline();
  const [text, setText] = useState('');
  const query = useDebouncedValue(text.trim(), SEARCH_DELAY_MS);
  const { conversations } = useConversations();
  const search = useConversationSearch(query);
  const matches =
    isOnline && query !== ''
      ? search.data?.items
      : conversations.filter(({ title }) => title.toLowerCase().includes(query.toLowerCase()));

  return (
    <FixedScreen header={<ScreenHeader title={t('search.title')} />}>
      <View className="gap-3 px-5 pb-3">
        <SearchField
          label={t('search.label')}
          value={text}
          onChangeText={setText}
          maxLength={MAX_QUERY_LENGTH}
          autoFocus
        />
        <OfflineBanner message={t('offline.search')} />
      </View>
      <ConversationList
        conversations={matches ?? []}
        ListEmptyComponent={
          matches ? (
            <EmptyState
              icon={SearchX}
              title={t('search.emptyTitle')}
              message={t(query === '' ? 'search.noConversations' : 'search.noMatches')}
            />
          ) : (
            <QueryPlaceholder query={search} offlineMessage={t('offline.list')} />
          )
        }
      />
    </FixedScreen>
  );
}
