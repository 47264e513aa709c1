import { PRAYER_NAMES } from '../calendar/dayTimes';

export const REMINDER_KINDS = [...PRAYER_NAMES, 'candles', 'havdalah'] as const;

export type ReminderKind = (typeof REMINDER_KINDS)[number];

export function isReminderKind(kind: string): kind is ReminderKind {
  return REMINDER_KINDS.some(reminderKind => reminderKind === kind);
}

export const MAX_OFFSET_MINUTES = 120;

export interface ReminderPreference {
  isEnabled: boolean;
  /** Minutes before the event, from 0 to `MAX_OFFSET_MINUTES`. */
  offsetMinutes: number;
}

export interface NotificationPreferences extends Record<ReminderKind, ReminderPreference> {
  /** Mincha's offset counts back from sunset instead of from the start of its window. */
  isMinchaBeforeSunset: boolean;
}

export const DEFAULT_NOTIFICATION_PREFERENCES: NotificationPreferences = {
  shacharit: { isEnabled: false, offsetMinutes: 0 },
  mincha: { isEnabled: false, offsetMinutes: 10 },
  maariv: { isEnabled: false, offsetMinutes: 0 },
  candles: { isEnabled: false, offsetMinutes: 30 },
  havdalah: { isEnabled: false, offsetMinutes: 0 },
  isMinchaBeforeSunset: false,
};

export function listEnabledKinds(preferences: NotificationPreferences): ReminderKind[] {
  return REMINDER_KINDS.filter(kind => preferences[kind].isEnabled);
}

/** Returns the default preferences with the kinds in `offsetMinutesByKind` enabled. */
export function createPreferences(
  offsetMinutesByKind: Partial<Record<ReminderKind, number>>,
): NotificationPreferences {
  const preferences = { ...DEFAULT_NOTIFICATION_PREFERENCES };
  for (const kind of REMINDER_KINDS) {
    const offsetMinutes = offsetMinutesByKind[kind];
    if (offsetMinutes !== undefined) {
      preferences[kind] = { isEnabled: true, offsetMinutes };
    }
  }
  return preferences;
}

/** Returns null unless `text` is a whole number from 0 to `MAX_OFFSET_MINUTES`. */
export function parseOffsetMinutes(text: string): number | null {
  const minutes = Number(text);
  return /^\d+$/.test(text.trim()) && minutes <= MAX_OFFSET_MINUTES ? minutes : null;
}
