import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef, useState } from 'react';

import { useFacts } from '../../hooks/memory/useFacts';
import type { PagedList } from '../../hooks/usePagedList';
import type { ChatMessage, Exchange } from '../../services/chat/chatTypes';
import { SCREEN_PADDING } from '../../theme/layout';
import { OlderItemsStatus } from '../ask/OlderItemsStatus';
import { AnswerMenu } from './AnswerMenu';
import { ExchangeRow } from './ExchangeRow';

/** Opens at the last question. `exchanges` is oldest first and not empty. */
export function ExchangeList({ exchanges, list }: { exchanges: Exchange[]; list: PagedList }) {
  const { data: facts = [] } = useFacts();
  const listRef = useRef<FlashListRef<Exchange>>(null);
  const [initialIndex] = useState(exchanges.length - 1);
  const [selectedAnswer, setSelectedAnswer] = useState<ChatMessage>();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const lastExchange = exchanges.at(-1);
  const questionIdAtLastDrag = useRef<string>(undefined);

  const openMenu = useCallback((answer: ChatMessage) => {
    setSelectedAnswer(answer);
    setIsMenuVisible(true);
  }, []);

  /** Follows a growing answer until its question reaches the top, or until the user scrolls. */
  function followAnswer() {
    const lastLayout = listRef.current?.getLayout(exchanges.length - 1);
    const hasUserScrolled = questionIdAtLastDrag.current === lastExchange?.question.id;
    if (lastLayout && lastExchange?.attempt && !hasUserScrolled) {
      listRef.current?.scrollToOffset({ offset: lastLayout.y, animated: true });
    }
  }

  return (
    <>
      <FlashList
        ref={listRef}
        data={exchanges}
        keyExtractor={({ question }) => question.id}
        renderItem={({ item }) => (
          <ExchangeRow
            {...item}
            rememberedFacts={facts
              .filter(fact => fact.messageId === item.question.id)
              .map(fact => fact.text)
              .join(' · ')}
            onOpenMenu={openMenu}
          />
        )}
        initialScrollIndex={initialIndex}
        ListHeaderComponent={<OlderItemsStatus list={list} />}
        onStartReached={list.loadOlder}
        onStartReachedThreshold={3}
        onContentSizeChange={followAnswer}
        onScrollBeginDrag={() => (questionIdAtLastDrag.current = lastExchange?.question.id)}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: SCREEN_PADDING }}
      />
      {selectedAnswer && (
        <AnswerMenu
          key={selectedAnswer.id}
          answer={selectedAnswer}
          isVisible={isMenuVisible}
          onClose={() => setIsMenuVisible(false)}
        />
      )}
    </>
  );
}
