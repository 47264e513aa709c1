import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Candle } from '../../components/Candle';
import { Card } from '../../components/Card';
import { Footnote } from '../../components/Footnote';
import { HeroCard } from '../../components/HeroCard';
import { ProgressBar } from '../../components/ProgressBar';
import { SectionLabel } from '../../components/SectionLabel';
import type { Deck } from '../../domain/learning/deck';
import { countProgress, type CardProgressById } from '../../domain/learning/progress';
import { getFirstSwipes, type StudySession } from '../../domain/learning/studySession';
import type { ColorName } from '../../theme/colors';
import { CardList } from './CardList';

interface SessionSummaryProps {
  deck: Deck;
  session: StudySession;
  progress: CardProgressById;
}

export function SessionSummary({ deck, session, progress }: SessionSummaryProps) {
  const { t } = useTranslation('learn');
  const swipes = getFirstSwipes(session);
  const reviewCards = swipes.filter(swipe => swipe.verdict === 'review').map(swipe => swipe.card);
  const { known } = countProgress(deck.cards, progress);
  const deckProgress = t('progress.known', { known, total: deck.cards.length });

  return (
    <>
      <HeroCard className="flex-row items-end gap-3 px-5">
        <View className="flex-1 gap-2 py-5">
          <AppText role="heading" variant="heading" color="heroText">
            {t('summary.title')}
          </AppText>
          <View className="flex-row flex-wrap gap-x-8">
            <Total
              value={swipes.length - reviewCards.length}
              label={t('summary.known')}
              color="heroHighlight"
            />
            <Total value={reviewCards.length} label={t('summary.review')} color="heroText" />
          </View>
        </View>
        <Candle height={120} />
      </HeroCard>
      <Card className="gap-2 p-4">
        <AppText variant="bodyStrong">{deckProgress}</AppText>
        <ProgressBar fraction={known / deck.cards.length} label={deckProgress} />
      </Card>
      {reviewCards.length > 0 && (
        <>
          <SectionLabel>{t('summary.nextTime')}</SectionLabel>
          <CardList cards={reviewCards} language={deck.language} />
        </>
      )}
      {deck.isModelWritten && <Footnote>{t('modelNotice')}</Footnote>}
    </>
  );
}

function Total({ value, label, color }: { value: number; label: string; color: ColorName }) {
  return (
    <View accessible aria-label={`${label}: ${value}`}>
      <AppText variant="display" color={color}>
        {value}
      </AppText>
      <AppText variant="caption" color="heroMuted">
        {label}
      </AppText>
    </View>
  );
}
