import type { LocalizedNames } from '../../src/domain/places/cityTable';
import { computeDistanceKm } from '../../src/domain/places/distance';
import { followsIsraelSchedule } from '../../src/domain/places/israelSchedule';
import { groupBy, type City } from './city';

/** The content of overrides.json. An area is a country code (`FR`) or a region code (`US.NJ`). */
export interface Overrides {
  addedCities: (Pick<City, 'names' | 'lat' | 'lon' | 'population' | 'timezone' | 'district'> & {
    area: string;
    aliases?: string[];
  })[];
  editedCities: {
    area: string;
    /** The GeoNames name. Of several cities with this name, the most populous is edited. */
    name: string;
    names: Partial<LocalizedNames>;
    aliases?: string[];
    timezone?: string;
  }[];
  regionNames: Record<string, Partial<LocalizedNames>>;
  areaAliases: Record<string, string[]>;
}

const DUPLICATE_CITY_KM = 5;
/** GeoNames romanizes Hebrew by the official rules; these produce the spelling that people type. */
const COMMON_SPELLINGS: [RegExp, string][] = [
  [/q/gi, 'k'],
  [/ẕ|ts/gi, 'tz'],
  [/yy/g, 'y'],
  [/\bBet /, 'Beit '],
  [/\bKefar /, 'Kfar '],
  [/‘En /, 'Ein '],
];

/** Returns the final cities, featured ones first and then by descending population. */
export function applyOverrides(geoNamesCities: City[], overrides: Overrides): City[] {
  const cities = geoNamesCities.toSorted((a, b) => b.population - a.population);
  for (const { area, name, names, aliases = [], timezone } of overrides.editedCities) {
    const city = cities.find(
      ({ names: { en }, countryCode, regionCode }) =>
        en === name && (countryCode === area || regionCode === area),
    );
    if (!city) {
      throw new Error(`editedCities: GeoNames has no city with name "${name}" in area ${area}.`);
    }
    city.aliases.push(name, ...aliases);
    city.names = { ...city.names, ...names };
    city.timezone = timezone ?? city.timezone;
    city.isFeatured = true;
  }
  for (const { area, aliases = [], ...fields } of overrides.addedCities) {
    const codes = { countryCode: area.slice(0, 2), regionCode: area };
    cities.push({ ...fields, ...codes, aliases, isSection: false, isFeatured: true });
  }
  cities.filter(followsIsraelSchedule).forEach(addCommonSpelling);
  cities.sort((a, b) => Number(b.isFeatured) - Number(a.isFeatured) || b.population - a.population);
  return resolveHomonyms(cities);
}

function addCommonSpelling(city: City): void {
  const spelling = COMMON_SPELLINGS.reduce(
    (name, [pattern, replacement]) => name.replace(pattern, replacement),
    city.names.en,
  );
  city.aliases.push(spelling);
}

/** Drops duplicate records, and keeps `district` only where a region has two cities of one name. */
function resolveHomonyms(cities: City[]): City[] {
  const getKey = (city: City): string => city.regionCode + city.names.en;
  const homonymsByKey = groupBy(cities, getKey);
  return cities.flatMap(city => {
    const homonyms = homonymsByKey.get(getKey(city)) ?? [];
    const isDuplicate = homonyms
      .slice(0, homonyms.indexOf(city))
      .some(homonym => computeDistanceKm(homonym, city) < DUPLICATE_CITY_KM);
    return isDuplicate ? [] : [homonyms.length > 1 ? city : { ...city, district: undefined }];
  });
}
