import { screen } from '@testing-library/react-native';

import { renderSignedInApp } from '../../../test/renderApp';
import { enterText, openTab, pressButton, pressAsyncButton } from '../../../test/userActions';

test('choosing a city returns to More, which shows the new Place', async () => {
  await renderSignedInApp();
  await openTab('More');
  await pressAsyncButton(/Paris/);

  await enterText('Search for a city', 'mons');
  await pressButton(/Monsey/);

  expect(await screen.findByText('Times are now for Monsey')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Location' })).toHaveTextContent(/Monsey/);
});
