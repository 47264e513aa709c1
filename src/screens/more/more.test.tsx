import { act, screen, waitFor } from '@testing-library/react-native';

import { renderApp, renderSignedInApp } from '../../../test/renderApp';
import { openTab, pressAsyncButton, pressButton, selectOption } from '../../../test/userActions';

async function selectMovement(name: string) {
  await openTab('More');
  await pressButton(/^Movement/);
  await selectOption(name);
  await screen.findByRole('radio', { name, checked: true });
}

it('sends a changed movement to the server', async () => {
  const { http } = await renderSignedInApp({ movement: 'reform' });
  await selectMovement('Orthodox');
  await waitFor(() => expect(http.accounts.profilesById.get('user-1')?.movement).toBe('orthodox'));
});

it('sends a movement that was changed offline after a restart and a reconnection', async () => {
  const services = await renderSignedInApp({ movement: 'reform' });
  act(() => services.network.setOnline(false));
  await selectMovement('Orthodox');
  screen.unmount();
  renderApp(services);
  await screen.findByRole('tab', { name: 'More' });

  act(() => services.network.setOnline(true));
  await waitFor(() =>
    expect(services.http.accounts.profilesById.get('user-1')?.movement).toBe('orthodox'),
  );
});

it('applies a language at once', async () => {
  await renderSignedInApp();
  await openTab('More');
  await pressButton(/^Language/);
  await selectOption('עברית');
  expect(await screen.findByRole('heading', { name: 'שפה' })).toBeOnTheScreen();
});

it('keeps the appearance after a restart', async () => {
  const services = await renderSignedInApp();
  await openTab('More');
  await pressButton(/^Appearance/);
  await selectOption('Dark');
  await screen.findByRole('radio', { name: 'Dark', checked: true });
  screen.unmount();

  renderApp(services);
  await openTab('More');
  expect(await screen.findByText('Dark')).toBeOnTheScreen();
});

it('warns an anonymous user that sign-out is permanent, and offers e-mail and export', async () => {
  await renderSignedInApp();
  await openTab('More');
  await pressButton('Sign out');

  expect(await screen.findByText('Signing out is permanent')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add an e-mail first' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Export my data first' })).toBeOnTheScreen();
});

it('returns to onboarding after sign-out', async () => {
  await renderSignedInApp();
  await openTab('More');
  await pressButton('Sign out');
  await pressAsyncButton('Sign out and erase');
  expect(await screen.findByText('Ask anything about Jewish life')).toBeOnTheScreen();
});
