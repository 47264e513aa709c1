import { useNavigation } from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Skeleton } from '../../components/Skeleton';
import { isReminderKind } from '../../domain/notifications/preferences';
import { useCalendar } from '../../hooks/calendar/useCalendar';
import { useScheduledReminders } from '../../hooks/reminders/useScheduledReminders';

/** The next reminder and the last, while at least one kind is on. It opens the full list. */
export function ScheduleSummary() {
  const { t } = useTranslation('reminders');
  const navigation = useNavigation();
  const calendar = useCalendar();
  const { upcoming = [] } = useScheduledReminders();
  // A plan always has its renewal reminder, so an empty list means that the first run is under way.
  if (upcoming.length === 0) {
    return (
      <View className="overflow-hidden rounded-card">
        <Skeleton className="h-20" />
      </View>
    );
  }

  const alerts = upcoming.filter(({ kind }) => isReminderKind(kind));
  const next = alerts[0];
  const last = alerts[alerts.length - 1];
  if (!next || !last) {
    return (
      <Notice
        icon={SunMoon}
        tone="neutral"
        title={t('summary.noTimesTitle')}
        message={t('summary.noTimesMessage')}
      />
    );
  }

  const { formatTime, formatDate, formatRelativeDate, getDate } = calendar.formatter;
  const coverage = t('summary.count', {
    count: alerts.length,
    date: formatDate(getDate(last.fireAt), 'dayAndMonth'),
  });
  return (
    <View className="rounded-card bg-successMuted">
      <ListRow
        leading={<Icon icon={BellRing} color="success" />}
        title={t('summary.next', {
          day: formatRelativeDate(getDate(next.fireAt), calendar.today),
          time: formatTime(next.fireAt),
        })}
        subtitle={`${next.title}\n${coverage}`}
        onPress={() => navigation.navigate('ScheduledReminders')}
      />
    </View>
  );
}
