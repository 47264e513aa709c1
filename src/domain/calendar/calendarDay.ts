import type { CivilDate } from './civilDate';
import type { DayTimes, PrayerWindow } from './dayTimes';
import type { ParashahName } from './events';
import type { HebrewDay } from './hebrewCalendar';
import type { Instant } from './instant';

export interface CandleLighting {
  /** Null where the sun does not set. */
  at: Instant | null;
  rule: 'beforeSunset' | 'atPlag' | 'afterNightfall';
  /** The lighting takes place on Yom Tov, when no new fire is kindled. */
  isFromExistingFlame: boolean;
}

export interface Havdalah {
  /** Null where there is no nightfall. */
  at: Instant | null;
  /** Tisha B'Av starts tonight: Shabbat ends at `at`, and havdalah over wine follows the fast. */
  isPostponedByFast: boolean;
}

export interface Fast {
  start: Instant | null;
  end: Instant | null;
  startsOnPreviousEvening: boolean;
  isForFirstbornOnly: boolean;
  /** The havdalah of the previous night is said over wine after this fast. */
  isFollowedByHavdalah: boolean;
}

export interface ChametzDeadline {
  action: 'eat' | 'burn' | 'nullify';
  /** The proportional hour whose end is the deadline. */
  hour: number;
  at: Instant | null;
}

/** One civil date at a Place. Its evening times may fall after civil midnight. */
export interface CalendarDay extends HebrewDay {
  date: CivilDate;
  /** A `Weekday` value. */
  weekday: number;
  /** Shabbat or Yom Tov. */
  isRestDay: boolean;
  /** The portions read on this date; empty on a weekday or with a festival reading. */
  parashah: ParashahName[];
  times: DayTimes;
  prayers: PrayerWindow[];
  candleLighting: CandleLighting | null;
  havdalah: Havdalah | null;
  fast: Fast | null;
  /** The start of Yom Kippur or Tisha B'Av, on the day before it. */
  fastTonight: { start: Instant | null } | null;
  omerCountTonight: number | null;
  chanukahCandleCountTonight: number | null;
  chametzDeadlines: ChametzDeadline[];
  needsEruvTavshilin: boolean;
}
