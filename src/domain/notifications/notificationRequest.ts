import { z } from 'zod';

import { REMINDER_KINDS } from './preferences';

/** The operating system keeps requests across app updates: add only optional fields. */
export const notificationRequestSchema = z.object({
  id: z.string(),
  kind: z.enum([...REMINDER_KINDS, 'renewal', 'test']),
  fireAt: z.number(),
  title: z.string(),
  body: z.string(),
  /** The day that a tap opens, as `YYYY-MM-DD`; null opens the Reminders screen. */
  targetDate: z.string().nullable(),
  /** Delivered without sound or vibration. */
  isSilent: z.boolean(),
  /** Delivered during an iOS Focus. */
  isTimeSensitive: z.boolean(),
  /** The Android channel, and its name in the system settings. */
  channelId: z.enum(['prayers', 'shabbat', 'silent', 'general']),
  channelName: z.string(),
  /** Uses an exact Android alarm, which needs a permission. */
  isExact: z.boolean(),
  /** iOS stores a wall-clock time, so a request is stale once the device changes timezone. */
  deviceTimezone: z.string(),
});

export type NotificationRequest = z.infer<typeof notificationRequestSchema>;

/** The operating system's list of scheduled notifications. */
export interface NotificationQueue {
  /** Adds `request`, replacing a pending request that has the same id. */
  schedule(request: NotificationRequest): Promise<void>;
  cancel(id: string): Promise<void>;
  pending(): Promise<NotificationRequest[]>;
}

const REQUEST_FIELDS = notificationRequestSchema.keyof().options;

export function areRequestsEqual(first: NotificationRequest, second: NotificationRequest): boolean {
  return REQUEST_FIELDS.every(key => first[key] === second[key]);
}
