/** The location that the calendar and the notifications use. It is stored on the phone only. */
export interface Place {
  name: string;
  /** State or province; null when the city list has none. */
  region: string | null;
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
