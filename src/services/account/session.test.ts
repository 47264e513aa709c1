import { waitFor } from '@testing-library/react-native';

import { createFakeServices, type FakeServices } from '../../../test/createFakeServices';
import { buildSavedRecipe } from '../../../test/factories/recipes';
import { LABELLED_PARIS, seedAccount } from '../../../test/seedAccount';
import { storedPlace } from '../places/storedPlace';
import { storedRecipes } from '../recipes/storedRecipes';
import { RECORD_STORAGE_NAME } from '../storage/recordStore';
import { CLEANUP_TASKS } from './cleanupTasks';
import { getSession, Session } from './session';

async function launch(services: FakeServices) {
  const session = new Session({ ...services });
  await session.restore();
  return session;
}

async function createSignedInDevice() {
  const services = createFakeServices();
  const session = await seedAccount(services);
  return { ...services, services, session, storage: services.openStorage(RECORD_STORAGE_NAME) };
}

const getStatus = (session: Session) => session.status.getValue();
const cleanupTask = jest.fn(async () => undefined);

beforeAll(() => CLEANUP_TASKS.push(cleanupTask));

describe('launch', () => {
  it('overwrites nothing while the keychain is unreadable', async () => {
    const { services, keychain, storage } = await createSignedInDevice();
    const contents = [...keychain.items, ...storage.entries];
    keychain.isReadable = false;

    expect(getStatus(await launch(services))).toBe('storageUnavailable');
    expect([...keychain.items, ...storage.entries]).toEqual(contents);
  });

  it('keeps the running session when the app is mounted again', async () => {
    const { services } = await createSignedInDevice();
    const stopSession = getSession(services).start();
    await waitFor(() => expect(getStatus(getSession(services))).toBe('signedIn'));
    stopSession();

    getSession(services).start();
    expect(getStatus(getSession(services))).toBe('signedIn');
  });

  it('discards keychain items that survived a reinstall', async () => {
    const { services, keychain, storage } = await createSignedInDevice();
    const previousSecrets = [...keychain.items.values()];
    storage.entries.clear();

    expect(getStatus(await launch(services))).toBe('signedOut');
    expect([...keychain.items.values()].filter(secret => previousSecrets.includes(secret))).toEqual(
      [],
    );
  });

  it('erases the anonymous account whose tokens survived a reinstall', async () => {
    const { services, http, storage } = await createSignedInDevice();
    storage.entries.clear();
    await launch(services);

    await waitFor(() => expect(http.accounts.profilesById.size).toBe(0));
  });

  it('keeps records whose key is lost until the user discards them', async () => {
    const { services, keychain, storage } = await createSignedInDevice();
    keychain.items.delete('dataKey');

    expect(getStatus(await launch(services))).toBe('keyLost');
    expect(storage.entries.has('value/place')).toBe(true);
  });

  it('keeps the account when only the data key is lost', async () => {
    const { services, keychain } = await createSignedInDevice();
    keychain.items.delete('dataKey');
    const session = await launch(services);
    await session.discardUnreadableRecords();

    await expect(session.api.get('/profile')).resolves.toMatchObject({ id: 'user-1' });
  });
});

describe('sign-out', () => {
  it('leaves only a new data key and its check value', async () => {
    const { session, keychain, storage } = await createSignedInDevice();
    const previousDataKey = keychain.items.get('dataKey');
    await session.signOut();

    expect([...keychain.items.keys(), ...storage.entries.keys()]).toEqual(['dataKey', 'keyCheck']);
    expect(keychain.items.get('dataKey')).not.toBe(previousDataKey);
  });

  it('erases the phone while offline', async () => {
    const { session, services, network } = await createSignedInDevice();
    network.setOnline(false);
    await session.signOut();

    expect(getStatus(await launch(services))).toBe('signedOut');
  });

  it('revokes the session on the server', async () => {
    const { session, http } = await createSignedInDevice();
    await session.signOut();
    expect(http.accounts.sessions).toMatchObject([{ isRevoked: true }]);
  });

  it('revokes the session although a cleanup task fails', async () => {
    const { session, http } = await createSignedInDevice();
    cleanupTask.mockRejectedValueOnce(new Error('The file is locked.'));
    await session.signOut();
    expect(http.accounts.sessions).toMatchObject([{ isRevoked: true }]);
  });

  it('erases the anonymous account on reconnection after an offline sign-out', async () => {
    const { session, http, network } = await createSignedInDevice();
    network.setOnline(false);
    await session.signOut();
    session.start();
    network.setOnline(true);
    await waitFor(() => expect(http.accounts.profilesById.size).toBe(0));
  });

  it('erases the anonymous account after the app was killed during the cleanup', async () => {
    const { session, services, http } = await createSignedInDevice();
    await new Promise<void>(resolve => {
      cleanupTask.mockImplementationOnce(() => new Promise(() => resolve()));
      void session.signOut();
    });
    await launch(services);

    await waitFor(() => expect(http.accounts.profilesById.size).toBe(0));
  });

  it('keeps the server session when the phone cannot be erased', async () => {
    const { session, http, storage } = await createSignedInDevice();
    storage.isWritable = false;
    await session.signOut();
    expect(http.accounts.sessions).toMatchObject([{ isRevoked: false }]);
  });

  it('repeats a failed cleanup task on the next launch', async () => {
    const { session, services } = await createSignedInDevice();
    cleanupTask.mockClear().mockRejectedValueOnce(new Error('The file is locked.'));
    await session.signOut();

    expect(getStatus(await launch(services))).toBe('signedOut');
    expect(cleanupTask).toHaveBeenCalledTimes(2);
  });

  it('aborts the requests in flight', async () => {
    const { session, http } = await createSignedInDevice();
    const requestReceived = new Promise<void>(resolve =>
      http.addHandlers({ 'GET /export': () => new Promise(() => resolve()) }),
    );
    const outcome = session.api.get('/export').catch(error => error);
    await requestReceived;
    await session.signOut();
    expect(await outcome).toMatchObject({ kind: 'aborted' });
  });
});

