import type { Place } from '../src/domain/place';
import { savePreferences, type Preferences } from '../src/services/account/preferences';
import { Session } from '../src/services/account/session';
import { signInAnonymously } from '../src/services/account/signIn';
import type { AppServices } from '../src/services/appServices';
import { storedPlace } from '../src/services/places/storedPlace';

export const PARIS: Place = {
  name: 'Paris',
  region: 'Île-de-France',
  countryCode: 'FR',
  lat: 48.85341,
  lon: 2.3488,
  timezone: 'Europe/Paris',
  isIsrael: false,
  source: 'search',
};

/** Paris as the city search returns it, with its name in each language. */
export const LABELLED_PARIS: Place = {
  ...PARIS,
  labels: {
    en: { name: 'Paris', region: 'Île-de-France' },
    fr: { name: 'Paris', region: 'Île-de-France' },
    he: { name: 'פריז', region: 'איל-דה-פראנס' },
  },
};

export interface AccountSeed extends Partial<Preferences> {
  /** Paris by default. With null, the app opens on the Location step. */
  place?: Place | null;
}

/** Leaves `services` as onboarding does: with an anonymous account and a Place. */
export async function seedAccount(
  services: AppServices,
  { place = LABELLED_PARIS, ...preferences }: AccountSeed = {},
): Promise<Session> {
  const session = new Session(services);
  await session.restore();
  await savePreferences(session.store, preferences);
  await signInAnonymously(session);
  await session.store.setValue(storedPlace, place);
  return session;
}
