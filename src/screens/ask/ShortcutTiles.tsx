import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/IconTile';
import { useSeasonalTopics } from '../../hooks/calendar/useSeasonalTopics';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { Tone } from '../../theme/tones';

const MIN_TILE_WIDTH = 100;

export function ShortcutTiles({ onAsk }: { onAsk: (question: string) => void }) {
  const { t } = useTranslation('ask');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { parashah } = useSeasonalTopics();
  const parashahQuestion = parashah
    ? t('shortcuts.parashahQuestion', { parashah })
    : t('shortcuts.festivalReadingQuestion');

  return (
    <View className="flex-row flex-wrap gap-2.5">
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
  const { fontScale } = useWindowDimensions();
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={onPress}
      className={clsx(
        'grow gap-2 rounded-card border border-border bg-surface p-3 active:opacity-70',
        isDisabled && 'opacity-40',
      )}
      style={{ flexBasis: MIN_TILE_WIDTH * fontScale }}
    >
      <IconTile icon={icon} tone={tone} />
      <AppText variant="captionStrong">{label}</AppText>
    </Pressable>
  );
}
