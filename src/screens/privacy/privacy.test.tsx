import { act, screen, waitFor } from '@testing-library/react-native';

import { renderSignedInApp } from '../../../test/renderApp';
import { PARIS } from '../../../test/seedAccount';
import { openTab, pressButton } from '../../../test/userActions';

async function openPrivacy() {
  await openTab('More');
  await pressButton(/^Privacy/);
}

async function confirmDeletion() {
  await openPrivacy();
  await pressButton('Delete account');
  await pressButton('Delete everything');
}

it('counts the records on the server', async () => {
  const { http } = await renderSignedInApp();
  http.addHandlers({
    'GET /account/summary': () => ({ recordCounts: { conversations: 12, memoryFacts: 1 } }),
  });
  await openPrivacy();
  expect(await screen.findByText('12 conversations, 1 fact, 0 recipes')).toBeOnTheScreen();
});

it("shares one file with the server's and the phone's records, and then removes it", async () => {
  const { sharing, files } = await renderSignedInApp({
    arrange: ({ store }) => store.getCollection({ name: 'laterFeature' }).put({ id: 'record-1' }),
  });
  await openPrivacy();
  await pressButton(/Export my data/);

  await waitFor(() => expect(sharing.sharedTexts).toHaveLength(1));
  expect(JSON.parse(sharing.sharedTexts[0] ?? '')).toMatchObject({
    profile: { id: 'user-1' },
    phoneRecords: { place: PARIS, laterFeature: [{ id: 'record-1' }] },
  });
  await waitFor(() => expect(files.textByUri.size).toBe(0));
});

it('removes the export file when sharing fails', async () => {
  const { sharing, files } = await renderSignedInApp();
  jest.spyOn(sharing, 'shareFile').mockRejectedValue(new Error('No activity.'));
  await openPrivacy();
  await pressButton(/Export my data/);

  expect(await screen.findByText(/didn’t work on this phone/)).toBeOnTheScreen();
  expect(files.textByUri.size).toBe(0);
});

it('removes an export file that an earlier launch left behind', async () => {
  const { files } = await renderSignedInApp({
    arrange: ({ services }) => services.files.writeTemporaryFile('shamash-export.json', '{}'),
  });
  expect(files.textByUri.size).toBe(0);
});

it('deletes the account and confirms it', async () => {
  const { http } = await renderSignedInApp();
  await confirmDeletion();
  expect(await screen.findByText('Your account is deleted')).toBeOnTheScreen();
  expect(http.accounts.profilesById.size).toBe(0);
});

it("shows the server's refusal of a deletion", async () => {
  const { http } = await renderSignedInApp();
  http.refuse('DELETE /account', { status: 503, message: 'Try again later.' });
  await confirmDeletion();
  expect(await screen.findByText('Try again later.')).toBeOnTheScreen();
});

it('finishes a deletion whose response was lost when the connection returns', async () => {
  const { http, network } = await renderSignedInApp();
  http.dropResponse('DELETE /account');
  await confirmDeletion();
  await screen.findByText('Finishing the deletion');
  act(() => network.setOnline(false));

  http.restore('DELETE /account');
  act(() => network.setOnline(true));
  expect(await screen.findByText('Your account is deleted')).toBeOnTheScreen();
});
