import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Keyboard } from 'react-native';

import { askQuestion, QUESTION } from '../../../test/askSteps';
import type { FakeServices } from '../../../test/createFakeServices';
import { VERSE, VERSE_DETAIL } from '../../../test/factories/chat';
import { renderApp, renderSignedInApp } from '../../../test/renderApp';
import { pressButton } from '../../../test/userActions';
import * as textLanguage from '../../domain/chat/textLanguage';
import type { Schemas } from '../../services/api/apiClient';

const RABBI_SUGGESTION = 'For your own situation, ask your rabbi.';

/** Keeps the next stream open after its sources. Returns a function that sends text on it. */
function holdStream({ http }: FakeServices): (text: string) => void {
  let emitEvent: (event: Schemas['ChatEvent']) => void;
  http.chat.continueStream = emit => {
    emitEvent = emit;
    http.chat.continueStream = undefined;
    return new Promise(() => undefined);
  };
  return text => act(() => emitEvent({ type: 'text', text, newSources: [] }));
}

afterEach(() => jest.restoreAllMocks());

test('shows an answer with its tags, views, sources and rabbi suggestion', async () => {
  await renderSignedInApp();

  await askQuestion();

  expect(await screen.findByText(RABBI_SUGGESTION)).toBeOnTheScreen();
  for (const text of ['Conservative', 'Views differ', /Not permitted/, 'Sources', VERSE.title]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('shows the consulted sources before any text', async () => {
  holdStream(await renderSignedInApp());

  await askQuestion();

  expect(await screen.findByText('Consulting')).toBeOnTheScreen();
  expect(screen.getByText(VERSE.title)).toBeOnTheScreen();
});

test('a citation mark opens the passage in Hebrew and translation, with its credit', async () => {
  await renderSignedInApp();
  await askQuestion();
  await screen.findByText(RABBI_SUGGESTION);

  fireEvent.press(screen.getByRole('link', { name: 'Source 2: Exodus 35:3' }));

  expect(await screen.findByText(VERSE_DETAIL.hebrew!.text)).toBeOnTheScreen();
  expect(screen.getByText(VERSE_DETAIL.translation!.text)).toBeOnTheScreen();
  expect(screen.getByText(VERSE_DETAIL.credit)).toBeOnTheScreen();
});

test('arriving text re-renders only its own message', async () => {
  const services = await renderSignedInApp();
  await askQuestion();
  await screen.findByText(RABBI_SUGGESTION);
  const sendText = holdStream(services);
  await askQuestion('And by bicycle?');
  await screen.findByText('Consulting');
  // Every question and every answer calls this function when it renders.
  const detectTextLanguage = jest.spyOn(textLanguage, 'detectTextLanguage');

  sendText('Opinions vary');

  expect(detectTextLanguage.mock.calls.map(([text]) => text)).toEqual(['Opinions vary']);
});

test('sending a follow-up closes the keyboard, which would cover the answer', async () => {
  await renderSignedInApp();
  await askQuestion();
  await screen.findByText(RABBI_SUGGESTION);
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await askQuestion('And by bicycle?');

  expect(dismissKeyboard).toHaveBeenCalled();
});

test('a complete answer is announced to screen readers', async () => {
  const { http } = await renderSignedInApp();
  const releaseRequest = http.delay('POST /chat');
  await askQuestion();
  await screen.findByLabelText('Writing the answer');
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();

  releaseRequest();

  await waitFor(() => expect(announce.mock.calls).toEqual([['The answer is ready.']]));
});

test('Stop keeps the text that arrived and offers Retry', async () => {
  const sendText = holdStream(await renderSignedInApp());
  await askQuestion();
  await screen.findByText('Consulting');
  sendText('Opinions vary');

  await pressButton('Stop generating');

  expect(await screen.findByText('Stopped before the end.')).toBeOnTheScreen();
  expect(screen.getByText('Opinions vary')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
});

test('an error event shows the server’s message and hides the partial text', async () => {
  const { http } = await renderSignedInApp();
  http.chat.continueStream = emit => {
    emit({ type: 'text', text: 'It is permitted unless', newSources: [] });
    emit({ type: 'error', error: { code: 'model_busy', message: 'The assistant is busy.' } });
  };

  await askQuestion();

  expect(await screen.findByText('The assistant is busy.')).toBeOnTheScreen();
  expect(screen.queryByText('It is permitted unless')).not.toBeOnTheScreen();
});

test('a stream that ends without its message fails', async () => {
  const { http } = await renderSignedInApp();
  http.chat.continueStream = () => undefined;

  await askQuestion();

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('Retry repeats the message id and shows one answer', async () => {
  const { http } = await renderSignedInApp();
  http.drop('POST /chat', { times: 1 });
  await askQuestion();

  await pressButton('Retry');

  expect(await screen.findAllByText(RABBI_SUGGESTION)).toHaveLength(1);
  const [firstRequest, secondRequest] = http.getRequests('POST /chat');
  expect(secondRequest?.body).toEqual(firstRequest?.body);
});

test('a question that was not sent survives a restart', async () => {
  const services = await renderSignedInApp();
  services.http.drop('POST /chat', { times: 1 });
  await askQuestion();
  await screen.findByRole('button', { name: 'Retry' });
  screen.unmount();
  renderApp(services);

  await pressButton(/Not sent/);
  await pressButton('Retry');

  expect(await screen.findByText(RABBI_SUGGESTION)).toBeOnTheScreen();
});

test('a conversation that was not sent can be deleted but not renamed', async () => {
  const { http } = await renderSignedInApp();
  http.drop('POST /chat');
  await askQuestion();
  await screen.findByRole('button', { name: 'Retry' });

  await pressButton('More options');

  expect(await screen.findByRole('button', { name: 'Delete' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Rename' })).not.toBeOnTheScreen();
});

test('a past thread is readable offline after a restart', async () => {
  const services = await renderSignedInApp();
  await askQuestion();
  await screen.findByText(RABBI_SUGGESTION);
  await waitFor(() => expect(services.http.getRequests('GET /conversations')).toHaveLength(2));
  screen.unmount();
  services.network.setOnline(false);
  renderApp(services);

  await pressButton(new RegExp(QUESTION));

  expect(await screen.findByText(RABBI_SUGGESTION)).toBeOnTheScreen();
});

test('an answer that names an unverified reference carries a warning', async () => {
  const { http } = await renderSignedInApp();
  http.chat.answer.notices = ['unverified_reference'];

  await askQuestion();

  expect(await screen.findByText(/couldn’t verify/)).toBeOnTheScreen();
});

test('an answer about times shows the times that the phone computed', async () => {
  const { http } = await renderSignedInApp();
  http.chat.answer.action = 'times';

  await askQuestion();

  expect(await screen.findByText('18:46')).toBeOnTheScreen();
});

test('shows what was remembered from a question', async () => {
  const { http } = await renderSignedInApp();
  await askQuestion('I’m vegetarian');
  await screen.findByText(RABBI_SUGGESTION);

  http.memory.addFact({ text: 'Vegetarian', messageId: http.chat.messages[0]?.questionId });

  expect(await screen.findByText('Remembered: Vegetarian', {}, { timeout: 10_000 })).toBeVisible();
});
