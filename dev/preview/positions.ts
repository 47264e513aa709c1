import type { Coordinates } from '../../src/domain/places/distance';

/** The positions that the simulated phone can report. */
export const POSITIONS = {
  Paris: { lat: 48.858, lon: 2.36 },
  Chicago: { lat: 41.94, lon: -87.66 },
  Jerusalem: { lat: 31.776, lon: 35.213 },
  Yellowstone: { lat: 44.46, lon: -110.83 },
  'No signal': null,
} satisfies Record<string, Coordinates | null>;

export type PositionName = keyof typeof POSITIONS;
