import type { Place } from '../place';

/** Communities coded `PS`, and any that keep Israel's clock, keep its festival schedule. */
export function followsIsraelSchedule(location: Pick<Place, 'countryCode' | 'timezone'>): boolean {
  return ['IL', 'PS'].includes(location.countryCode) || location.timezone === 'Asia/Jerusalem';
}
