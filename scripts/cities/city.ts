import type { LocalizedNames } from '../../src/domain/places/cityTable';
import type { Coordinates } from '../../src/domain/places/distance';

export interface City extends Coordinates {
  names: LocalizedNames;
  aliases: string[];
  countryCode: string;
  /** GeoNames first-level division, such as `US.NJ`. */
  regionCode: string;
  /** Second-level division, such as a county. */
  district?: string;
  timezone: string;
  population: number;
  /** True for a neighbourhood or another section of a city. */
  isSection: boolean;
  /** True for a city in overrides.json: it ranks higher and is always in the app's table. */
  isFeatured: boolean;
}

export function groupBy<Item>(items: Item[], getKey: (item: Item) => string): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key) ?? [];
    group.push(item);
    groups.set(key, group);
  }
  return groups;
}
