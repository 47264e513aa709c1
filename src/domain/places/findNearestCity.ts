import { decodeCityRows, type CityGroup, type LocalizedNames, type TableCity } from './cityTable';
import { computeDistanceKm, type Coordinates } from './distance';

export interface NearestCity {
  names: LocalizedNames;
  countryCode: string;
  timezone: string;
  isIsrael: boolean;
  /** True when the coordinates are too far from the city to be named after it alone. */
  isDistant: boolean;
}

const DISTANT_CITY_KM = 15;
/** Near a border, a city in the device's timezone wins over one up to this much nearer. */
const OTHER_TIMEZONE_PENALTY_KM = 15;

export function findNearestCity(
  table: CityGroup[],
  coordinates: Coordinates,
  deviceTimezone: string,
): NearestCity {
  let nearest: NearestCity | undefined;
  let lowestCost = Infinity;
  for (const { rows, ...group } of table) {
    const penalty = group.timezone === deviceTimezone ? 0 : OTHER_TIMEZONE_PENALTY_KM;
    for (const city of decodeCityRows(rows)) {
      const edgeDistance = computeEdgeDistance(city, coordinates);
      if (edgeDistance + penalty < lowestCost) {
        lowestCost = edgeDistance + penalty;
        nearest = { ...group, names: city.names, isDistant: edgeDistance > DISTANT_CITY_KM };
      }
    }
  }
  if (!nearest) {
    throw new Error('findNearestCity requires a non-empty table and finite coordinates.');
  }
  return nearest;
}

/**
 * Returns the kilometres to the city's edge. Inside the city the result goes from 0 at the edge to
 * -1 at the centre, so that the centre of a small town wins over the large city that surrounds it.
 */
function computeEdgeDistance(city: TableCity, coordinates: Coordinates): number {
  const distanceKm = computeDistanceKm(city, coordinates);
  return distanceKm < city.radiusKm ? distanceKm / city.radiusKm - 1 : distanceKm - city.radiusKm;
}
