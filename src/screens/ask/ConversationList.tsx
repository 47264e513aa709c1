import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroupItem } from '../../components/ListGroupItem';
import { ListRow } from '../../components/ListRow';
import { useLanguage } from '../../contexts/LanguageContext';
import type { ListedConversation } from '../../hooks/chat/useConversations';
import { useScrollPaddingBottom } from '../../hooks/useBottomInset';
import { useNow } from '../../hooks/useNow';
import { formatPastDate } from '../../i18n/dates';
import type { AskStackParamList } from '../../navigation/AskStack';
import { SCREEN_PADDING } from '../../theme/layout';
import { ConversationMenu } from './ConversationMenu';

interface ConversationListProps extends Pick<
  FlashListProps<ListedConversation>,
  'ListHeaderComponent' | 'ListEmptyComponent' | 'ListFooterComponent' | 'onEndReached'
> {
  conversations: ListedConversation[];
  hasTabBar?: boolean;
}

/** A tap opens a conversation, and a long press opens its menu. */
export function ConversationList({
  conversations,
  hasTabBar = false,
  ...listProps
}: ConversationListProps) {
  const { t } = useTranslation('ask');
  const navigation = useNavigation<NavigationProp<AskStackParamList>>();
  const language = useLanguage();
  const now = useNow();
  const paddingBottom = useScrollPaddingBottom({ hasTabBar });
  const [selected, setSelected] = useState<ListedConversation>();
  const [isMenuVisible, setIsMenuVisible] = useState(false);

  function describeConversation({ updatedAt, sourceCount, isUnsent }: ListedConversation): string {
    const date = formatPastDate(updatedAt, now, language);
    if (isUnsent) {
      return `${date} · ${t('conversations.unsent')}`;
    }
    return sourceCount > 0
      ? `${date} · ${t('conversations.sources', { count: sourceCount })}`
      : date;
  }

  return (
    <>
      <FlashList
        data={conversations}
        keyExtractor={conversation => conversation.id}
        renderItem={({ item, index }) => (
          <ListGroupItem index={index} itemCount={conversations.length}>
            <ListRow
              title={item.title}
              titleLineCount={2}
              subtitle={describeConversation(item)}
              onPress={() => navigation.navigate('Thread', { id: item.id, title: item.title })}
              onLongPress={() => {
                setSelected(item);
                setIsMenuVisible(true);
              }}
            />
          </ListGroupItem>
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingHorizontal: SCREEN_PADDING, paddingBottom }}
        {...listProps}
      />
      {selected && (
        <ConversationMenu
          conversation={selected}
          isVisible={isMenuVisible}
          onClose={() => setIsMenuVisible(false)}
        />
      )}
    </>
  );
}
