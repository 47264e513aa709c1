import { FlashList } from '@shopify/flash-list';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ErrorState } from '../../components/ErrorState';
import { FixedScreen } from '../../components/FixedScreen';
import { Footnote } from '../../components/Footnote';
import { HeroCard } from '../../components/HeroCard';
import { Icon } from '../../components/Icon';
import { ListGroup } from '../../components/ListGroup';
import { ListGroupItem } from '../../components/ListGroupItem';
import { SectionLabel } from '../../components/SectionLabel';
import { SkeletonList } from '../../components/SkeletonList';
import { TabHeader } from '../../components/TabHeader';
import type { Deck } from '../../domain/learning/deck';
import { useEditorialDecks } from '../../hooks/learning/useEditorialDecks';
import { useStoredRecords } from '../../hooks/storage/useStoredCollection';
import { useScrollPaddingBottom } from '../../hooks/useBottomInset';
import { useDescribeError } from '../../hooks/useDescribeError';
import type { LearnStackParamList } from '../../navigation/LearnStack';
import type { TabScreenProps } from '../../navigation/routes';
import { storedDeckProgress, storedGeneratedDecks } from '../../services/learning/storedDecks';
import { SCREEN_PADDING } from '../../theme/layout';
import { DeckMenu, type MenuTarget } from './DeckMenu';
import { DeckRow } from './DeckRow';

export function LearnScreen({ navigation }: TabScreenProps<LearnStackParamList, 'Learn'>) {
  const { t } = useTranslation(['learn', 'common']);
  const describeError = useDescribeError();
  const paddingBottom = useScrollPaddingBottom({ hasTabBar: true });
  const editorialDecks = useEditorialDecks();
  const generatedDecks = useStoredRecords(storedGeneratedDecks);
  const progressRecords = useStoredRecords(storedDeckProgress);
  const [menuTarget, setMenuTarget] = useState<MenuTarget>();
  const error = generatedDecks.error ?? progressRecords.error;
  // The newest decks are listed while older ones are decrypted, but never without their progress.
  const isLoading =
    progressRecords.isLoading || (generatedDecks.isLoading && generatedDecks.records.length === 0);
  const listedDecks = error || isLoading ? [] : generatedDecks.records;

  function renderDeck(deck: Deck) {
    const progress = progressRecords.records.find(({ deckId }) => deckId === deck.id);
    return (
      <DeckRow
        deck={deck}
        progress={progress?.cards ?? {}}
        onPress={() => navigation.navigate('Study', { deck, progress })}
        onOpenMenu={isStarted => setMenuTarget({ deck, isStarted })}
      />
    );
  }

  function retryLoading() {
    generatedDecks.retry();
    progressRecords.retry();
  }

  function renderEditorialDecks() {
    if (error) {
      return <ErrorState message={describeError(error)} onRetry={retryLoading} />;
    }
    if (isLoading) {
      return <SkeletonList rowCount={6} />;
    }
    return (
      <>
        <SectionLabel>{t('list.decks')}</SectionLabel>
        <ListGroup>
          {editorialDecks.map(deck => (
            <Fragment key={deck.id}>{renderDeck(deck)}</Fragment>
          ))}
        </ListGroup>
      </>
    );
  }

  const listHeader = (
    <View className="gap-3">
      <Pressable
        role="button"
        onPress={() => navigation.navigate('DeckGenerator')}
        className="active:opacity-80"
      >
        <HeroCard className="flex-row items-center gap-4 p-5">
          <View className="flex-1 gap-0.5">
            <AppText variant="heading" color="heroText">
              {t('generator.title')}
            </AppText>
            <AppText variant="caption" color="heroMuted">
              {t('list.generatorHint')}
            </AppText>
          </View>
          <View className="rounded-full bg-heroHighlight p-3">
            <Icon icon={Sparkles} size={22} color="heroStart" />
          </View>
        </HeroCard>
      </Pressable>
      {listedDecks.length > 0 && <SectionLabel className="pb-3">{t('list.yours')}</SectionLabel>}
    </View>
  );
  const listFooter = (
    <View className="gap-3 pt-3">
      {renderEditorialDecks()}
      <Footnote>{t('list.notice')}</Footnote>
    </View>
  );

  // Only the generated decks are virtualized, because only their count grows with use.
  return (
    <FixedScreen header={<TabHeader title={t('common:tabs.learn')} />}>
      <FlashList
        data={listedDecks}
        keyExtractor={deck => deck.id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: SCREEN_PADDING, paddingBottom }}
        ListHeaderComponent={listHeader}
        ListFooterComponent={listFooter}
        renderItem={({ item, index }) => (
          <ListGroupItem index={index} itemCount={listedDecks.length}>
            {renderDeck(item)}
          </ListGroupItem>
        )}
      />
      <DeckMenu target={menuTarget} onClose={() => setMenuTarget(undefined)} />
    </FixedScreen>
  );
}
