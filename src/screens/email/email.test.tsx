import { act, screen, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { EMAIL_CODE } from '../../../test/fakes/api/accountHandlers';
import { renderSignedInApp } from '../../../test/renderApp';
import { enterText, openTab, pressButton } from '../../../test/userActions';
import { isolateText } from '../../i18n/isolateText';

const EMAIL = 'miriam@example.com';

async function requestCode() {
  await openTab('More');
  await pressButton(/Your profile/);
  await pressButton(/Add an e-mail/);
  await enterText('E-mail address', EMAIL);
  await pressButton('Send me a code');
}

async function reachSwitchOffer() {
  const services = await renderSignedInApp();
  services.http.accounts.createAccount({ movement: 'reform', language: 'he' }, EMAIL);
  await requestCode();
  await enterText('Code', EMAIL_CODE);
  await screen.findByText('This e-mail already has an account');
  return services;
}

it('adds an address to the same account, from a code pasted with a space', async () => {
  const { http } = await renderSignedInApp();
  await requestCode();
  await enterText('Code', '123 456');

  expect(await screen.findByText('Open it on any phone with a code.')).toBeOnTheScreen();
  expect(http.accounts.userIdsByEmail.get(EMAIL)).toBe('user-1');
});

it("shows the server's refusal of an address and keeps the text", async () => {
  const { http } = await renderSignedInApp();
  http.refuse('POST /auth/email/start', { status: 422, message: 'Check the address.' });
  await requestCode();

  expect(await screen.findByText('Check the address.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue(EMAIL)).toBeOnTheScreen();
});

it('accepts the right code after a wrong one', async () => {
  await renderSignedInApp();
  await requestCode();
  await enterText('Code', '000000');
  expect(await screen.findByText('That code isn’t right.')).toBeOnTheScreen();

  await enterText('Code', EMAIL_CODE);
  expect(await screen.findByText('E-mail added')).toBeOnTheScreen();
});

it('exports the anonymous account before a switch', async () => {
  const { sharing } = await reachSwitchOffer();
  await pressButton('Export my data first');

  await waitFor(() => expect(sharing.sharedTexts).toHaveLength(1));
  expect(JSON.parse(sharing.sharedTexts[0] ?? '').profile.id).toBe('user-1');
});

it('switches accounts without a second code', async () => {
  const { http } = await reachSwitchOffer();
  await pressButton('Switch account');
  await openTab('More');

  expect(await screen.findByText(isolateText(EMAIL))).toBeOnTheScreen();
  expect(await screen.findByText('Reform / Liberal')).toBeOnTheScreen();
  expect([...http.accounts.profilesById.keys()]).toEqual(['user-2']);
  expect(http.getRequests('POST /auth/email/verify')).toHaveLength(1);
});

it('keeps the language on screen after a switch', async () => {
  const { http } = await reachSwitchOffer();
  await pressButton('Switch account');
  await waitFor(() => expect(http.accounts.profilesById.get('user-2')?.language).toBe('en'));
});

it('stays anonymous and revokes the other session when a switch is cancelled', async () => {
  const { http } = await reachSwitchOffer();
  await pressButton('Cancel');

  expect(await screen.findByText(/Only this phone can open it/)).toBeOnTheScreen();
  await waitFor(() =>
    expect(http.accounts.sessions).toMatchObject([{ isRevoked: false }, { isRevoked: true }]),
  );
});

it('revokes the other session when the back button leaves the switch offer', async () => {
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  const { http } = await reachSwitchOffer();
  const [, handleBackPress] = addBackListener.mock.calls.at(-1)!;
  await act(async () => handleBackPress({ type: 'hardwareBackPress', timeStamp: 0 }));

  await waitFor(() =>
    expect(http.accounts.sessions).toMatchObject([{ isRevoked: false }, { isRevoked: true }]),
  );
});
