import AlarmClockOff from 'lucide-react-native/icons/alarm-clock-off';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { useServices } from '../../contexts/ServicesContext';
import { useScheduledReminders } from '../../hooks/reminders/useScheduledReminders';
import type { PermissionStatus } from '../../services/permissions';
import { ScheduleSummary } from './ScheduleSummary';

interface ReminderStatusProps {
  hasEnabledKind: boolean;
  permissionStatus: PermissionStatus | undefined;
  onRequestPermission: () => void;
}

/** Says whether reminders will arrive, and offers the fix when they will not. */
export function ReminderStatus(props: ReminderStatusProps) {
  const { hasEnabledKind, permissionStatus, onRequestPermission } = props;
  const { t } = useTranslation(['reminders', 'common']);
  const { notifier, permissions } = useServices();
  const { canUseExactAlarms, hasFailed, synchronize } = useScheduledReminders();
  const settingsLabel = t('common:actions.openSettings');
  const canAsk = permissionStatus === 'undetermined';

  if (permissionStatus === 'denied' || (canAsk && hasEnabledKind)) {
    return (
      <Notice
        icon={BellOff}
        tone="danger"
        title={t('denied.title')}
        message={t('denied.message')}
        action={
          canAsk
            ? { label: t('denied.allow'), onPress: onRequestPermission }
            : { label: settingsLabel, onPress: permissions.openSettings }
        }
      />
    );
  }
  if (!hasEnabledKind && !hasFailed) {
    return (
      <Notice
        icon={Bell}
        tone="neutral"
        title={t('summary.allOffTitle')}
        message={t('summary.allOffMessage')}
      />
    );
  }
  return (
    <>
      {hasFailed ? (
        <Notice
          icon={TriangleAlert}
          tone="danger"
          title={t('failed.title')}
          message={t('failed.message')}
          action={{ label: t('common:actions.retry'), onPress: synchronize }}
        />
      ) : (
        <ScheduleSummary />
      )}
      {!canUseExactAlarms && (
        <Notice
          icon={AlarmClockOff}
          title={t('inexact.title')}
          message={t('inexact.message')}
          action={{ label: settingsLabel, onPress: () => notifier.openExactAlarmSettings() }}
        />
      )}
    </>
  );
}
