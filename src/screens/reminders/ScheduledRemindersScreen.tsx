import BellOff from 'lucide-react-native/icons/bell-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { Footnote } from '../../components/Footnote';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionLabel } from '../../components/SectionLabel';
import type { NotificationRequest } from '../../domain/notifications/notificationRequest';
import { isReminderKind } from '../../domain/notifications/preferences';
import { useCalendar } from '../../hooks/calendar/useCalendar';
import { useScheduledReminders } from '../../hooks/reminders/useScheduledReminders';
import { joinPhrases } from '../../i18n/observanceText';
import type { TimeFormatter } from '../../i18n/timeFormatter';
import type { RootScreenProps } from '../../navigation/routes';
import { KIND_ICONS } from '../calendar/icons';

export function ScheduledRemindersScreen({ navigation }: RootScreenProps<'ScheduledReminders'>) {
  const { t } = useTranslation('reminders');
  const { formatter } = useCalendar();
  const { upcoming = [] } = useScheduledReminders();

  return (
    <Screen header={<ScreenHeader title={t('scheduled.title')} />}>
      {upcoming.length > 0 ? (
        <>
          <Footnote>{t('scheduled.footnote')}</Footnote>
          <RequestsByDate requests={upcoming} formatter={formatter} />
        </>
      ) : (
        <EmptyState
          icon={BellOff}
          title={t('scheduled.emptyTitle')}
          message={t('scheduled.emptyMessage')}
          action={{ label: t('scheduled.emptyAction'), onPress: navigation.goBack }}
        />
      )}
    </Screen>
  );
}

interface RequestsByDateProps {
  requests: NotificationRequest[];
  formatter: TimeFormatter;
}

function RequestsByDate({ requests, formatter }: RequestsByDateProps) {
  const { t } = useTranslation('reminders');
  const requestsByDate = new Map<string, NotificationRequest[]>();
  for (const request of requests) {
    const date = formatter.getDate(request.fireAt);
    requestsByDate.set(date, [...(requestsByDate.get(date) ?? []), request]);
  }

  return [...requestsByDate].map(([date, dayRequests]) => (
    <Fragment key={date}>
      <SectionLabel>{formatter.formatDate(date, 'long')}</SectionLabel>
      <ListGroup>
        {dayRequests.map(({ id, kind, title, fireAt, isSilent }) => (
          <ListRow
            key={id}
            {...(isReminderKind(kind) ? KIND_ICONS[kind] : { icon: RefreshCw, tone: 'neutral' })}
            title={title}
            subtitle={joinPhrases([
              t('scheduled.fireTime', { time: formatter.formatTime(fireAt) }),
              isSilent && t('scheduled.silent'),
            ])}
          />
        ))}
      </ListGroup>
    </Fragment>
  ));
}
