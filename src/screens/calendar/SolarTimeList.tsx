import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import type { CalendarDay } from '../../domain/calendar/calendarDay';
import { joinPhrases } from '../../i18n/observanceText';
import { capitalizeFirstLetter, type TimeFormatter } from '../../i18n/timeFormatter';
import { describeAdjacentDate } from './timeText';

const TIME_NAMES = ['dawn', 'midday', 'nightfall', 'midnight'] as const;

export function SolarTimeList({ day, formatter }: { day: CalendarDay; formatter: TimeFormatter }) {
  const { t } = useTranslation('calendar');
  const { times } = day;

  return (
    <ListGroup>
      {TIME_NAMES.map(name => {
        const at = times[name];
        if (at === null) {
          return null;
        }
        const isAtMidnight =
          (name === 'dawn' && times.isDawnAtMidnight) ||
          (name === 'nightfall' && times.isNightfallAtMidnight);
        const subtitle = joinPhrases([
          isAtMidnight && t('times.atMidnight'),
          describeAdjacentDate(day, at, formatter),
        ]);
        return (
          <ListRow
            key={name}
            title={t(`times.${name}`)}
            subtitle={capitalizeFirstLetter(subtitle) || undefined}
            value={<AppText variant="bodyStrong">{formatter.formatTime(at)}</AppText>}
          />
        );
      })}
    </ListGroup>
  );
}
