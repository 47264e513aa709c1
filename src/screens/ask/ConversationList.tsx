import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useCallback, useState } from 'react';

import type { ListedConversation } from '../../hooks/chat/useConversations';
import { useScrollPaddingBottom } from '../../hooks/useBottomInset';
import { useNow } from '../../hooks/useNow';
import { SCREEN_PADDING } from '../../theme/layout';
import { ConversationMenu } from './ConversationMenu';
import { ConversationRow } from './ConversationRow';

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
  const now = useNow();
  const paddingBottom = useScrollPaddingBottom({ hasTabBar });
  const [selected, setSelected] = useState<ListedConversation>();
  const [isMenuVisible, setIsMenuVisible] = useState(false);

  const openMenu = useCallback((conversation: ListedConversation) => {
    setSelected(conversation);
    setIsMenuVisible(true);
  }, []);

  return (
    <>
      <FlashList
        data={conversations}
        keyExtractor={conversation => conversation.id}
        renderItem={({ item, index }) => (
          <ConversationRow
            conversation={item}
            index={index}
            itemCount={conversations.length}
            now={now}
            onOpenMenu={openMenu}
          />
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
