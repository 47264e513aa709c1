import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../test/createFakeServices';
import { EMAIL_CODE } from '../../../test/fakes/api/accountHandlers';
import { renderApp } from '../../../test/renderApp';
import { enterText, pressButton, selectOption } from '../../../test/userActions';
import { getI18n } from '../../i18n/i18n';

const LOCATION_STEP_TITLE = getI18n('en').t('location:step.title');

async function passPanels() {
  for (const title of [/Ask anything/, /Ready for Shabbat/, /Personal, and private/]) {
    await screen.findByText(title);
    await pressButton('Continue');
  }
}

async function reachAccountStep() {
  await passPanels();
  await selectOption('Conservative');
  await pressButton('Continue');
  await screen.findByText('Which language do you prefer?');
  await pressButton('Continue');
}

it('creates an anonymous account from the choices alone, and then asks for a location', async () => {
  const { http } = renderApp();
  await reachAccountStep();
  await pressButton('Continue anonymously');

  expect(await screen.findByText(LOCATION_STEP_TITLE)).toBeOnTheScreen();
  expect(http.getRequests('POST /auth/anonymous').map(request => request.body)).toEqual([
    { movement: 'conservative', language: 'en' },
  ]);
});

it('preselects no movement', async () => {
  renderApp();
  await passPanels();
  expect(await screen.findAllByRole('radio', { checked: false })).toHaveLength(6);
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

it('starts in the first supported language of the device', async () => {
  const services = createFakeServices();
  services.deviceSettings.getLanguageCodes = () => ['de', 'fr', 'en'];
  renderApp(services);
  expect(await screen.findByText('Toutes vos questions sur la vie juive')).toBeOnTheScreen();
});

it('explains a failed sign-up and succeeds on the next attempt', async () => {
  const { http } = renderApp();
  http.drop('POST /auth/anonymous', { times: 1 });
  await reachAccountStep();
  await pressButton('Continue anonymously');
  expect(await screen.findByText(/can’t be reached/)).toBeOnTheScreen();

  await pressButton('Continue anonymously');
  expect(await screen.findByText(LOCATION_STEP_TITLE)).toBeOnTheScreen();
});

it('signs in to an existing account on a new phone', async () => {
  const { http } = renderApp();
  const userId = http.accounts.createAccount({}, 'miriam@example.com');
  await reachAccountStep();
  await pressButton('Continue with e-mail');
  await enterText('E-mail address', ' miriam@example.com ');
  await pressButton('Send me a code');
  await enterText('Code', EMAIL_CODE);

  expect(await screen.findByText(LOCATION_STEP_TITLE)).toBeOnTheScreen();
  expect(http.accounts.sessions).toMatchObject([{ userId }]);
});
