import { createFakeServices } from '../../../test/createFakeServices';
import { seedAccount } from '../../../test/seedAccount';

async function createClient() {
  const services = createFakeServices();
  const { api } = await seedAccount(services, { language: 'fr' });
  return { ...services, api };
}

const wait = (delayMs: number) => new Promise(resolve => setTimeout(resolve, delayMs));
const FILE = { uri: 'file:///audio.m4a', name: 'audio.m4a', type: 'audio/mp4' };

afterEach(() => jest.useRealTimers());

it('sends the token and the language, and no other header', async () => {
  const { api, http } = await createClient();
  await api.get('/profile');
  expect(http.getRequests('GET /profile')[0]?.headers).toEqual({
    Authorization: 'Bearer access-0',
    'Accept-Language': 'fr',
  });
});

it('encodes user text in a query string', async () => {
  const { api, http } = await createClient();
  const send = jest.spyOn(http, 'send').mockResolvedValue({ status: 200, body: '[]' });
  await api.get('/places/search', { params: { query: { q: 'a&b=c#?' } } });
  expect(send.mock.calls[0]?.[0].path).toBe('/places/search?q=a%26b%3Dc%23%3F');
});

it('rejects with the message of a refusal', async () => {
  const { api, http } = await createClient();
  http.refuse('GET /profile', { status: 429, message: 'Too many requests.' });
  await expect(api.get('/profile')).rejects.toMatchObject({
    kind: 'refusal',
    serverMessage: 'Too many requests.',
  });
});

it.each([
  [502, '<html>Bad Gateway</html>'],
  [200, '<html>Hotel Wi-Fi</html>'],
  [200, ''],
  [403, 'null'],
])('reports status %i with body %j as a server error', async (status, body) => {
  const { api, http } = await createClient();
  http.respondWith('GET /profile', { status, body });
  await expect(api.get('/profile')).rejects.toMatchObject({ kind: 'server' });
});

it('reports a failed connection as offline', async () => {
  const { api, network } = await createClient();
  network.setOnline(false);
  await expect(api.get('/profile')).rejects.toMatchObject({ kind: 'offline' });
});

it("reports the caller's abort", async () => {
  const { api, http } = await createClient();
  http.delay('GET /profile');
  const controller = new AbortController();
  const request = api.get('/profile', { signal: controller.signal });
  setTimeout(() => controller.abort());
  await expect(request).rejects.toMatchObject({ kind: 'aborted' });
});

it('times out after 30 seconds without a response', async () => {
  const { api, http } = await createClient();
  jest.useFakeTimers();
  http.delay('GET /profile');
  const onError = jest.fn();
  api.get('/profile').catch(onError);

  await jest.advanceTimersByTimeAsync(29_999);
  expect(onError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ kind: 'timeout' }));
});

it('restarts the timeout with each stream event', async () => {
  const { api, http } = await createClient();
  jest.useFakeTimers();
  http.addHandlers({
    'POST /chat': async ({ emit }) => {
      for (const text of ['a', 'b', 'c']) {
        await wait(20_000);
        emit({ text });
      }
    },
  });
  const onEvent = jest.fn();
  const stream = api.stream('/chat', { body: {}, onEvent });

  await jest.advanceTimersByTimeAsync(60_000);
  await stream;
  expect(onEvent.mock.calls.flat()).toEqual([{ text: 'a' }, { text: 'b' }, { text: 'c' }]);
});

it('refreshes an expired token for a stream', async () => {
  const { api, http } = await createClient();
  http.addHandlers({ 'POST /chat': ({ emit }) => emit({ text: 'a' }) });
  http.accounts.expireAccessTokens();
  const onEvent = jest.fn();
  await api.stream('/chat', { body: {}, onEvent });
  expect(onEvent.mock.calls).toEqual([[{ text: 'a' }]]);
});

it('refreshes an expired token for an upload', async () => {
  const { api, http } = await createClient();
  http.addHandlers({ 'POST /chat': () => undefined });
  http.accounts.expireAccessTokens();
  await api.upload('/chat', { fields: {}, files: { audio: FILE } });
  expect(http.getRequests('POST /chat')[1]).toMatchObject({
    headers: { Authorization: 'Bearer access-1' },
    form: { files: { audio: FILE } },
  });
});
