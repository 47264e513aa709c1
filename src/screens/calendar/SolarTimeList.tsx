import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import type { CalendarDay } from '../../domain/calendar/calendarDay';
import type { TimeFormatter } from '../../i18n/timeFormatter';

const TIME_NAMES = ['dawn', 'midday', 'nightfall', 'midnight'] as const;

export function SolarTimeList({ day, formatter }: { day: CalendarDay; formatter: TimeFormatter }) {
  const { t } = useTranslation('calendar');
  const { times } = day;

  return (
    <ListGroup>
      {TIME_NAMES.filter(name => times[name] !== null).map(name => {
        const isAtMidnight =
          (name === 'dawn' && times.isDawnAtMidnight) ||
          (name === 'nightfall' && times.isNightfallAtMidnight);
        return (
          <ListRow
            key={name}
            title={t(`times.${name}`)}
            subtitle={isAtMidnight ? t('times.atMidnight') : undefined}
            value={<AppText variant="bodyStrong">{formatter.formatTime(times[name])}</AppText>}
          />
        );
      })}
    </ListGroup>
  );
}
