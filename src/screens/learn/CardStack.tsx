import clsx from 'clsx';
import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ScreenFooter } from '../../components/ScreenFooter';
import { useDirection } from '../../contexts/LanguageContext';
import type { Language } from '../../domain/language';
import type { StudyCard } from '../../domain/learning/deck';
import type { Verdict } from '../../domain/learning/progress';
import { FlippableCard } from './FlippableCard';
import { SwipeableCard, type SwipeableCardHandle } from './SwipeableCard';

interface CardStackProps {
  card: StudyCard;
  language: Language;
  /** The number of cards shown before this one. A returning card has a new index. */
  swipeIndex: number;
  /** Includes the card on top. */
  remainingCount: number;
  onSwipe: (verdict: Verdict) => void;
}

export function CardStack({ card, language, swipeIndex, remainingCount, onSwipe }: CardStackProps) {
  const { t } = useTranslation('learn');
  const isRightToLeft = useDirection() === 'rtl';
  const topCard = useRef<SwipeableCardHandle>(null);

  return (
    <>
      <View className="flex-1 overflow-hidden px-5 pb-8 pt-4">
        {remainingCount > 2 && (
          <View className="absolute inset-x-12 bottom-2 top-12 rounded-sheet border border-border bg-surfaceMuted" />
        )}
        {remainingCount > 1 && (
          <View className="absolute inset-x-8 bottom-5 top-8 rounded-sheet border border-border bg-surface" />
        )}
        <SwipeableCard key={swipeIndex} ref={topCard} onSwipe={onSwipe}>
          <FlippableCard card={card} language={language} />
        </SwipeableCard>
      </View>
      <ScreenFooter>
        <AppText variant="caption" color="textMuted" align="center">
          {t(swipeIndex === 0 ? 'study.firstHint' : 'study.hint')}
        </AppText>
        {/* Each button is on the side of its swipe, in a right-to-left layout too. */}
        <View className={clsx('gap-3', isRightToLeft ? 'flex-row-reverse' : 'flex-row')}>
          <Button
            label={t('study.review')}
            icon={RotateCcw}
            variant="accent"
            className="flex-1"
            onPress={() => topCard.current?.dismissCard('review')}
          />
          <Button
            label={t('study.know')}
            icon={Check}
            variant="success"
            className="flex-1"
            onPress={() => topCard.current?.dismissCard('known')}
          />
        </View>
      </ScreenFooter>
    </>
  );
}
