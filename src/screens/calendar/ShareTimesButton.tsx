import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { useServices } from '../../contexts/ServicesContext';
import { useToast } from '../../contexts/ToastContext';
import { addDays } from '../../domain/calendar/civilDate';
import { WEEK_DAY_COUNT } from '../../domain/calendar/computeCalendarDays';
import { listRestPeriodTimes, type RestPeriodTime } from '../../domain/calendar/overview';
import type { Calendar } from '../../hooks/calendar/useCalendar';
import { formatRestPeriodName } from '../../i18n/calendarNames';
import {
  formatObservanceName,
  formatObservanceTime,
  getObservanceDate,
  joinPhrases,
  listObservanceNotes,
} from '../../i18n/observanceText';
import { capitalizeFirstLetter, type TimeFormatter } from '../../i18n/timeFormatter';

function formatTimeLine(time: RestPeriodTime, formatter: TimeFormatter): string {
  const { language, formatDate } = formatter;
  const { day } = time;
  return joinPhrases([
    capitalizeFirstLetter(formatDate(getObservanceDate(time, formatter), 'long')),
    `${formatObservanceName(day, language)} ${formatObservanceTime(time, formatter)}`,
    ...listObservanceNotes(day, language),
  ]);
}

/** One paragraph for each Shabbat or festival that is in progress or starts within the week. */
function formatShareText({ place, schedule, now, today, formatter }: Calendar): string {
  return schedule.restPeriods
    .filter(period => now < period.end && period.eve.date < addDays(today, WEEK_DAY_COUNT))
    .map(period =>
      [
        joinPhrases([formatRestPeriodName(period, formatter.language), place.name]),
        ...listRestPeriodTimes(period).map(time => formatTimeLine(time, formatter)),
      ].join('\n'),
    )
    .join('\n\n');
}

export function ShareTimesButton({ calendar }: { calendar: Calendar }) {
  const { t } = useTranslation('calendar');
  const { sharing } = useServices();
  const showToast = useToast();

  const shareTimes = () =>
    sharing
      .shareText(formatShareText(calendar))
      .catch(() => showToast({ message: t('week.shareFailed'), isError: true }));

  return <IconButton icon={Share} label={t('week.share')} onPress={shareTimes} />;
}
