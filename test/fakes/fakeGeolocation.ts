import type { Coordinates } from '../../src/domain/places/distance';
import type { Geolocation } from '../../src/services/geolocation';

export interface FakeGeolocation extends Geolocation {
  /** Null when the device finds no position. */
  coordinates: Coordinates | null;
}

export function createFakeGeolocation(): FakeGeolocation {
  const geolocation: FakeGeolocation = {
    coordinates: { lat: 48.858, lon: 2.36 },
    async getCoordinates() {
      if (!geolocation.coordinates) {
        throw new Error('The fake device has no position.');
      }
      return geolocation.coordinates;
    },
  };
  return geolocation;
}
