import { LANGUAGES, type Language } from '../../domain/language';
import type { Movement } from '../../domain/movement';
import type { Appearance } from '../../theme/appearance';
import type { ApiClient, Schemas } from '../api/apiClient';
import type { AppServices } from '../appServices';
import type { DeviceSettings } from '../deviceSettings';
import { defineValue } from '../storage/definitions';
import { getRecordStore, type RecordStore } from '../storage/recordStore';

export interface Preferences {
  language: Language;
  movement: Movement;
  appearance: Appearance;
}

/** Holds only what the user or the server has chosen. */
export interface StoredPreferences extends Partial<Preferences> {
  /** Choices that the server has not confirmed yet. They take precedence over its profile. */
  unsynced: Partial<Pick<Preferences, 'language' | 'movement'>>;
}

export const storedPreferences = defineValue<StoredPreferences>({
  name: 'preferences',
  defaultValue: { unsynced: {} },
});

function getDeviceLanguage(deviceSettings: DeviceSettings): Language {
  const supportedLanguages = deviceSettings
    .getLanguageCodes()
    .flatMap(code => LANGUAGES.filter(language => language === code));
  return supportedLanguages[0] ?? 'en';
}

export function resolvePreferences(
  { unsynced, ...confirmed }: StoredPreferences,
  deviceSettings: DeviceSettings,
): Preferences {
  const language = getDeviceLanguage(deviceSettings);
  return { language, movement: 'unspecified', appearance: 'system', ...confirmed, ...unsynced };
}

/** For code outside React, such as a background task. */
export async function readPreferences(services: AppServices): Promise<Preferences> {
  const stored = await getRecordStore(services).readValue(storedPreferences);
  return resolvePreferences(stored, services.deviceSettings);
}

export function savePreferences(
  store: RecordStore,
  { appearance, ...syncedChanges }: Partial<Preferences>,
): Promise<void> {
  return store.setValue(storedPreferences, stored => ({
    ...stored,
    appearance: appearance ?? stored.appearance ?? 'system',
    unsynced: { ...stored.unsynced, ...syncedChanges },
  }));
}

/** Sends the unsynced choices, if any, and adopts the profile that the server returns. */
export async function syncProfile(
  api: ApiClient,
  store: RecordStore,
  signal: AbortSignal,
): Promise<Schemas['Profile']> {
  const sent = store.getValue(storedPreferences).unsynced;
  const profile =
    Object.keys(sent).length > 0
      ? await api.patch('/profile', { body: sent, signal })
      : await api.get('/profile', { signal });
  await store.setValue(storedPreferences, stored => ({
    ...stored,
    language: profile.language,
    movement: profile.movement,
    // A choice made during the request stays unsynced.
    unsynced: stored.unsynced === sent ? {} : stored.unsynced,
  }));
  return profile;
}
