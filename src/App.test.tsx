import { screen } from '@testing-library/react-native';

import { renderApp, renderSignedInApp } from '../test/renderApp';

it('opens the tabs offline after a restart', async () => {
  const services = await renderSignedInApp();
  screen.unmount();
  services.network.setOnline(false);

  renderApp(services);

  expect(await screen.findByRole('tab', { name: 'Calendar' })).toBeOnTheScreen();
});
