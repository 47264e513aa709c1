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

/** Returns the week at the stored Place, or null without one. It rolls over while mounted. */
export function useCalendar(): Calendar | null {
  const place = usePlace();
  const { settings } = useCalendarSettings();
  const language = useLanguage();
  const is24HourClock = useServices().deviceSettings.uses24HourClock();
  const now = useNow();
  const today = place && getDateInTimezone(now, place.timezone);

  const week = useMemo(() => {
    if (place === null || today === null) {
      return null;
    }
    const schedule = computeSchedule(place, settings, today, WEEK_DAY_COUNT);
    const formatter = createTimeFormatter(language, place.timezone, is24HourClock);
    return { place, settings, today, schedule, formatter };
  }, [place, settings, today, language, is24HourClock]);

  return week && { ...week, now };
}
