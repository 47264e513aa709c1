import { act, screen } from '@testing-library/react-native';

import { askQuestion } from '../../../test/askSteps';
import { renderSignedInApp } from '../../../test/renderApp';
import { pressButton } from '../../../test/userActions';

const URGENT_QUESTION = 'I want to hurt myself';

async function callCrisisLine() {
  await pressButton('In an emergency');
  await pressButton(/crisis line/);
}

test('emergency help calls the local number even when the model fails', async () => {
  const { http, links } = await renderSignedInApp();
  http.chat.questionNotices = ['emergency'];
  http.chat.continueStream = () => undefined;
  await askQuestion(URGENT_QUESTION);

  await pressButton(/crisis line/);

  expect(links.openedUrls).toEqual(['tel:3114']);
});

test('the numbers are reachable when the server is down', async () => {
  const { http, links } = await renderSignedInApp();
  http.drop('POST /chat');
  await askQuestion(URGENT_QUESTION);

  await callCrisisLine();

  expect(links.openedUrls).toEqual(['tel:3114']);
});

test('the numbers are reachable while the server does not respond', async () => {
  const { http, links } = await renderSignedInApp();
  http.delay('POST /chat');
  await askQuestion(URGENT_QUESTION);

  await callCrisisLine();

  expect(links.openedUrls).toEqual(['tel:3114']);
});

test('the numbers are reachable when the user is rate-limited', async () => {
  const { http, links } = await renderSignedInApp();
  http.refuse('POST /chat', { status: 429, code: 'rate_limited' });
  await askQuestion(URGENT_QUESTION);

  await callCrisisLine();

  expect(links.openedUrls).toEqual(['tel:3114']);
});

test('the numbers are reachable from the Ask tab while offline', async () => {
  const { network, links } = await renderSignedInApp();
  act(() => network.setOnline(false));

  await callCrisisLine();

  expect(links.openedUrls).toEqual(['tel:3114']);
});

test('the numbers are reachable from a thread while offline', async () => {
  const { network, links } = await renderSignedInApp();
  await askQuestion();
  await screen.findByText('Views differ');
  act(() => network.setOnline(false));

  await callCrisisLine();

  expect(links.openedUrls).toEqual(['tel:3114']);
});
