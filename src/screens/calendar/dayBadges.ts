import type { LucideIcon } from 'lucide-react-native';

import type { CalendarDay } from '../../domain/calendar/calendarDay';
import type { EventType } from '../../domain/calendar/events';
import type { Calendar } from '../../hooks/calendar/useCalendar';
import { formatEventName, formatParashah, formatShortEventName } from '../../i18n/calendarNames';
import { getI18n } from '../../i18n/i18n';
import { formatObservanceName, formatObservanceTime } from '../../i18n/observanceText';
import type { Tone } from '../../theme/tones';
import { KIND_ICONS } from './icons';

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

function createObservanceBadge(day: CalendarDay, { formatter }: Calendar): DayBadge | null {
  const observance = day.candleLighting ?? day.havdalah;
  if (observance === null) {
    return null;
  }
  const name = formatObservanceName(day, formatter.language);
  const time =
    observance.at === null
      ? getI18n(formatter.language).t('calendar:time.none')
      : formatObservanceTime({ day, at: observance.at }, formatter);
  return {
    label: day.havdalah?.isPostponedByFast ? `${name} ${time}` : time,
    accessibleName: `${name} ${time}`,
    tone: 'accent',
    icon: KIND_ICONS[day.candleLighting ? 'candles' : 'havdalah'].icon,
  };
}

/** The events of `day`, then what happens in its evening. */
export function listDayBadges(day: CalendarDay, calendar: Calendar): DayBadge[] {
  const { language, formatTime } = calendar.formatter;
  const t = getI18n(language).getFixedT(null, 'calendar');
  const { omerCountTonight, chanukahCandleCountTonight: candleCount, fastTonight } = day;

  const eventBadges = day.events.map(event => ({
    label: (event.month ? formatShortEventName : formatEventName)(event, language),
    tone: EVENT_TONES[event.type],
  }));
  const notes = [
    day.parashah.length > 0 &&
      t('names.parashah', { name: formatParashah(day.parashah, language) }),
    day.isSecondFestivalDay &&
      !day.isYomTov &&
      !calendar.place.isIsrael &&
      t('secondDay.badgeNotKept'),
    day.needsEruvTavshilin && t('eruv.title'),
    fastTonight?.start && t('fast.startsAt', { time: formatTime(fastTonight.start) }),
    candleCount !== null && t('chanukah.tonight', { count: candleCount }),
    omerCountTonight !== null && t('omer.tonight', { day: omerCountTonight }),
  ].filter(note => typeof note === 'string');
  const observanceBadge = createObservanceBadge(day, calendar);

  return [
    ...eventBadges,
    ...(observanceBadge ? [observanceBadge] : []),
    ...notes.map((label): DayBadge => ({ label, tone: 'neutral' })),
  ];
}
