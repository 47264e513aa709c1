import { useMemo } from 'react';

import { useLanguage } from '../../contexts/LanguageContext';
import { useServices } from '../../contexts/ServicesContext';
import type { CivilDate } from '../../domain/calendar/civilDate';
import { WEEK_DAY_COUNT } from '../../domain/calendar/computeCalendarDays';
import type { Instant } from '../../domain/calendar/instant';
import { computeSchedule, type Schedule } from '../../domain/calendar/restPeriods';
import type { CalendarSettings } from '../../domain/calendar/settings';
import { getDateInTimezone } from '../../domain/calendar/timezone';
import type { Place } from '../../domain/place';
import { createTimeFormatter, type TimeFormatter } from '../../i18n/timeFormatter';
import { usePlace } from '../places/usePlace';
import { useNow } from '../useNow';
import { useCalendarSettings } from './useCalendarSettings';

export interface Calendar {
  place: Place;
  settings: CalendarSettings;
  now: Instant;
  /** The date at the Place. */
  today: CivilDate;
  /** Yesterday, today and the next 6 days. */
  schedule: Schedule;
  formatter: TimeFormatter;
}

/** Returns the week at the stored Place. It rolls over while mounted. */
export function useCalendar(): Calendar {
  const place = usePlace();
  if (place === null) {
    throw new Error('useCalendar requires a stored Place, which SessionGate ensures.');
  }
  const { settings } = useCalendarSettings();
  const language = useLanguage();
  const is24HourClock = useServices().deviceSettings.uses24HourClock();
  const now = useNow();
  const today = getDateInTimezone(now, place.timezone);

  const week = useMemo(() => {
    const schedule = computeSchedule(place, settings, today, WEEK_DAY_COUNT);
    const formatter = createTimeFormatter(language, place.timezone, is24HourClock);
    return { place, settings, today, schedule, formatter };
  }, [place, settings, today, language, is24HourClock]);

  return { ...week, now };
}
