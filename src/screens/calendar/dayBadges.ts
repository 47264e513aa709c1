import type { LucideIcon } from 'lucide-react-native';

import type { CalendarDay } from '../../domain/calendar/calendarDay';
import type { EventType } from '../../domain/calendar/events';
import { formatEventName, formatShortEventName } from '../../i18n/calendarNames';
import { getI18n } from '../../i18n/i18n';
import { formatObservanceName } from '../../i18n/observanceText';
import type { TimeFormatter } from '../../i18n/timeFormatter';
import type { Tone } from '../../theme/tones';
import { KIND_ICONS } from './icons';
import { formatTimeOnDay } from './timeText';

export interface DayBadge {
  label: string;
  tone: Tone;
  icon?: LucideIcon;
  /** Replaces `label` for a screen reader, where the icon carries part of the meaning. */
  accessibleName?: string;
}

export const EVENT_TONES: Record<EventType, Tone> = {
  shabbat: 'primary',
  holiday: 'primary',
  rosh_chodesh: 'success',
  fast: 'danger',
};

function createObservanceBadge(day: CalendarDay, formatter: TimeFormatter): DayBadge | null {
  const observance = day.candleLighting ?? day.havdalah;
  if (observance === null) {
    return null;
  }
  const name = formatObservanceName(day, formatter.language);
  const time = formatTimeOnDay(day, observance.at, formatter);
  const text =
    observance.at !== null && day.candleLighting?.rule === 'afterNightfall'
      ? getI18n(formatter.language).t('calendar:candles.after', { time })
      : time;
  return {
    label: day.havdalah?.isPostponedByFast ? `${name} ${text}` : text,
    accessibleName: `${name} ${text}`,
    tone: 'accent',
    icon: KIND_ICONS[day.candleLighting ? 'candles' : 'havdalah'].icon,
  };
}

/** The times of a public fast that begins or ends on `day`, or null when it has none. */
function formatFastTimes(day: CalendarDay, formatter: TimeFormatter): string | null {
  const t = getI18n(formatter.language).getFixedT(null, 'calendar');
  const { fast, fastTonight } = day;
  if (fastTonight?.start) {
    return t('fast.startsAt', { time: formatTimeOnDay(day, fastTonight.start, formatter) });
  }
  // The end of Yom Kippur is already given as its havdalah.
  if (!fast?.start || !fast.end || fast.isForFirstbornOnly || day.havdalah) {
    return null;
  }
  const end = formatTimeOnDay(day, fast.end, formatter);
  return fast.startsOnPreviousEvening
    ? t('fast.endsAt', { time: end })
    : t('fast.span', { start: formatTimeOnDay(day, fast.start, formatter), end });
}

/** The events of `day`, then the times of its fast and of its candle lighting or havdalah. */
export function listDayBadges(day: CalendarDay, formatter: TimeFormatter): DayBadge[] {
  const fastTimes = formatFastTimes(day, formatter);
  const badges: (DayBadge | null)[] = [
    ...day.events.map(event => ({
      label: (event.month ? formatShortEventName : formatEventName)(event, formatter.language),
      tone: EVENT_TONES[event.type],
    })),
    fastTimes === null ? null : { label: fastTimes, tone: EVENT_TONES.fast },
    createObservanceBadge(day, formatter),
  ];
  return badges.filter(badge => badge !== null);
}
