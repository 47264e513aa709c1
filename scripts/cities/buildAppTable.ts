import { encodeCityRows, type CityGroup, type TableCity } from '../../src/domain/places/cityTable';
import { computeDistanceKm } from '../../src/domain/places/distance';
import { followsIsraelSchedule } from '../../src/domain/places/israelSchedule';
import { groupBy, type City } from './city';

/** The table is denser in the countries that have the largest Jewish communities. */
const DENSE_COUNTRIES = ['US', 'CA', 'FR', 'GB', 'BE', 'CH', 'AU'];
const DENSE_COVERAGE = { minimumPopulation: 30_000, maximumGapKm: 70 };
const DEFAULT_COVERAGE = { minimumPopulation: 300_000, maximumGapKm: 220 };
const ISRAEL_COVERAGE = { minimumPopulation: 15_000, maximumGapKm: 8 };
const INHABITANTS_PER_SQUARE_KM = 8000;

/** `cities` must be sorted with featured cities first, then by descending population. */
export function buildAppTable(cities: City[]): CityGroup[] {
  const candidates = cities.filter(city => city.isFeatured || !city.isSection);
  const groups = groupBy(candidates, city => city.countryCode + city.timezone);
  return [...groups.values()].map(group => {
    const { countryCode, timezone } = group[0]!;
    return {
      countryCode,
      timezone,
      isIsrael: followsIsraelSchedule({ countryCode, timezone }),
      rows: encodeCityRows(selectCities(group).map(toTableCity)),
    };
  });
}

/** Selects the featured and large cities, then the largest town of every gap between them. */
function selectCities(group: City[]): City[] {
  const selectedCities: City[] = [];
  for (const city of group) {
    const { minimumPopulation, maximumGapKm } = getCoverage(city);
    if (
      city.isFeatured ||
      city.population >= minimumPopulation ||
      selectedCities.every(selected => computeDistanceKm(selected, city) > maximumGapKm)
    ) {
      selectedCities.push(city);
    }
  }
  return selectedCities;
}

function getCoverage(city: City): typeof DEFAULT_COVERAGE {
  if (city.countryCode === 'IL') {
    return ISRAEL_COVERAGE;
  }
  return DENSE_COUNTRIES.includes(city.countryCode) ? DENSE_COVERAGE : DEFAULT_COVERAGE;
}

function toTableCity(city: City): TableCity {
  const hasTranslations = city.isFeatured || followsIsraelSchedule(city);
  return {
    lat: city.lat,
    lon: city.lon,
    radiusKm: Math.sqrt(city.population / INHABITANTS_PER_SQUARE_KM / Math.PI),
    names: hasTranslations ? city.names : { en: city.names.en },
  };
}
