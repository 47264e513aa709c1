import Mic from 'lucide-react-native/icons/mic';
import Pause from 'lucide-react-native/icons/pause';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { formatDuration } from '../../domain/recorder/duration';
import { useCaptureProgress, useCaptureState } from '../../hooks/recorder/useCapture';
import { LevelMeter } from './LevelMeter';

/** The status, the elapsed time and the input level of the capture, on a hero card. */
export function CaptureDisplay({ caption }: { caption: string }) {
  const { t } = useTranslation('recorder');
  const { status } = useCaptureState();
  const { elapsedMs, levels } = useCaptureProgress();

  return (
    <View className="items-center self-stretch">
      <View className="flex-row items-center gap-1.5 rounded-full bg-heroOverlay px-3 py-1">
        {status === 'recording' ? (
          <View className="h-2 w-2 rounded-full bg-heroText" />
        ) : (
          <Icon icon={status === 'paused' ? Pause : Mic} size={12} color="heroText" />
        )}
        <AppText variant="label" color="heroText" aria-live="polite" className="shrink">
          {t(`capture.${status}`)}
        </AppText>
      </View>
      <AppText role="timer" variant="display" color="heroText" align="center" language="en">
        {formatDuration(elapsedMs)}
      </AppText>
      <AppText variant="caption" color="heroMuted" align="center" className="mb-3">
        {caption}
      </AppText>
      <LevelMeter levels={levels} isActive={status === 'recording'} />
    </View>
  );
}
