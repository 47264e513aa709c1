import { useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import type { Language } from '../../domain/language';
import type { StudyCard } from '../../domain/learning/deck';
import { CardFace } from './CardFace';

const FLIP_DURATION_MS = 280;

export function FlippableCard({ card, language }: { card: StudyCard; language: Language }) {
  const [isFlipped, setIsFlipped] = useState(false);
  const angle = useSharedValue(0);

  const frontStyle = useAnimatedStyle(() => ({
    opacity: angle.get() < 90 ? 1 : 0,
    transform: [{ perspective: 1200 }, { rotateY: `${angle.get()}deg` }],
  }));
  const backStyle = useAnimatedStyle(() => ({
    opacity: angle.get() < 90 ? 0 : 1,
    transform: [{ perspective: 1200 }, { rotateY: `${angle.get() - 180}deg` }],
  }));

  function flipCard() {
    angle.set(withTiming(isFlipped ? 0 : 180, { duration: FLIP_DURATION_MS }));
    AccessibilityInfo.announceForAccessibility(isFlipped ? card.front : card.back);
    setIsFlipped(!isFlipped);
  }

  return (
    <View className="flex-1">
      {[false, true].map(showsAnswer => (
        <Animated.View
          key={String(showsAnswer)}
          aria-hidden={showsAnswer !== isFlipped}
          style={[
            StyleSheet.absoluteFill,
            { pointerEvents: showsAnswer === isFlipped ? 'auto' : 'none' },
            showsAnswer ? backStyle : frontStyle,
          ]}
        >
          <CardFace card={card} language={language} showsAnswer={showsAnswer} onPress={flipCard} />
        </Animated.View>
      ))}
    </View>
  );
}
