import { createFakeServices } from '../../../test/createFakeServices';
import { seedAccount } from '../../../test/seedAccount';
import type { Schemas } from '../api/apiClient';
import { createQueryClient } from '../query/queryClient';
import { ChatClient } from './chatClient';
import { storedUnsentQuestions } from './storedUnsentQuestions';

async function createClient() {
  const services = createFakeServices();
  const { api, store } = await seedAccount(services);
  const chat = new ChatClient({ api, store, queryClient: createQueryClient() }, services.clock);
  const readUnsentQuestions = () => store.readValue(storedUnsentQuestions);
  return { services, chat, readUnsentQuestions };
}

/** Asks a question whose stream stays open after its sources. */
async function openStream() {
  const { services, chat, readUnsentQuestions } = await createClient();
  jest.useFakeTimers();
  const emitEvent = await new Promise<(event: Schemas['ChatEvent']) => void>(resolve => {
    services.http.chat.continueStream = emit => new Promise(() => resolve(emit));
    chat.startConversation('Why?');
  });
  const getAttempt = () => chat.attempts.getValue()[0]!;
  return { chat, http: services.http, emitEvent, getAttempt, readUnsentQuestions };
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

test('a question is stored while the server has not confirmed it', async () => {
  const { services, chat, readUnsentQuestions } = await createClient();
  services.http.delay('POST /chat');

  chat.startConversation('Why?');

  expect(await readUnsentQuestions()).toMatchObject([{ text: 'Why?' }]);
  chat.dispose();
});

test('a question that the server has confirmed is no longer stored', async () => {
  const { readUnsentQuestions } = await openStream();

  expect(await readUnsentQuestions()).toEqual([]);
});