it("keeps the phone's records when the server rejects the session", async () => {
  const { session, services, http } = await createSignedInDevice();
  http.accounts.revokeSessions();
  await expect(session.api.get('/profile')).rejects.toThrow('invalid_refresh_token');

  const restartedSession = await launch(services);
  expect(getStatus(restartedSession)).toBe('sessionEnded');
  expect(restartedSession.store.getValue(storedPlace)).toEqual(LABELLED_PARIS);
});

it("removes the previous account's recipes when another account signs in", async () => {
  const { session } = await createSignedInDevice();
  const recipes = session.store.getCollection(storedRecipes);
  await recipes.put(buildSavedRecipe());
  await session.signIn(await session.api.post('/auth/anonymous', { body: {} }), null);
  expect(await recipes.getAll()).toEqual([]);
});

describe('deletion', () => {
  it.each([429, 500])('deletes nothing after a refusal with status %i', async status => {
    const { session, services, http } = await createSignedInDevice();
    http.refuse('DELETE /account', { status });
    await expect(session.deleteAccount()).rejects.toMatchObject({ status });

    const restartedSession = await launch(services);
    expect(getStatus(restartedSession)).toBe('signedIn');
    expect(restartedSession.store.getValue(storedPlace)).toEqual(LABELLED_PARIS);
  });

  it('finishes after a lost response and a restart, with an expired token', async () => {
    const { session, services, http, storage } = await createSignedInDevice();
    http.dropResponse('DELETE /account', { times: 1 });
    await expect(session.deleteAccount()).rejects.toMatchObject({ kind: 'offline' });
    http.accounts.expireAccessTokens();

    const restartedSession = await launch(services);
    expect(getStatus(restartedSession)).toBe('deletionPending');
    await restartedSession.deleteAccount();
    expect([...storage.entries.keys()]).toEqual(['keyCheck']);
  });

  it.each([
    ['a gateway timeout', 504, '<html>Gateway Timeout</html>'],
    ['a captive portal page', 200, '<html>Hotel Wi-Fi</html>'],
    ['a captive portal that answers in JSON', 200, '{"status":"login required"}'],
  ])('stays pending after %s', async (_description, status, body) => {
    const { session, http } = await createSignedInDevice();
    http.respondWith('DELETE /account', { status, body });
    await expect(session.deleteAccount()).rejects.toMatchObject({ kind: 'server' });
    expect(getStatus(session)).toBe('deletionPending');
  });

  it('stays pending when the repeated request is refused', async () => {
    const { session, http } = await createSignedInDevice();
    http.dropResponse('DELETE /account');
    await expect(session.deleteAccount()).rejects.toMatchObject({ kind: 'offline' });
    http.refuse('DELETE /account', { status: 503 });
    await expect(session.deleteAccount()).rejects.toMatchObject({ status: 503 });
    expect(getStatus(session)).toBe('deletionPending');
  });

  it('does not report a deletion when the session was revoked first', async () => {
    const { session, http } = await createSignedInDevice();
    http.accounts.revokeSessions();
    await expect(session.deleteAccount()).rejects.toThrow('invalid_refresh_token');
    expect(getStatus(session)).toBe('sessionEnded');
  });
});
