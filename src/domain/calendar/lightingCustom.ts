import type { Place } from '../place';
import { DEFAULT_LIGHTING_OFFSET_MINUTES } from './settings';

export const LIGHTING_CUSTOM_IDS = ['jerusalem', 'haifa', 'zikhronYaakov', 'standard'] as const;

export interface LightingCustom {
  id: (typeof LIGHTING_CUSTOM_IDS)[number];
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

const KM_PER_DEGREE = 111.2;

/** Matches by coordinates, because a device location need not carry the city's name. */
export function getLightingCustom({ lat, lon }: Pick<Place, 'lat' | 'lon'>): LightingCustom {
  const longitudeScale = Math.cos((lat * Math.PI) / 180);
  const city = CITY_CUSTOMS.find(
    custom =>
      Math.hypot(lat - custom.lat, (lon - custom.lon) * longitudeScale) * KM_PER_DEGREE <=
      custom.radiusKm,
  );
  return city ? { id: city.id, offsetMinutes: city.offsetMinutes } : STANDARD_CUSTOM;
}
