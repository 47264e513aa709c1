import type { Instant } from '../calendar/instant';
import type { ReminderKind } from './preferences';

/** The operating system keeps requests across app updates: add only optional fields. */
export interface NotificationRequest {
  id: string;
  kind: ReminderKind | 'renewal' | 'test';
  fireAt: Instant;
  title: string;
  body: string;
  /** The day that a tap opens, as `YYYY-MM-DD`; null opens the Reminders screen. */
  targetDate: string | null;
  /** Delivered without sound or vibration. */
  isSilent: boolean;
  /** Delivered during an iOS Focus. */
  isTimeSensitive: boolean;
  /** The Android channel, and its name in the system settings. */
  channelId: 'prayers' | 'shabbat' | 'silent' | 'general';
  channelName: string;
  /** Uses an exact Android alarm, which needs a permission. */
  isExact: boolean;
  /** iOS stores a wall-clock time, so a request is stale once the device changes timezone. */
  deviceTimezone: string;
}

/** The operating system's list of scheduled notifications. */
export interface NotificationQueue {
  /** Adds `request`, replacing a pending request that has the same id. */
  schedule(request: NotificationRequest): Promise<void>;
  cancel(id: string): Promise<void>;
  pending(): Promise<NotificationRequest[]>;
}

export function areRequestsEqual(first: NotificationRequest, second: NotificationRequest): boolean {
  const fields = Object.keys({ ...first, ...second }) as (keyof NotificationRequest)[];
  return fields.every(field => first[field] === second[field]);
}
