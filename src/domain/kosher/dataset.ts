import { DAY_MS } from '../calendar/instant';
import type { Authority, KosherProduct } from './product';

const MAX_AGE_DAYS = 30;
/** Screens read the clock once a minute, so their `now` can precede a check that just ended. */
const CLOCK_TOLERANCE_MS = 2 * 60_000;

export interface ListDate {
  authority: Authority;
  /** YYYY-MM-DD. */
  importedOn: string;
}

/** One page of the changes that lead to `version`. */
export interface DatasetPage {
  version: number;
  /** The pages replace the stored dataset instead of changing it. */
  isFull: boolean;
  lists: ListDate[];
  /** Products and removals in all pages together. */
  changeCount: number;
  products: KosherProduct[];
  removedIds: string[];
  nextCursor: string | null;
}

export interface DatasetSummary {
  version: number;
  lists: ListDate[];
  productCount: number;
  /** When the server last confirmed `version` as its newest, in epoch milliseconds. */
  checkedAt: number;
}

/** A negative age means that the phone's clock was set back, so the age is unknown. */
function isOlderThan(summary: DatasetSummary, now: number, dayCount: number): boolean {
  const ageMs = now - summary.checkedAt;
  return ageMs < -CLOCK_TOLERANCE_MS || ageMs > dayCount * DAY_MS;
}

/** The daily check picks up withdrawn certifications; it also refreshes an outdated dataset. */
export function isUpdateDue(summary: DatasetSummary | null, now: number): boolean {
  return summary === null || isOlderThan(summary, now, 1);
}

export function isOutdated(summary: DatasetSummary, now: number): boolean {
  return isOlderThan(summary, now, MAX_AGE_DAYS);
}
