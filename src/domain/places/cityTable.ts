import type { Language } from '../language';
import type { Coordinates } from './distance';

/** A city's names. A language is absent when its name equals the English one. */
export type LocalizedNames = { en: string } & Partial<Record<Language, string>>;

export interface TableCity extends Coordinates {
  /** Approximate radius of the built-up area. */
  radiusKm: number;
  names: LocalizedNames;
}

/** The cities of one country and timezone, as stored in cityTable.generated.json. */
export interface CityGroup {
  countryCode: string;
  timezone: string;
  isIsrael: boolean;
  /** Rows written by `encodeCityRows`. */
  rows: string;
}

const COORDINATE_SCALE = 100;
const RADIUS_SCALE = 10;
// Hermes stores a string in UTF-16, at twice the size, when it has one non-ASCII character.
const ESCAPED_CHARACTERS = /[^ -~]+|[%,;]/g;

/** Encodes each city as `lat,lon,radius,en,fr,he`, without trailing empty fields. */
export function encodeCityRows(cities: TableCity[]): string {
  const rows = cities.map(({ lat, lon, radiusKm, names }) => {
    const numbers = [lat * COORDINATE_SCALE, lon * COORDINATE_SCALE, radiusKm * RADIUS_SCALE];
    const encodedNames = [names.en, names.fr ?? '', names.he ?? ''].map(name =>
      name.replace(ESCAPED_CHARACTERS, encodeURIComponent),
    );
    return [...numbers.map(Math.round), ...encodedNames].join(',').replace(/,+$/, '');
  });
  return rows.join(';');
}

export function decodeCityRows(rows: string): TableCity[] {
  return rows.split(';').map(row => {
    const [lat, lon, radius, en = '', fr, he] = decodeFields(row);
    return {
      lat: Number(lat) / COORDINATE_SCALE,
      lon: Number(lon) / COORDINATE_SCALE,
      radiusKm: Number(radius) / RADIUS_SCALE,
      names: { en, fr: fr || undefined, he: he || undefined },
    };
  });
}

function decodeFields(row: string): string[] {
  const fields = row.split(',');
  return row.includes('%') ? fields.map(decodeURIComponent) : fields;
}
