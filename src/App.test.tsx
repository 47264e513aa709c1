import { act, screen } from '@testing-library/react-native';

import { createFakeServices } from '../test/createFakeServices';
import { createRequest } from '../test/factories/calendar';
import { renderApp } from '../test/renderApp';
import { seedAccount } from '../test/seedAccount';
import { pressButton } from '../test/userActions';

async function createOnboardedDevice() {
  const services = createFakeServices();
  await seedAccount(services);
  return services;
}

const findTabBar = () => screen.findByRole('tab', { name: 'Calendar' });

it('opens the tabs offline', async () => {
  const services = await createOnboardedDevice();
  services.network.setOnline(false);
  renderApp(services);
  expect(await findTabBar()).toBeOnTheScreen();
});

it('recovers from an unreadable keychain on the return to the foreground', async () => {
  const services = await createOnboardedDevice();
  services.keychain.isReadable = false;
  renderApp(services);
  await screen.findByText('Shamash can’t open your data');

  services.keychain.isReadable = true;
  act(() => services.lifecycle.enterForeground());
  expect(await findTabBar()).toBeOnTheScreen();
});

it('explains data whose key is gone, and then starts over', async () => {
  const services = await createOnboardedDevice();
  services.keychain.items.clear();
  renderApp(services);
  await screen.findByText('The key to your data is gone');

  await pressButton('Clear them and continue');
  expect(await screen.findByText('Ask anything about Jewish life')).toBeOnTheScreen();
});

it('asks for a location when a notification opens the app after the key was lost', async () => {
  const services = await createOnboardedDevice();
  services.keychain.items.delete('dataKey');
  services.notifier.tap(createRequest({ id: 'candles', fireAt: 0, targetDate: '2027-02-05' }));
  renderApp(services);

  await pressButton('Clear them and continue');
  expect(await screen.findByLabelText('Search for a city')).toBeOnTheScreen();
});

it('returns to sign-in when the server rejects the refresh token', async () => {
  const services = await createOnboardedDevice();
  services.http.accounts.revokeSessions();
  renderApp(services);
  expect(await screen.findByText('You were signed out')).toBeOnTheScreen();
});

it('starts a new anonymous account after the session has ended', async () => {
  const services = await createOnboardedDevice();
  services.http.accounts.revokeSessions();
  renderApp(services);
  await pressButton('Start a new account');
  expect(await findTabBar()).toBeOnTheScreen();
});
