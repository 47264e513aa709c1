import type { Coordinates } from '../domain/places/distance';

export interface Geolocation {
  /** Requires the location permission. Rejects when the device finds no position in time. */
  getCoordinates(): Promise<Coordinates>;
}
