import { fireEvent, screen } from '@testing-library/react-native';

import { askQuestion } from '../../../test/askSteps';
import { renderSignedInApp } from '../../../test/renderApp';
import { pressButton } from '../../../test/userActions';

async function openAnswerMenu() {
  const services = await renderSignedInApp();
  await askQuestion();
  fireEvent(await screen.findByText('Views differ'), 'longPress');
  return services;
}

test('Copy gives plain text with the sources and the rabbi suggestion', async () => {
  const { clipboard } = await openAnswerMenu();

  await pressButton('Copy');

  expect(clipboard.text.split('\n').filter(Boolean)).toEqual([
    'Only to synagogue.[1]',
    'Orthodox Not permitted.[2]',
    '[1] A Responsum on the Sabbath (Rabbinical Assembly, 1950)',
    '[2] Exodus 35:3 (Tanakh)',
    'For your own situation, ask your rabbi.',
  ]);
});

test('Copy says that a stopped answer is incomplete', async () => {
  const { clipboard } = await renderSignedInApp({
    arrange: ({ services }) => {
      services.http.chat.addExchange('driving', 'Driving').status = 'stopped';
    },
  });
  await pressButton(/Driving/);
  await pressButton('Answer options');

  await pressButton('Copy');

  expect(clipboard.text).toContain('Stopped before the end.');
});

test('Save to memory proposes the opening of the answer', async () => {
  const { http } = await openAnswerMenu();

  await pressButton('Save to memory');
  await pressButton('Save');

  await screen.findByText('Saved to memory');
  expect(http.memory.facts).toMatchObject([{ text: 'Only to synagogue.', origin: 'manual' }]);
});

test('Report sends the reason and the comment', async () => {
  const { http } = await openAnswerMenu();

  await pressButton('Report');
  fireEvent.press(await screen.findByRole('radio', { name: 'It’s incorrect' }));
  fireEvent.changeText(screen.getByLabelText('Details (optional)'), 'Outdated');
  await pressButton('Send report');

  await screen.findByText('Thank you. Your report was sent.');
  expect(http.getRequests('PUT /messages/{message_id}/report')).toMatchObject([
    { body: { reason: 'incorrect', comment: 'Outdated' } },
  ]);
});
