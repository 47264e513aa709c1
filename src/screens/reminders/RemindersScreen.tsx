import BellOff from 'lucide-react-native/icons/bell-off';
import VolumeOff from 'lucide-react-native/icons/volume-off';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Footnote } from '../../components/Footnote';
import { ListGroup } from '../../components/ListGroup';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionLabel } from '../../components/SectionLabel';
import { useToast } from '../../contexts/ToastContext';
import { PRAYER_NAMES } from '../../domain/calendar/dayTimes';
import { listEnabledKinds, type ReminderKind } from '../../domain/notifications/preferences';
import { useCalendar } from '../../hooks/calendar/useCalendar';
import { useScheduledReminders } from '../../hooks/reminders/useScheduledReminders';
import { useStoredValue } from '../../hooks/storage/useStoredValue';
import { usePermission } from '../../hooks/usePermission';
import { storedNotificationPreferences } from '../../services/notifications/storedNotificationPreferences';
import { TimezoneNotice } from '../calendar/TimezoneNotice';
import { CustomsList } from './CustomsList';
import { ReminderRow } from './ReminderRow';
import { ReminderStatus } from './ReminderStatus';

export function RemindersScreen() {
  const { t } = useTranslation('reminders');
  const showToast = useToast();
  const [preferences] = useStoredValue(storedNotificationPreferences);
  const calendar = useCalendar();
  const permission = usePermission('notifications');
  const { synchronize, sendTest } = useScheduledReminders();

  async function requestPermission(): Promise<void> {
    if (permission.status !== 'granted') {
      await permission.requestAccess();
      await synchronize();
    }
  }

  async function sendTestReminder(): Promise<void> {
    await requestPermission();
    const isSent = await sendTest();
    showToast({ message: t(isSent ? 'test.sent' : 'test.failed'), isError: !isSent });
  }

  const renderRow = (kind: ReminderKind) => (
    <ReminderRow key={kind} kind={kind} onEnable={requestPermission} />
  );

  return (
    <Screen header={<ScreenHeader title={t('title')} />}>
      <TimezoneNotice calendar={calendar} />
      <ReminderStatus
        hasEnabledKind={listEnabledKinds(preferences).length > 0}
        permissionStatus={permission.status}
        onRequestPermission={requestPermission}
      />
      <SectionLabel>{t('sections.prayers')}</SectionLabel>
      <ListGroup>{PRAYER_NAMES.map(renderRow)}</ListGroup>
      <Footnote icon={BellOff}>{t('prayersRest')}</Footnote>
      <SectionLabel>{t('sections.shabbat')}</SectionLabel>
      <ListGroup>
        {renderRow('candles')}
        {renderRow('havdalah')}
      </ListGroup>
      <Footnote icon={VolumeOff}>{t('silentDuringRest')}</Footnote>
      <SectionLabel>{t('sections.customs')}</SectionLabel>
      <CustomsList />
      <Button label={t('test.action')} variant="secondary" onPress={sendTestReminder} />
    </Screen>
  );
}
