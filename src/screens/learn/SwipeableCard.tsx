import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useImperativeHandle, type PropsWithChildren, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Badge } from '../../components/Badge';
import type { Verdict } from '../../domain/learning/progress';

const ACTIVATION_DISTANCE = 10;
const SWIPE_DISTANCE = 100;
/** A flick counts as the distance that the card would cover in this time. */
const PROJECTION_SECONDS = 0.1;
const EXIT_DURATION_MS = 200;
const DEGREES_PER_POINT = 0.05;

export interface SwipeableCardHandle {
  /** Animates the card out as a swipe does. */
  dismissCard(verdict: Verdict): void;
}

interface SwipeableCardProps {
  ref: Ref<SwipeableCardHandle>;
  /** Called once, when the card has left the screen. */
  onSwipe: (verdict: Verdict) => void;
}

/** Right is Know and left is Review, in every layout direction. The drag runs on the UI thread. */
export function SwipeableCard({ ref, onSwipe, children }: PropsWithChildren<SwipeableCardProps>) {
  const { t } = useTranslation('learn');
  const exitDistance = useWindowDimensions().width * 1.3;
  const offset = useSharedValue(0);
  const isLeaving = useSharedValue(false);

  const dismissCard = (verdict: Verdict) => {
    'worklet';
    if (isLeaving.get()) {
      return;
    }
    isLeaving.set(true);
    const target = verdict === 'known' ? exitDistance : -exitDistance;
    offset.set(
      withTiming(target, { duration: EXIT_DURATION_MS }, isFinished => {
        if (isFinished) {
          scheduleOnRN(onSwipe, verdict);
        }
      }),
    );
  };
  useImperativeHandle(ref, () => ({ dismissCard }));

  const panGesture = usePanGesture({
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onUpdate: event => {
      if (!isLeaving.get()) {
        offset.set(event.translationX);
      }
    },
    onDeactivate: event => {
      const projectedOffset = event.translationX + event.velocityX * PROJECTION_SECONDS;
      if (!event.canceled && Math.abs(projectedOffset) >= SWIPE_DISTANCE) {
        dismissCard(projectedOffset > 0 ? 'known' : 'review');
      } else if (!isLeaving.get()) {
        offset.set(withSpring(0));
      }
    },
  });

  const cardStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }, { rotate: `${offset.get() * DEGREES_PER_POINT}deg` }],
  }));
  const knowStyle = useAnimatedStyle(() => ({
    opacity: clamp(offset.get() / SWIPE_DISTANCE, 0, 1),
  }));
  const reviewStyle = useAnimatedStyle(() => ({
    opacity: clamp(-offset.get() / SWIPE_DISTANCE, 0, 1),
  }));

  return (
    <GestureDetector gesture={panGesture}>
      <Animated.View style={[{ flex: 1 }, cardStyle]}>
        {children}
        <View
          aria-hidden
          className="pointer-events-none absolute inset-x-5 top-5 flex-row justify-between"
          style={{ direction: 'ltr' }}
        >
          <Animated.View style={knowStyle}>
            <Badge tone="success" icon={Check} label={t('study.know')} />
          </Animated.View>
          <Animated.View style={reviewStyle}>
            <Badge tone="accent" icon={RotateCcw} label={t('study.review')} />
          </Animated.View>
        </View>
      </Animated.View>
    </GestureDetector>
  );
}
