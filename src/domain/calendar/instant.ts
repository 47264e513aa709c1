/** Milliseconds since the Unix epoch. */
export type Instant = number;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Rounds a deadline, so that acting at the displayed minute is never too late. */
export function floorToMinute(instant: Instant): Instant;
export function floorToMinute(instant: Instant | null): Instant | null;
export function floorToMinute(instant: Instant | null): Instant | null {
  return instant === null ? null : Math.floor(instant / MINUTE_MS) * MINUTE_MS;
}

/** Rounds a start time, so that acting at the displayed minute is never too early. */
export function ceilToMinute(instant: Instant): Instant;
export function ceilToMinute(instant: Instant | null): Instant | null;
export function ceilToMinute(instant: Instant | null): Instant | null {
  return instant === null ? null : Math.ceil(instant / MINUTE_MS) * MINUTE_MS;
}
