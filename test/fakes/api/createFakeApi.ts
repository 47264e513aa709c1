import type { Network } from '../../../src/services/network';
import { FakeAccounts } from './accountHandlers';
import { FakeChat } from './chatHandlers';
import { FakeDecks } from './deckHandlers';
import { FakeApi } from './fakeApi';
import { FakeKosher } from './kosherHandlers';
import { FakeMemory } from './memoryHandlers';
import { FakePlaces } from './placeHandlers';
import { FakeRecipes } from './recipeHandlers';
import { FakeRecordingJobs } from './recordingHandlers';

/** Each feature's state is a property of the result, such as `accounts`, for tests to arrange. */
export function createFakeApi(network: Network) {
  const features = {
    accounts: new FakeAccounts(),
    chat: new FakeChat(),
    decks: new FakeDecks(),
    memory: new FakeMemory(),
    kosher: new FakeKosher(),
    places: new FakePlaces(),
    recipes: new FakeRecipes(),
    recordings: new FakeRecordingJobs(),
  };
  const api = new FakeApi({
    isOnline: network.isOnline,
    authenticate: features.accounts.authenticate,
  });
  Object.values(features).forEach(feature => api.addHandlers(feature.handlers));
  return Object.assign(api, features);
}
