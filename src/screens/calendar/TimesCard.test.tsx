import { render, screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../test/createFakeServices';
import { seedAccount } from '../../../test/seedAccount';
import { InterfaceRoot } from '../../components/InterfaceRoot';
import { ServicesProvider } from '../../contexts/ServicesContext';
import { SessionProvider } from '../../contexts/SessionContext';
import { NavigationRoot } from '../../navigation/NavigationRoot';
import { TimesCard } from './TimesCard';

async function renderCard(isoNow: string) {
  const services = createFakeServices();
  services.clock.setNow(isoNow);
  await seedAccount(services);
  render(
    <ServicesProvider services={services}>
      <SessionProvider>
        <InterfaceRoot language="en" appearance="light">
          <NavigationRoot>
            <TimesCard />
          </NavigationRoot>
        </InterfaceRoot>
      </SessionProvider>
    </ServicesProvider>,
  );
  await screen.findByText('Today in Paris');
}

test('the Shabbat times name their Place', async () => {
  await renderCard('2027-02-04T09:00+01:00');

  expect(screen.getByRole('heading', { name: 'Shabbat Mishpatim · Paris' })).toBeOnTheScreen();
});

test.each([
  ['a minor fast', '2027-07-22T03:00+02:00'],
  ["the eve of Tisha B'Av", '2027-08-11T09:00+02:00'],
])('the start of the fast is given on %s', async (_, isoNow) => {
  await renderCard(isoNow);

  expect(screen.getByText('Fast starts')).toBeOnTheScreen();
});
