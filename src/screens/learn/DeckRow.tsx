import type { LucideIcon } from 'lucide-react-native';
import Apple from 'lucide-react-native/icons/apple';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Flame from 'lucide-react-native/icons/flame';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import PenTool from 'lucide-react-native/icons/pen-tool';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Utensils from 'lucide-react-native/icons/utensils';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { ProgressBar } from '../../components/ProgressBar';
import type { Deck } from '../../domain/learning/deck';
import { countProgress, type CardProgressById } from '../../domain/learning/progress';
import { joinPhrases } from '../../i18n/observanceText';
import type { Tone } from '../../theme/tones';

const DEFAULT_TILE = { icon: ScrollText, tone: 'accent' } as const;
const TILES: Record<string, { icon: LucideIcon; tone: Tone }> = {
  candles: { icon: Flame, tone: 'accent' },
  family: { icon: HeartHandshake, tone: 'primary' },
  festival: { icon: CalendarDays, tone: 'primary' },
  food: { icon: Apple, tone: 'success' },
  generated: { icon: Sparkles, tone: 'primary' },
  kitchen: { icon: Utensils, tone: 'success' },
  letters: { icon: PenTool, tone: 'primary' },
  prayer: { icon: BookOpen, tone: 'accent' },
};

interface DeckRowProps {
  deck: Deck;
  progress: CardProgressById;
  onPress: () => void;
  onOpenMenu: (isStarted: boolean) => void;
}

export function DeckRow({ deck, progress, onPress, onOpenMenu }: DeckRowProps) {
  const { t } = useTranslation('learn');
  const counts = countProgress(deck.cards, progress);
  const total = deck.cards.length;
  const isStarted = counts.new < total;
  const subtitle = isStarted
    ? joinPhrases([
        t('progress.known', { known: counts.known, total }),
        counts.review > 0 && t('progress.review', { review: counts.review }),
      ])
    : t('progress.cards', { count: total });

  return (
    <View className="flex-row items-center pe-1">
      <Pressable
        role="button"
        onPress={onPress}
        className="flex-1 flex-row items-center gap-3 py-3 pe-3 ps-4 active:opacity-60"
      >
        <IconTile {...(TILES[deck.icon] ?? DEFAULT_TILE)} />
        <View className="flex-1">
          <AppText variant="bodyStrong">{deck.title}</AppText>
          <AppText variant="caption" color="textMuted">
            {subtitle}
          </AppText>
          {isStarted && (
            <View aria-hidden className="pt-1.5">
              <ProgressBar fraction={counts.known / total} label={subtitle} />
            </View>
          )}
        </View>
      </Pressable>
      {(isStarted || deck.source === 'generated') && (
        <IconButton
          icon={EllipsisVertical}
          label={t('menu.label', { title: deck.title })}
          variant="plain"
          onPress={() => onOpenMenu(isStarted)}
        />
      )}
    </View>
  );
}
