import type { Place } from '../../src/domain/place';
import { CITIES, LABELLED_LONDON } from '../../test/factories/calendar';
import { LABELLED_PARIS } from '../../test/seedAccount';

function addLabels(place: Place, frenchName: string, hebrewName: string): Place {
  const createLabel = (name: string) => ({ name, region: null });
  const labels = {
    en: createLabel(place.name),
    fr: createLabel(frenchName),
    he: createLabel(hebrewName),
  };
  return { ...place, labels };
}

/** Named as the city search names them. The city list has no Hebrew name for Helsinki. */
export const PLACES = {
  helsinki: CITIES.helsinki,
  jerusalem: addLabels(CITIES.jerusalem, 'Jérusalem', 'ירושלים'),
  london: LABELLED_LONDON,
  newYork: addLabels(CITIES.newYork, 'New York', 'ניו יורק'),
  paris: LABELLED_PARIS,
  tromso: addLabels(CITIES.tromso, 'Tromsø', 'טרומסה'),
};
