import { computeDistanceKm, type Coordinates } from '../places/distance';
import { DEFAULT_LIGHTING_OFFSET_MINUTES } from './settings';

export interface LightingCustom {
  id: 'jerusalem' | 'haifa' | 'zikhronYaakov' | 'standard';
  offsetMinutes: number;
}

const STANDARD_CUSTOM: LightingCustom = {
  id: 'standard',
  offsetMinutes: DEFAULT_LIGHTING_OFFSET_MINUTES,
};

/** Each radius covers the municipality's residential neighbourhoods. */
const CITY_CUSTOMS = [
  { id: 'jerusalem', offsetMinutes: 40, lat: 31.78, lon: 35.21, radiusKm: 8 },
  { id: 'haifa', offsetMinutes: 30, lat: 32.805, lon: 35.005, radiusKm: 7 },
  { id: 'zikhronYaakov', offsetMinutes: 30, lat: 32.571, lon: 34.953, radiusKm: 3 },
] as const;

/** Matches by coordinates, because a device location need not carry the city's name. */
export function getLightingCustom(coordinates: Coordinates | null): LightingCustom {
  const city = CITY_CUSTOMS.find(
    custom => coordinates !== null && computeDistanceKm(coordinates, custom) <= custom.radiusKm,
  );
  return city ? { id: city.id, offsetMinutes: city.offsetMinutes } : STANDARD_CUSTOM;
}
