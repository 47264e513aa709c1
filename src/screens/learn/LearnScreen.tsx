import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ErrorState } from '../../components/ErrorState';
import { Footnote } from '../../components/Footnote';
import { HeroCard } from '../../components/HeroCard';
import { Icon } from '../../components/Icon';
import { ListGroup } from '../../components/ListGroup';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { SkeletonList } from '../../components/SkeletonList';
import { TabHeader } from '../../components/TabHeader';
import type { Deck } from '../../domain/learning/deck';
import { useEditorialDecks } from '../../hooks/learning/useEditorialDecks';
import { useStoredRecords } from '../../hooks/storage/useStoredCollection';
import { useDescribeError } from '../../hooks/useDescribeError';
import type { LearnStackParamList } from '../../navigation/LearnStack';
import type { TabScreenProps } from '../../navigation/routes';
import { storedDeckProgress, storedGeneratedDecks } from '../../services/learning/storedDecks';
import { DeckMenu, type MenuTarget } from './DeckMenu';
import { DeckRow } from './DeckRow';

export function LearnScreen({ navigation }: TabScreenProps<LearnStackParamList, 'Learn'>) {
  const { t } = useTranslation(['learn', 'common']);
  const describeError = useDescribeError();
  const editorialDecks = useEditorialDecks();
  const generatedDecks = useStoredRecords(storedGeneratedDecks);
  const progressRecords = useStoredRecords(storedDeckProgress);
  const [menuTarget, setMenuTarget] = useState<MenuTarget>();

  function renderDecks(label: string, decks: readonly Deck[]) {
    return (
      <>
        <SectionLabel>{label}</SectionLabel>
        <ListGroup>
          {decks.map(deck => {
            const progress = progressRecords.records.find(({ deckId }) => deckId === deck.id);
            return (
              <DeckRow
                key={deck.id}
                deck={deck}
                progress={progress?.cards ?? {}}
                onPress={() => navigation.navigate('Study', { deck, progress })}
                onOpenMenu={isStarted => setMenuTarget({ deck, isStarted })}
              />
            );
          })}
        </ListGroup>
      </>
    );
  }

  function retryLoading() {
    generatedDecks.retry();
    progressRecords.retry();
  }

  function renderContent() {
    const error = generatedDecks.error ?? progressRecords.error;
    if (error) {
      return <ErrorState message={describeError(error)} onRetry={retryLoading} />;
    }
    if (generatedDecks.isLoading || progressRecords.isLoading) {
      return <SkeletonList rowCount={6} />;
    }
    return (
      <>
        {generatedDecks.records.length > 0 && renderDecks(t('list.yours'), generatedDecks.records)}
        {renderDecks(t('list.decks'), editorialDecks)}
      </>
    );
  }

  return (
    <Screen hasTabBar header={<TabHeader title={t('common:tabs.learn')} />}>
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
      {renderContent()}
      <Footnote>{t('list.notice')}</Footnote>
      <DeckMenu target={menuTarget} onClose={() => setMenuTarget(undefined)} />
    </Screen>
  );
}
