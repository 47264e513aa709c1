import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { useLanguage } from '../../contexts/LanguageContext';
import { formatDuration } from '../../domain/recorder/duration';
import { listCompletedModes, type Recording } from '../../domain/recorder/recording';
import { usePlayback } from '../../hooks/recorder/usePlayback';
import { useProcessing } from '../../hooks/recorder/useProcessing';
import { useIsOnline } from '../../hooks/useIsOnline';
import { formatPastDate } from '../../i18n/dates';
import { RecordingBadge } from './RecordingBadge';

interface RecordingRowProps {
  recording: Recording;
  now: number;
  onPress: () => void;
  onLongPress: () => void;
}

export function RecordingRow({ recording, now, onPress, onLongPress }: RecordingRowProps) {
  const { t } = useTranslation('recorder');
  const language = useLanguage();
  const isOnline = useIsOnline();
  const playback = usePlayback(recording);
  const { state } = useProcessing(recording);
  const [firstMode] = listCompletedModes(recording);
  const isWaitingForNetwork = state === 'waiting' && !isOnline;
  const time = formatDuration(
    playback.isPlaying ? playback.positionMs : recording.durationSec * 1000,
  );
  const detail = isWaitingForNetwork
    ? t('processing.whenOnline')
    : formatPastDate(recording.createdAt, now, language);

  return (
    <View className="flex-row items-center ps-3.5">
      <Pressable
        role="button"
        aria-label={t(playback.isPlaying ? 'player.pauseNamed' : 'player.playNamed', {
          title: recording.title,
        })}
        disabled={playback.isDisabled}
        onPress={playback.toggle}
        className="z-10 h-touch w-touch items-center justify-center active:opacity-60"
      >
        <IconTile
          icon={playback.isPlaying ? Pause : Play}
          tone={playback.isDisabled ? 'neutral' : 'primary'}
        />
      </Pressable>
      <View className="-ms-1.5 flex-1">
        <ListRow
          title={recording.title}
          titleLineCount={2}
          subtitle={`${time} · ${detail}`}
          value={
            isWaitingForNetwork ? (
              <Icon icon={WifiOff} size={18} color="textMuted" />
            ) : (
              <RecordingBadge
                state={state}
                label={state === 'done' && firstMode ? t(`modes.${firstMode}.result`) : undefined}
              />
            )
          }
          hasChevron={false}
          onPress={onPress}
          onLongPress={onLongPress}
        />
      </View>
    </View>
  );
}
