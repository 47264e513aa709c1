import { createFakeServices } from '../../../test/createFakeServices';
import { seedAccount } from '../../../test/seedAccount';
import type { Schemas } from '../api/apiClient';
import { createQueryClient } from '../query/queryClient';
import { ChatClient } from './chatClient';

/** Asks a question whose stream stays open after its sources. */
async function openStream() {
  const services = createFakeServices();
  const { api, store } = await seedAccount(services);
  const chat = new ChatClient({ api, store, queryClient: createQueryClient() }, services.clock);
  jest.useFakeTimers();
  const emitEvent = await new Promise<(event: Schemas['ChatEvent']) => void>(resolve => {
    services.http.chat.continueStream = emit => new Promise(() => resolve(emit));
    chat.startConversation('Why?');
  });
  return { chat, http: services.http, emitEvent, getAttempt: () => chat.attempts.getValue()[0]! };
}

afterEach(() => jest.useRealTimers());

test('an attempt fails after 30 seconds without an event', async () => {
  const { getAttempt } = await openStream();

  await jest.advanceTimersByTimeAsync(30_000);

  expect(getAttempt()).toMatchObject({ status: 'failed', error: { kind: 'timeout' } });
});

test('an answer that is still arriving does not time out', async () => {
  const { emitEvent, getAttempt } = await openStream();

  await jest.advanceTimersByTimeAsync(29_000);
  emitEvent({ type: 'text', text: 'Because', newSources: [] });
  await jest.advanceTimersByTimeAsync(29_000);

  expect(getAttempt().status).toBe('sending');
});

test('a second Retry during an attempt sends no request', async () => {
  const { chat, http, getAttempt } = await openStream();

  await chat.requestAnswer(getAttempt().question);

  expect(http.getRequests('POST /chat')).toHaveLength(1);
});
