import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ChipGroup } from '../../components/ChipGroup';
import { ListRow } from '../../components/ListRow';
import { Toggle } from '../../components/Toggle';
import type { ReminderKind, ReminderPreference } from '../../domain/notifications/preferences';
import { useSaveErrorHandler } from '../../hooks/reminders/useSaveErrorHandler';
import { useStoredValue } from '../../hooks/storage/useStoredValue';
import { storedNotificationPreferences } from '../../services/notifications/storedNotificationPreferences';
import { KIND_ICONS } from '../calendar/icons';
import { OffsetPicker } from './OffsetPicker';

/** One kind of reminder: its switch and, while it is on, its offset. */
export function ReminderRow({ kind, onEnable }: { kind: ReminderKind; onEnable: () => void }) {
  const { t } = useTranslation('reminders');
  const [preferences, setPreferences] = useStoredValue(storedNotificationPreferences);
  const handleSaveError = useSaveErrorHandler();
  const { isEnabled, offsetMinutes } = preferences[kind];
  const isBeforeSunset = kind === 'mincha' && preferences.isMinchaBeforeSunset;
  const name = t(`kinds.${kind}`);

  function saveChanges(changes: Partial<ReminderPreference>): void {
    setPreferences(stored => ({ ...stored, [kind]: { ...stored[kind], ...changes } })).catch(
      handleSaveError,
    );
  }

  function toggleReminder(isOn: boolean): void {
    saveChanges({ isEnabled: isOn });
    if (isOn) {
      onEnable();
    }
  }

  function saveMinchaReference(isMinchaBeforeSunset: boolean): void {
    setPreferences(stored => ({ ...stored, isMinchaBeforeSunset })).catch(handleSaveError);
  }

  function describeOffset(): string {
    const event = isBeforeSunset ? 'sunset' : kind;
    return offsetMinutes === 0
      ? t(`offset.atEvent.${event}`)
      : t('offset.before', { count: offsetMinutes, event: t(`offset.events.${event}`) });
  }

  return (
    <View>
      <ListRow
        {...KIND_ICONS[kind]}
        title={name}
        subtitle={isEnabled ? describeOffset() : t('offset.off')}
        control={<Toggle label={name} isOn={isEnabled} onChange={toggleReminder} />}
      />
      {isEnabled && (
        <View className="gap-2 px-4 pb-3">
          <OffsetPicker
            kindName={name}
            offsetMinutes={offsetMinutes}
            onChange={minutes => saveChanges({ offsetMinutes: minutes })}
          />
          {kind === 'mincha' && (
            <ChipGroup
              label={t('minchaReference.label')}
              options={[
                { value: false, label: t('minchaReference.start') },
                { value: true, label: t('minchaReference.sunset') },
              ]}
              selectedValue={isBeforeSunset}
              onSelect={saveMinchaReference}
              isJustified
            />
          )}
          {isBeforeSunset && (
            <AppText variant="caption" color="textMuted">
              {t('minchaReference.hint')}
            </AppText>
          )}
        </View>
      )}
    </View>
  );
}
