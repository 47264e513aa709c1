import { fireEvent, screen } from '@testing-library/react-native';

import { renderSignedInApp } from '../../../test/renderApp';
import { pressButton } from '../../../test/userActions';

async function openMemory(...texts: string[]) {
  const services = await renderSignedInApp({
    arrange: context => texts.forEach(text => context.services.http.memory.addFact({ text })),
  });
  fireEvent.press(screen.getByRole('tab', { name: 'More' }));
  await pressButton(/^Memory/);
  await screen.findByRole('switch', { name: 'Remember me' });
  return services;
}

async function saveFact(text: string) {
  fireEvent.changeText(await screen.findByLabelText('Fact'), text);
  await pressButton('Save');
}

test('adds a fact', async () => {
  await openMemory('Vegetarian');

  await pressButton('Add a fact');
  await saveFact('Keeps Shabbat');

  expect(await screen.findByText('Keeps Shabbat')).toBeOnTheScreen();
});

test('a full memory shows the server’s message and keeps the typed text', async () => {
  const { http } = await openMemory('Vegetarian');
  http.refuse('POST /memory', { status: 409, message: 'Delete one to make room.' });

  await pressButton('Add a fact');
  await saveFact('Keeps Shabbat');

  expect(await screen.findByText('Delete one to make room.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Fact')).toHaveDisplayValue('Keeps Shabbat');
});

test('edits a fact', async () => {
  await openMemory('Vegetarian');

  await pressButton(/^Vegetarian/);
  await saveFact('Vegan');

  expect(await screen.findByText('Vegan')).toBeOnTheScreen();
});

test('Undo restores the last fact after its deletion', async () => {
  await openMemory('Vegetarian');
  await pressButton('Forget “Vegetarian”');
  await screen.findByText('Nothing remembered yet');

  await pressButton('Undo');

  expect(await screen.findByText('Vegetarian')).toBeOnTheScreen();
});

test('Forget everything empties the list after a confirmation', async () => {
  await openMemory('Vegetarian', 'Sephardi');

  await pressButton('Forget everything');
  await screen.findByText('Forget everything?');
  fireEvent.press(screen.getByLabelText('Forget everything'));

  expect(await screen.findByText('Nothing remembered yet')).toBeOnTheScreen();
});

test('the toggle stays on when the server refuses to turn memory off', async () => {
  const { http } = await openMemory();
  http.refuse('PATCH /profile');

  fireEvent.press(screen.getByRole('switch', { name: 'Remember me' }));

  await screen.findByText('The request was refused.');
  expect(await screen.findByRole('switch', { checked: true })).toBeOnTheScreen();
});
