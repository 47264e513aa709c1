import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/ListGroup';
import type { CalendarDay } from '../../domain/calendar/calendarDay';
import { SecondDayRow } from './SecondDayRow';

/** Offers the second-festival-day setting on the day that it decides. */
export function SecondDayCard({ day, isIsrael }: { day: CalendarDay; isIsrael: boolean }) {
  const { t } = useTranslation('calendar');
  if (!day.isSecondFestivalDay) {
    return null;
  }
  const notKeptMessage = t(isIsrael ? 'secondDay.notKeptInIsrael' : 'secondDay.notKept');
  return (
    <ListGroup>
      <SecondDayRow subtitle={day.isYomTov ? t('secondDay.kept') : notKeptMessage} />
    </ListGroup>
  );
}
