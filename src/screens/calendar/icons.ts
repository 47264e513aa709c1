import type { LucideIcon } from 'lucide-react-native';
import Flame from 'lucide-react-native/icons/flame';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';

import type { ReminderKind } from '../../domain/notifications/preferences';
import type { Tone } from '../../theme/tones';

/** The icon of each prayer and observance, in the calendar and in the reminders. */
export const KIND_ICONS: Record<ReminderKind, { icon: LucideIcon; tone: Tone }> = {
  shacharit: { icon: Sunrise, tone: 'accent' },
  mincha: { icon: Sun, tone: 'accent' },
  maariv: { icon: MoonStar, tone: 'primary' },
  candles: { icon: Flame, tone: 'accent' },
  havdalah: { icon: Sparkles, tone: 'primary' },
};
