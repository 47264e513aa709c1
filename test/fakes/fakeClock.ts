import type { Clock } from '../../src/services/clock';

export interface FakeClock extends Clock {
  setNow(isoInstant: string): void;
}

/** The default instant is a Thursday morning in Paris. */
export function createFakeClock(isoInstant = '2027-02-04T08:41:00Z'): FakeClock {
  let now = Date.parse(isoInstant);
  return {
    getNow: () => now,
    setNow: newInstant => {
      now = Date.parse(newInstant);
    },
  };
}
