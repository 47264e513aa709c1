import { act, screen, waitFor } from '@testing-library/react-native';

import type { FakeServices } from '../../../test/createFakeServices';
import { SAMPLE_TRANSCRIPT } from '../../../test/fakes/api/recordingHandlers';
import { renderSignedInApp } from '../../../test/renderApp';
import { enterText, pressAsyncButton, pressButton } from '../../../test/userActions';
import { getI18n } from '../../i18n/i18n';

const DICTATE = 'POST /recordings/dictate';

async function startDictation({ audio }: FakeServices) {
  await pressAsyncButton('Dictate a question');
  await screen.findByText('Recording');
  await act(async () => audio.recorder.advance(3000));
}

it('appends the transcript to the draft without sending it', async () => {
  const services = await renderSignedInApp();
  await enterText(getI18n('en').t('ask:composer.label'), 'In Paris:');
  await startDictation(services);

  await pressAsyncButton('Done');

  expect(await screen.findByDisplayValue(`In Paris: ${SAMPLE_TRANSCRIPT}`)).toBeOnTheScreen();
  expect(services.http.getRequests('POST /chat')).toEqual([]);
});

it('deletes the audio', async () => {
  const services = await renderSignedInApp();
  await startDictation(services);

  await pressAsyncButton('Done');
  await screen.findByDisplayValue(SAMPLE_TRANSCRIPT);

  await waitFor(() => expect(services.audio.files.fileNames.size).toBe(0));
});

it('uploads nothing after Cancel', async () => {
  const services = await renderSignedInApp();
  await startDictation(services);

  await pressAsyncButton('Cancel');

  await waitFor(() => expect(services.audio.recorder.status).toBe('idle'));
  expect(services.http.getRequests(DICTATE)).toEqual([]);
});

it('sends the same audio again after a failed upload', async () => {
  const services = await renderSignedInApp();
  services.http.drop(DICTATE, { times: 1 });
  await startDictation(services);
  await pressAsyncButton('Done');

  await pressButton('Retry');

  expect(await screen.findByDisplayValue(SAMPLE_TRANSCRIPT)).toBeOnTheScreen();
});

it('records again when no speech was heard', async () => {
  const services = await renderSignedInApp();
  services.http.refuse(DICTATE, { status: 422, code: 'no_speech', message: 'No speech.' });
  await startDictation(services);
  await pressAsyncButton('Done');

  await pressButton('Retry');

  expect(await screen.findByText('Recording')).toBeOnTheScreen();
});
