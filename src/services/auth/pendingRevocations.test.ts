import { createFakeServices } from '../../../test/createFakeServices';
import { Session } from '../account/session';

const ROUTE = 'POST /auth/sign-out';

async function createAbandonedAccount() {
  const services = createFakeServices();
  const { api, revocations } = new Session(services);
  const { refreshToken } = await api.post('/auth/anonymous', { body: {} });
  return { ...services, services, revocations, refreshToken };
}

it('repeats a failed revocation after a restart', async () => {
  const { services, http, revocations, refreshToken } = await createAbandonedAccount();
  http.drop(ROUTE, { times: 1 });
  await revocations.add(refreshToken);
  expect(http.accounts.profilesById.size).toBe(1);

  await new Session({ ...services }).revocations.retryAll();
  expect(http.accounts.profilesById.size).toBe(0);
});

it('removes the token from the keychain once the server confirms', async () => {
  const { keychain, revocations, refreshToken } = await createAbandonedAccount();
  await revocations.add(refreshToken);
  expect(keychain.items.size).toBe(0);
});

it('keeps the token when a captive portal answers', async () => {
  const { http, keychain, revocations, refreshToken } = await createAbandonedAccount();
  http.respondWith(ROUTE, { status: 200, body: '{"status":"login required"}' });
  await revocations.add(refreshToken);
  expect(keychain.items.get('pendingRevocations')).toContain(refreshToken);
});

it('sends the request when the keychain is not writable', async () => {
  const { http, keychain, revocations, refreshToken } = await createAbandonedAccount();
  keychain.isWritable = false;
  await revocations.add(refreshToken);
  expect(http.accounts.profilesById.size).toBe(0);
});
