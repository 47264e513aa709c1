import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View, type ScaledSize } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/IconTile';
import { useSeasonalTopics } from '../../hooks/calendar/useSeasonalTopics';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { Tone } from '../../theme/tones';

/** The screen widths, at a font scale of 1, at which three tiles hold their longest word. */
const MIN_REGULAR_WIDTH = 360;
const MIN_COMPACT_WIDTH = 320;

const LAYOUTS = {
  regular: { className: 'flex-1 gap-2 p-3', textVariant: 'captionStrong' },
  compact: { className: 'flex-1 gap-2 px-2 py-3', textVariant: 'label' },
  stacked: { className: 'w-full flex-row items-center gap-3 p-3', textVariant: 'captionStrong' },
} as const;

function getLayout({ width, fontScale }: ScaledSize) {
  const scaledWidth = width / fontScale;
  if (scaledWidth < MIN_COMPACT_WIDTH) {
    return LAYOUTS.stacked;
  }
  return scaledWidth < MIN_REGULAR_WIDTH ? LAYOUTS.compact : LAYOUTS.regular;
}

export function ShortcutTiles({ onAsk }: { onAsk: (question: string) => void }) {
  const { t } = useTranslation('ask');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { parashah } = useSeasonalTopics();
  const parashahQuestion = parashah
    ? t('shortcuts.parashahQuestion', { parashah })
    : t('shortcuts.festivalReadingQuestion');

  return (
    <View className="flex-row flex-wrap gap-2">
      <ShortcutTile
        icon={BookOpen}
        tone="primary"
        label={t('shortcuts.parashah')}
        isDisabled={!isOnline}
        onPress={() => onAsk(parashahQuestion)}
      />
      <ShortcutTile
        icon={ChefHat}
        tone="accent"
        label={t('shortcuts.recipe')}
        onPress={() => navigation.navigate('RecipeBuilder')}
      />
      <ShortcutTile
        icon={AudioLines}
        tone="success"
        label={t('shortcuts.recorder')}
        onPress={() => navigation.navigate('Recorder')}
      />
    </View>
  );
}

interface ShortcutTileProps {
  icon: LucideIcon;
  tone: Tone;
  label: string;
  isDisabled?: boolean;
  onPress: () => void;
}

function ShortcutTile({ icon, tone, label, isDisabled, onPress }: ShortcutTileProps) {
  const layout = getLayout(useWindowDimensions());
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={onPress}
      className={clsx(
        'rounded-card border border-border bg-surface active:opacity-70',
        layout.className,
        isDisabled && 'opacity-40',
      )}
    >
      <IconTile icon={icon} tone={tone} />
      <AppText variant={layout.textVariant} className="shrink">
        {label}
      </AppText>
    </Pressable>
  );
}
