import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { HeroCard } from '../../components/HeroCard';
import { IconButton } from '../../components/IconButton';
import { useLanguage } from '../../contexts/LanguageContext';
import type { Recording } from '../../domain/recorder/recording';
import { usePlayback } from '../../hooks/recorder/usePlayback';
import { SeekBar } from './SeekBar';
import { SkipButton } from './SkipButton';

/** Media controls run left to right in every language. */
export function PlayerCard({ recording }: { recording: Recording }) {
  const { t } = useTranslation('recorder');
  const language = useLanguage();
  const { isPlaying, isDisabled, positionMs, speed, toggle, seek, cycleSpeed } =
    usePlayback(recording);
  const speedText = `${speed.toLocaleString(language)}×`;
  const skip = (offsetMs: number) => seek(positionMs + offsetMs);

  return (
    <HeroCard className="px-5 pb-5 pt-2">
      <View className="gap-1" style={{ direction: 'ltr' }}>
        <SeekBar positionMs={positionMs} durationMs={recording.durationSec * 1000} onSeek={seek} />
        <View className="-mx-3 flex-row items-center justify-between">
          <Pressable
            role="button"
            aria-label={t('player.speed', { speed: speedText })}
            onPress={cycleSpeed}
            className="h-touch w-touch justify-center active:opacity-70"
          >
            <AppText
              variant="bodyStrong"
              maxFontSizeMultiplier={1}
              color="heroText"
              align="center"
              language="en"
            >
              {speedText}
            </AppText>
          </Pressable>
          <SkipButton direction="back" onSkip={skip} />
          <IconButton
            icon={isPlaying ? Pause : Play}
            label={t(isPlaying ? 'player.pause' : 'player.play')}
            variant="highlight"
            isLarge
            isDisabled={isDisabled}
            onPress={toggle}
          />
          <SkipButton direction="forward" onSkip={skip} />
          <View className="w-touch" />
        </View>
      </View>
      {isDisabled && (
        <AppText variant="caption" color="heroMuted" align="center" className="mt-3">
          {t('player.unavailable')}
        </AppText>
      )}
    </HeroCard>
  );
}
