import { useMemo } from 'react';

import { useLanguage } from '../../contexts/LanguageContext';
import type { EventId } from '../../domain/calendar/events';
import { listUpcomingFestivals } from '../../domain/calendar/overview';
import { formatParashah, formatShortEventName } from '../../i18n/calendarNames';
import { useCalendar } from './useCalendar';

/** The laws of a festival are customarily studied from thirty days before it. */
const FESTIVAL_LOOKAHEAD_DAY_COUNT = 30;

export interface SeasonalTopics {
  /** The reading of the coming Shabbat, such as "Mishpatim"; null when it is a festival's. */
  parashah: string | null;
  /** Major festivals in the next 30 days, nearest first. */
  festivals: { id: EventId; name: string; date: string }[];
}

/** Names are in the app's language. */
export function useSeasonalTopics(): SeasonalTopics {
  const language = useLanguage();
  const { schedule, settings, today } = useCalendar();

  return useMemo(() => {
    const shabbat = schedule.days.find(day => day.date >= today && day.parashah.length > 0);
    const festivals = listUpcomingFestivals(
      today,
      FESTIVAL_LOOKAHEAD_DAY_COUNT,
      settings.hasSecondFestivalDay,
    );
    return {
      parashah: shabbat ? formatParashah(shabbat.parashah, language) : null,
      festivals: festivals.map(({ date, event }) => ({
        id: event.id,
        name: formatShortEventName(event, language),
        date,
      })),
    };
  }, [schedule, settings, today, language]);
}
