import { LANGUAGES } from '../../src/domain/language';
import { followsIsraelSchedule } from '../../src/domain/places/israelSchedule';
import type { Overrides } from './applyOverrides';
import { groupBy, type City } from './city';

const ISRAEL_DISTRICT_CODE = /^IL\.0[1-6]$/;
const COUNTRY_NAMES = LANGUAGES.map(
  language => [language, new Intl.DisplayNames(language, { type: 'region' })] as const,
);

/**
 * Returns JSON Lines, as read by server/shamash/places/city_list.py: the array of areas (one per
 * region and timezone), then one array per city.
 */
export function formatServerList(
  cities: City[],
  regionNamesByCode: Map<string, string>,
  overrides: Overrides,
): string {
  const groups = [...groupBy(cities, city => city.regionCode + city.timezone).values()];
  const areas = groups.map(([city]) => describeArea(city!, regionNamesByCode, overrides));
  const rows = groups.flatMap((group, areaIndex) => group.map(city => formatRow(city, areaIndex)));
  return [areas, ...rows].map(value => `${JSON.stringify(value)}\n`).join('');
}

function describeArea(
  city: City,
  regionNamesByCode: Map<string, string>,
  { regionNames, areaAliases }: Overrides,
): object {
  const { countryCode, regionCode, timezone } = city;
  const isIsrael = followsIsraelSchedule(city);
  // Results name no country for the disputed territories that keep the Israel schedule.
  const countryNames =
    isIsrael && !ISRAEL_DISTRICT_CODE.test(regionCode)
      ? []
      : COUNTRY_NAMES.map(([language, names]) => [language, names.of(countryCode)]);
  // GeoNames region codes are postal abbreviations only in the United States.
  const stateCodes = countryCode === 'US' ? [regionCode.slice(3)] : [];
  return {
    country_code: countryCode,
    timezone,
    is_israel: isIsrael,
    region_names: { en: regionNamesByCode.get(regionCode), ...regionNames[regionCode] },
    region_aliases: [...stateCodes, ...(areaAliases[regionCode] ?? [])],
    country_names: Object.fromEntries(countryNames),
    country_aliases: [
      countryCode,
      ...(areaAliases[countryCode] ?? []),
      ...(isIsrael ? ['Israel', 'ישראל'] : []),
    ],
  };
}

function formatRow(city: City, areaIndex: number): unknown[] {
  const names = Object.values(city.names);
  return [
    areaIndex,
    Number(city.lat.toFixed(3)),
    Number(city.lon.toFixed(3)),
    city.population,
    city.isFeatured,
    city.district ?? null,
    city.names,
    [...new Set(city.aliases)].filter(alias => !names.includes(alias)),
  ];
}
