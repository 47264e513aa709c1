import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { listEnabledKinds } from '../../domain/notifications/preferences';
import { useScheduledReminders } from '../../hooks/reminders/useScheduledReminders';
import { useStoredValue } from '../../hooks/storage/useStoredValue';
import { storedNotificationPreferences } from '../../services/notifications/storedNotificationPreferences';

/** The More tab's entry to the Reminders screen. */
export function RemindersLinkRow() {
  const { t } = useTranslation('reminders');
  const navigation = useNavigation();
  const [preferences] = useStoredValue(storedNotificationPreferences);
  const count = listEnabledKinds(preferences).length;
  // Without the permission, a kind that is on has nothing pending.
  const isBlocked = useScheduledReminders().upcoming?.length === 0;
  const enabledText = isBlocked ? t('scheduled.emptyTitle') : t('enabledCount', { count });

  return (
    <ListRow
      icon={Bell}
      tone="accent"
      title={t('title')}
      subtitle={count === 0 ? t('allOff') : enabledText}
      onPress={() => navigation.navigate('Reminders')}
    />
  );
}
