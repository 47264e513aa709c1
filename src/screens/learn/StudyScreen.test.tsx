import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp, renderSignedInApp } from '../../../test/renderApp';
import { openTab, pressButton } from '../../../test/userActions';

async function openDeck() {
  await openTab('Learn');
  await pressButton(/^Blessings over food/);
  await screen.findByLabelText('1 of 12');
}

test('a tap shows the answer', async () => {
  await renderSignedInApp();
  await openDeck();
  expect(screen.queryByText(/Said before bread/)).toBeNull();

  await pressButton(/Hamotzi/);

  expect(screen.getByText(/Said before bread/)).toBeOnTheScreen();
});

test('two presses on one card count once', async () => {
  await renderSignedInApp();
  await openDeck();

  fireEvent.press(screen.getByRole('button', { name: 'Know' }));
  fireEvent.press(screen.getByRole('button', { name: 'Review' }));
  await screen.findByLabelText('2 of 12');
  await pressButton('Back');

  expect(await screen.findByText('1 of 12 known')).toBeOnTheScreen();
});

test('Undo returns the card and its progress', async () => {
  await renderSignedInApp();
  await openDeck();
  await pressButton('Review');

  await pressButton('Undo');
  await screen.findByLabelText('1 of 12');
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Blessings over food' })).toHaveTextContent(
    /12 cards/,
  );
});

test('progress survives a restart without a connection', async () => {
  const services = await renderSignedInApp();
  await openDeck();
  await pressButton('Review');
  await screen.findByLabelText('2 of 13');
  await pressButton('Back');
  await screen.findByText(/1 to review/);

  screen.unmount();
  services.network.setOnline(false);
  renderApp(services);
  await openTab('Learn');

  expect(await screen.findByText('0 of 12 known · 1 to review')).toBeOnTheScreen();
});
