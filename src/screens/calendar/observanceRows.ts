import type { LucideIcon } from 'lucide-react-native';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Utensils from 'lucide-react-native/icons/utensils';
import UtensilsCrossed from 'lucide-react-native/icons/utensils-crossed';
import Wheat from 'lucide-react-native/icons/wheat';
import WheatOff from 'lucide-react-native/icons/wheat-off';

import type { CalendarDay } from '../../domain/calendar/calendarDay';
import { Weekday } from '../../domain/calendar/civilDate';
import type { Instant } from '../../domain/calendar/instant';
import type { Calendar } from '../../hooks/calendar/useCalendar';
import { getI18n } from '../../i18n/i18n';
import {
  formatObservanceName,
  joinPhrases,
  listObservanceCautions,
} from '../../i18n/observanceText';
import { KIND_ICONS } from './icons';

export interface ObservanceRow {
  icon: LucideIcon;
  title: string;
  subtitle: string;
  /** Absent for an observance without a clock time; null where its time does not occur. */
  at?: Instant | null;
}

/** Returns what is particular to `day`, in the order in which it is done. */
export function listObservanceRows(day: CalendarDay, calendar: Calendar): ObservanceRow[] {
  const { language } = calendar.formatter;
  const t = getI18n(language).getFixedT(null, 'calendar');
  const { candleLighting, havdalah, fast, fastTonight, times } = day;
  const { omerCountTonight, chanukahCandleCountTonight: candleCount } = day;
  const nightfallText = t(
    times.isNightfallAtMidnight ? 'times.atMidnight' : 'havdalah.atNightfall',
  );
  const dawnText = t(times.isDawnAtMidnight ? 'times.atMidnight' : 'fast.atDawn');
  // Of the two fasts that start in the evening, only Yom Kippur has a candle lighting.
  const hasLighting = fast ? day.isYomTov : candleLighting !== null;
  const eveningText = t(hasLighting ? 'fast.atCandleLighting' : 'fast.atSunset');
  const firstbornText = fast?.isForFirstbornOnly && t('fast.firstbornOnly');
  const isFriday = day.weekday === Weekday.Friday;
  const minutes = calendar.settings.lightingOffsetMinutes;

  const createChanukahRow = (subtitle: string): ObservanceRow | false =>
    candleCount !== null && {
      icon: KIND_ICONS.candles.icon,
      title: t('chanukah.tonight', { count: candleCount }),
      subtitle,
    };

  const rows: (ObservanceRow | false | null)[] = [
    fast && {
      icon: UtensilsCrossed,
      title: t('fast.starts'),
      subtitle: joinPhrases([fast.startsOnPreviousEvening ? eveningText : dawnText, firstbornText]),
      at: fast.start,
    },
    ...day.chametzDeadlines.map(({ action, hour, at }) => ({
      icon: WheatOff,
      title: t(`chametz.${action}`),
      subtitle: t('chametz.hour', { hour }),
      at,
    })),
    day.needsEruvTavshilin && {
      icon: CookingPot,
      title: t('eruv.title'),
      subtitle: t('eruv.message'),
    },
    isFriday && createChanukahRow(t('chanukah.beforeShabbat')),
    candleLighting && {
      icon: KIND_ICONS.candles.icon,
      title: formatObservanceName(day, language),
      subtitle: joinPhrases([
        t(`candles.${candleLighting.rule}`, { minutes }),
        ...listObservanceCautions(day, language),
      ]),
      at: candleLighting.at,
    },
    fastTonight && {
      icon: UtensilsCrossed,
      title: t('fast.starts'),
      subtitle: eveningText,
      at: fastTonight.start,
    },
    fast && {
      icon: Utensils,
      title: t('fast.ends'),
      subtitle: joinPhrases([
        nightfallText,
        firstbornText,
        fast.isFollowedByHavdalah && t('havdalah.postponed'),
      ]),
      at: fast.end,
    },
    havdalah && {
      icon: KIND_ICONS.havdalah.icon,
      title: formatObservanceName(day, language),
      subtitle: joinPhrases([nightfallText, havdalah.isPostponedByFast && t('havdalah.postponed')]),
      at: havdalah.at,
    },
    !isFriday && createChanukahRow(t(havdalah ? 'chanukah.afterShabbat' : 'chanukah.weekday')),
    omerCountTonight !== null && {
      icon: Wheat,
      title: t('omer.tonight', { day: omerCountTonight }),
      // After civil midnight, "tonight" could be read as the night in progress.
      subtitle: joinPhrases([
        t('omer.message'),
        day.omerDay !== null && t('omer.untilNightfall', { day: day.omerDay }),
      ]),
    },
  ];
  return rows.filter(row => row !== null && row !== false);
}
