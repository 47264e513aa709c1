import { useIsFocused } from '@react-navigation/native';
import clsx from 'clsx';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StatusBar, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../components/Button';
import { HeroBackground } from '../../components/HeroBackground';
import { ScreenFooter } from '../../components/ScreenFooter';
import { StepIntro } from '../../components/StepIntro';
import { useDirection } from '../../contexts/LanguageContext';
import type { OnboardingScreenProps } from '../../navigation/OnboardingStack';
import { CandleIllustration, PrivacyIllustration, WeekIllustration } from './illustrations';

const PANELS = [
  { name: 'ask', Illustration: CandleIllustration },
  { name: 'week', Illustration: WeekIllustration },
  { name: 'privacy', Illustration: PrivacyIllustration },
] as const;
const MIN_SWIPE_DISTANCE = 30;
/** The illustration gives up its height first, so the text scrolls only as a last resort. */
const HERO_STYLE = { flexBasis: 480, flexShrink: 1000, minHeight: 180 };
/** The illustration's share of the hero's height. */
const ILLUSTRATION_SCALE = 0.72;

export function WelcomeScreen({ navigation }: OnboardingScreenProps) {
  const { t } = useTranslation(['account', 'common']);
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const direction = useDirection();
  const [heroHeight, setHeroHeight] = useState(HERO_STYLE.flexBasis);
  const [panelIndex, setPanelIndex] = useState(0);
  const { name, Illustration } = PANELS[panelIndex] ?? PANELS[0];

  function showPanel(index: number) {
    if (index === PANELS.length) {
      navigation.navigate('MovementStep');
    } else {
      setPanelIndex(Math.max(index, 0));
    }
  }

  const swipe = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-MIN_SWIPE_DISTANCE, MIN_SWIPE_DISTANCE],
    onDeactivate: ({ translationX }) => {
      const isForward = direction === 'rtl' ? translationX > 0 : translationX < 0;
      showPanel(panelIndex + (isForward ? 1 : -1));
    },
  });

  return (
    <View className="flex-1 bg-background">
      {isFocused && <StatusBar barStyle="light-content" />}
      <GestureDetector gesture={swipe}>
        <View className="flex-1">
          <View
            className="items-center justify-center overflow-hidden rounded-b-[40px] bg-heroStart"
            style={[HERO_STYLE, { paddingTop: insets.top }]}
            onLayout={event => setHeroHeight(event.nativeEvent.layout.height)}
          >
            <HeroBackground glow="center" />
            <Animated.View key={name} entering={FadeIn}>
              <Illustration height={Math.max(heroHeight - insets.top, 0) * ILLUSTRATION_SCALE} />
            </Animated.View>
          </View>
          <ScrollView>
            <View aria-live="polite" className="min-h-48 px-5 pb-2 pt-6">
              <StepIntro
                title={t(`welcome.${name}.title`)}
                message={t(`welcome.${name}.message`)}
              />
            </View>
          </ScrollView>
        </View>
      </GestureDetector>
      <ScreenFooter>
        <View
          accessible
          aria-label={t('welcome.position', { position: panelIndex + 1, total: PANELS.length })}
          className="flex-row justify-center gap-1.5 pb-2.5"
        >
          {PANELS.map(panel => (
            <View
              key={panel.name}
              className={clsx(
                'h-2 rounded-full',
                panel.name === name ? 'w-6 bg-primary' : 'w-2 bg-border',
              )}
            />
          ))}
        </View>
        <Button label={t('common:actions.continue')} onPress={() => showPanel(panelIndex + 1)} />
      </ScreenFooter>
    </View>
  );
}
