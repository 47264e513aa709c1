import type { Language } from './language';

export interface PlaceLabel {
  name: string;
  /** State or province; null when the city list has none. */
  region: string | null;
}

/** The location that the calendar and the notifications use. It is stored on the phone only. */
export interface Place extends PlaceLabel {
  /** The name and the region in each language. */
  labels?: Record<Language, PlaceLabel>;
  /** ISO 3166-1 alpha-2 code. */
  countryCode: string;
  lat: number;
  lon: number;
  /** IANA timezone name. */
  timezone: string;
  /** Selects the Israel schedule of festivals and Torah readings. */
  isIsrael: boolean;
  source: 'device' | 'search';
}

/** Returns `place` with its name and region in `language`. */
export function localizePlace(place: Place, language: Language): Place {
  return { ...place, ...place.labels?.[language] };
}
