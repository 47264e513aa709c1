import { waitFor } from '@testing-library/react-native';

import { createFakeServices } from '../../../test/createFakeServices';
import { seedAccount } from '../../../test/seedAccount';
import { Session } from '../account/session';

async function createExpiredSession() {
  const services = createFakeServices();
  const session = await seedAccount(services);
  services.http.accounts.expireAccessTokens();
  const restart = async () => {
    const restartedSession = new Session({ ...services });
    await restartedSession.restore();
    return restartedSession;
  };
  const waitForRefresh = () =>
    waitFor(() => expect(services.http.getRequests('POST /auth/refresh')).toHaveLength(1));
  return { ...services, session, api: session.api, restart, waitForRefresh };
}

const PROFILE = { id: 'user-1' };

it('answers 20 parallel 401s with one refresh', async () => {
  const { api, http } = await createExpiredSession();
  const profiles = await Promise.all(Array.from({ length: 20 }, () => api.get('/profile')));
  expect(profiles).toMatchObject(Array(20).fill(PROFILE));
  expect(http.getRequests('POST /auth/refresh')).toHaveLength(1);
});

it('reuses the new tokens for a 401 that arrives after the refresh', async () => {
  const { api, http } = await createExpiredSession();
  const release = http.delay('GET /export', { times: 1 });
  const lateRequest = api.get('/export');
  await api.get('/profile');
  release();
  await expect(lateRequest).resolves.toMatchObject({ profile: PROFILE });
  expect(http.getRequests('POST /auth/refresh')).toHaveLength(1);
});

it('refreshes only once when the retry gets a 401 too', async () => {
  const { api, http, session } = await createExpiredSession();
  http.refuse('GET /profile', { status: 401, code: 'invalid_access_token' });
  await expect(api.get('/profile')).rejects.toMatchObject({ kind: 'refusal', status: 401 });
  expect(http.getRequests('GET /profile')).toHaveLength(2);
  expect(session.status.getValue()).toBe('signedIn');
});

it('keeps the account after a lost refresh response and a restart', async () => {
  const { api, http, restart } = await createExpiredSession();
  http.dropResponse('POST /auth/refresh', { times: 1 });
  await expect(api.get('/profile')).rejects.toMatchObject({ kind: 'offline' });
  await expect((await restart()).api.get('/profile')).resolves.toMatchObject(PROFILE);
});

it('restarts with the newest tokens after several refreshes', async () => {
  const { api, http, restart } = await createExpiredSession();
  for (let refreshCount = 0; refreshCount < 3; refreshCount++) {
    await api.get('/profile');
    http.accounts.expireAccessTokens();
  }
  await expect((await restart()).api.get('/profile')).resolves.toMatchObject(PROFILE);
});

it('does not use tokens that the keychain failed to store', async () => {
  const { api, http, keychain } = await createExpiredSession();
  keychain.isWritable = false;
  await expect(api.get('/profile')).rejects.toThrow('not writable');
  expect(http.getRequests('GET /profile')).toHaveLength(1);
});

it('keeps the account after repeated keychain write failures and a restart', async () => {
  const { api, keychain, restart } = await createExpiredSession();
  keychain.isWritable = false;
  await expect(api.get('/profile')).rejects.toThrow('not writable');
  await expect(api.get('/profile')).rejects.toThrow('not writable');
  keychain.isWritable = true;
  await expect((await restart()).api.get('/profile')).resolves.toMatchObject(PROFILE);
});

it.each([
  ['a server error', 500, '{"code":"internal_error","message":"Error"}'],
  ['a rate limit', 429, '{"code":"rate_limited","message":"Wait"}'],
  ['a gateway error', 502, '<html>Bad Gateway</html>'],
  ['a captive portal page', 200, '<html>Hotel Wi-Fi</html>'],
  ['a captive portal 401', 401, '<html>Log in</html>'],
  ['a proxy 401 with a JSON body', 401, '{"code":"unauthorized","message":"Log in"}'],
  ['JSON without tokens', 200, '{"status":"ok"}'],
])('keeps the session when a refresh gets %s', async (_description, status, body) => {
  const { api, http, session } = await createExpiredSession();
  http.respondWith('POST /auth/refresh', { status, body }, { times: 1 });
  await expect(api.get('/profile')).rejects.toMatchObject({ status });
  expect(session.status.getValue()).toBe('signedIn');
  await expect(api.get('/profile')).resolves.toMatchObject(PROFILE);
});

it('ends the session after a true replay of a refresh token', async () => {
  const { api, http, session } = await createExpiredSession();
  await api.get('/profile');
  http.accounts.expireAccessTokens();
  await api.get('/profile');

  const replay = api.post('/auth/refresh', {
    body: { refreshToken: 'refresh-0' },
    omitToken: true,
  });
  await expect(replay).rejects.toMatchObject({ code: 'invalid_refresh_token' });

  await expect(api.get('/profile')).rejects.toMatchObject({ code: 'invalid_refresh_token' });
  expect(session.status.getValue()).toBe('sessionEnded');
});

it('stays signed out after a sign-out during a refresh', async () => {
  const { api, http, session, restart, waitForRefresh } = await createExpiredSession();
  http.drop('POST /auth/sign-out');
  const release = http.delay('POST /auth/refresh');
  const outcome = api.get('/profile').catch(error => error);
  await waitForRefresh();

  const signOut = session.signOut();
  release();
  await signOut;

  expect(await outcome).toMatchObject({ kind: 'aborted' });
  expect((await restart()).status.getValue()).toBe('signedOut');
});

it('does not repeat a request with the tokens of another account', async () => {
  const { api, http, session, waitForRefresh } = await createExpiredSession();
  const release = http.delay('POST /auth/refresh');
  const outcome = api.delete('/account').catch(error => error);
  await waitForRefresh();

  http.drop('POST /auth/sign-out');
  await session.signIn(await api.post('/auth/anonymous', { body: {} }), null);
  release();

  expect(await outcome).toMatchObject({ kind: 'aborted' });
  await expect(api.get('/profile')).resolves.toMatchObject({ id: 'user-2' });
});
