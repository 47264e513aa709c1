import alefBet from '../../../server/content/decks/alef-bet.json';
import festivals from '../../../server/content/decks/festivals.json';
import foodBlessings from '../../../server/content/decks/food-blessings.json';
import kashrut from '../../../server/content/decks/kashrut.json';
import lifeCycle from '../../../server/content/decks/life-cycle.json';
import pirkeiAvot from '../../../server/content/decks/pirkei-avot.json';
import prayer from '../../../server/content/decks/prayer.json';
import shabbat from '../../../server/content/decks/shabbat.json';
import type { EditorialDeck } from './deck';

/** In display order. The files are in the server's content, whose tests validate them. */
export const BUNDLED_DECKS: EditorialDeck[] = [
  foodBlessings,
  shabbat,
  festivals,
  prayer,
  kashrut,
  lifeCycle,
  pirkeiAvot,
  alefBet,
];
