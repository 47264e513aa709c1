import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type GestureResponderEvent } from 'react-native';

import { AppText } from '../../components/AppText';
import { formatDuration } from '../../domain/recorder/duration';
import { SKIP_MS } from './SkipButton';

interface SeekBarProps {
  positionMs: number;
  durationMs: number;
  /** The thumb stays where it was released until the returned promise settles. */
  onSeek: (positionMs: number) => Promise<unknown>;
}

export function SeekBar({ positionMs, durationMs, onSeek }: SeekBarProps) {
  const { t } = useTranslation('recorder');
  const track = useRef({ pageX: 0, width: 1 });
  const [draggedMs, setDraggedMs] = useState<number>();
  const shownMs = Math.min(draggedMs ?? positionMs, durationMs);
  const percentage = durationMs > 0 ? (100 * shownMs) / durationMs : 0;

  function getTouchedMs({ nativeEvent }: GestureResponderEvent): number {
    const fraction = (nativeEvent.pageX - track.current.pageX) / track.current.width;
    return Math.min(1, Math.max(0, fraction)) * durationMs;
  }

  function startDrag(event: GestureResponderEvent) {
    track.current.pageX = event.nativeEvent.pageX - event.nativeEvent.locationX;
    setDraggedMs(getTouchedMs(event));
    // On Android, this keeps the enclosing scroll view from taking over the drag.
    return true;
  }

  return (
    <View>
      <View
        accessible
        role="slider"
        aria-label={t('player.position')}
        aria-valuemin={0}
        aria-valuemax={Math.round(durationMs / 1000)}
        aria-valuenow={Math.floor(shownMs / 1000)}
        aria-valuetext={formatDuration(shownMs)}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          onSeek(positionMs + (nativeEvent.actionName === 'increment' ? SKIP_MS : -SKIP_MS))
        }
        onLayout={({ nativeEvent }) => (track.current.width = nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={startDrag}
        onResponderMove={event => setDraggedMs(getTouchedMs(event))}
        onResponderRelease={event =>
          onSeek(getTouchedMs(event)).then(() => setDraggedMs(undefined))
        }
        onResponderTerminate={() => setDraggedMs(undefined)}
        className="h-touch justify-center"
      >
        <View
          pointerEvents="none"
          className="h-1.5 flex-row items-center rounded-full bg-heroOverlay"
        >
          <View
            className="h-1.5 rounded-full bg-heroHighlight"
            style={{ width: `${percentage}%` }}
          />
          <View className="-mx-2 h-4 w-4 rounded-full bg-heroHighlight" />
        </View>
      </View>
      <View aria-hidden className="-mt-1.5 flex-row justify-between">
        <AppText variant="caption" color="heroMuted" language="en">
          {formatDuration(shownMs)}
        </AppText>
        <AppText variant="caption" color="heroMuted" language="en">
          {formatDuration(durationMs)}
        </AppText>
      </View>
    </View>
  );
}
