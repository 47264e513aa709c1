import { FlashList, type FlashListRef } from '@shopify/flash-list';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type NativeScrollEvent } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { useFacts } from '../../hooks/memory/useFacts';
import type { PagedList } from '../../hooks/usePagedList';
import type { ChatMessage, Exchange } from '../../services/chat/chatTypes';
import { SCREEN_PADDING } from '../../theme/layout';
import { OlderItemsStatus } from '../ask/OlderItemsStatus';
import { AnswerMenu } from './AnswerMenu';
import { ExchangeRow } from './ExchangeRow';

/** Opens at the last question. `exchanges` is oldest first and not empty. */
export function ExchangeList({ exchanges, list }: { exchanges: Exchange[]; list: PagedList }) {
  const { t } = useTranslation('ask');
  const { data: facts = [] } = useFacts();
  const listRef = useRef<FlashListRef<Exchange>>(null);
  const [initialIndex] = useState(exchanges.length - 1);
  const [selectedAnswer, setSelectedAnswer] = useState<ChatMessage>();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const [isLastExchangeBelow, setIsLastExchangeBelow] = useState(false);
  const lastExchange = exchanges.at(-1);
  const questionIdAtLastDrag = useRef<string>(undefined);

  const openMenu = useCallback((answer: ChatMessage) => {
    setSelectedAnswer(answer);
    setIsMenuVisible(true);
  }, []);

  const getLastExchangeOffset = () => listRef.current?.getLayout(exchanges.length - 1)?.y ?? 0;

  function scrollToLastExchange() {
    void listRef.current?.scrollToIndex({ index: exchanges.length - 1, animated: true });
  }

  function handleScroll({ contentOffset, layoutMeasurement }: NativeScrollEvent) {
    setIsLastExchangeBelow(getLastExchangeOffset() > contentOffset.y + layoutMeasurement.height);
  }

  /** Follows a growing answer until its question reaches the top, or until the user scrolls. */
  function followAnswer() {
    const hasUserScrolled = questionIdAtLastDrag.current === lastExchange?.question.id;
    if (lastExchange?.attempt && !hasUserScrolled) {
      listRef.current?.scrollToOffset({ offset: getLastExchangeOffset(), animated: true });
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
        onScroll={event => handleScroll(event.nativeEvent)}
        onScrollBeginDrag={() => (questionIdAtLastDrag.current = lastExchange?.question.id)}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: SCREEN_PADDING }}
      />
      {isLastExchangeBelow && (
        <View className="absolute bottom-2 self-center">
          <IconButton
            icon={ArrowDown}
            label={t('scrollToLatest')}
            variant="tinted"
            onPress={scrollToLastExchange}
          />
        </View>
      )}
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
