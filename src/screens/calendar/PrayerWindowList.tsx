import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import type { CalendarDay } from '../../domain/calendar/calendarDay';
import type { PrayerName } from '../../domain/calendar/dayTimes';
import type { Calendar } from '../../hooks/calendar/useCalendar';
import { joinPhrases } from '../../i18n/observanceText';
import { KIND_ICONS } from './icons';
import { formatPrayerWindow } from './timeText';

export function PrayerWindowList({ day, calendar }: { day: CalendarDay; calendar: Calendar }) {
  const { t } = useTranslation('calendar');
  const { now, formatter } = calendar;
  const { formatTime } = formatter;
  const { latestShema, plag, isNightfallAtMidnight } = day.times;
  const details: Record<PrayerName, string | false> = {
    shacharit: latestShema !== null && t('day.shemaBy', { time: formatTime(latestShema) }),
    mincha: plag !== null && t('day.plagAt', { time: formatTime(plag) }),
    maariv: t(isNightfallAtMidnight ? 'day.fromSunset' : 'day.fromNightfall'),
  };

  return (
    <ListGroup>
      {day.prayers.map(prayer => {
        const { name, start, end } = prayer;
        const hasTime = start !== null || end !== null;
        const isCurrent = start !== null && end !== null && start <= now && now < end;
        return (
          <ListRow
            key={name}
            {...KIND_ICONS[name]}
            title={t(`prayers.${name}`)}
            subtitle={
              hasTime ? joinPhrases([isCurrent && t('day.now'), details[name]]) : t('time.askRabbi')
            }
            value={
              hasTime && (
                <AppText variant="bodyStrong" color={isCurrent ? 'primary' : 'text'}>
                  {formatPrayerWindow(prayer, formatter)}
                </AppText>
              )
            }
          />
        );
      })}
    </ListGroup>
  );
}
