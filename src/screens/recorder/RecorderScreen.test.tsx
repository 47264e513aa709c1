import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { FakeServices } from '../../../test/createFakeServices';
import { seedRecording } from '../../../test/factories/recordings';
import { SAMPLE_KEY_POINTS, SAMPLE_SUMMARY } from '../../../test/fakes/api/recordingHandlers';
import { renderApp, renderSignedInApp } from '../../../test/renderApp';
import {
  enterText,
  openTab,
  pressAsyncButton,
  pressButton,
  selectOption,
} from '../../../test/userActions';
import type { Recording } from '../../domain/recorder/recording';

async function openRecorder() {
  await openTab('More');
  await pressAsyncButton(/^Recorder/);
}

async function openRecording(changes: Partial<Recording> = {}) {
  const services = await renderSignedInApp({ arrange: context => seedRecording(context, changes) });
  await openRecorder();
  await pressButton(/^Talmud class/);
  await screen.findByRole('button', { name: 'More options' });
  return services;
}

async function recordMinute({ audio }: FakeServices) {
  await openRecorder();
  await pressButton('Start recording');
  await screen.findByRole('button', { name: 'Stop and save' });
  await act(async () => audio.recorder.advance(60_000));
}

it('acceptance check 12: an offline recording is summarized once online', async () => {
  const services = await renderSignedInApp();
  act(() => services.network.setOnline(false));
  await recordMinute(services);
  await pressAsyncButton('Stop and save');
  await screen.findByRole('button', { name: 'Process when online' });
  expect(screen.getByText('Recorded')).toBeOnTheScreen();

  act(() => services.network.setOnline(true));
  await pressButton(/^Summarize/);

  expect(await screen.findByText(SAMPLE_SUMMARY)).toBeOnTheScreen();
  expect(await screen.findByText('Done')).toBeOnTheScreen();
});

it('offers Settings when the microphone is denied', async () => {
  const { permissions } = await renderSignedInApp();
  permissions.promptAnswer = 'denied';
  await openRecorder();
  await pressButton('Start recording');

  await pressButton('Open Settings');

  expect(permissions.openSettingsCallCount).toBe(1);
});

it('keeps recording after the user leaves the screen', async () => {
  const services = await renderSignedInApp();
  await recordMinute(services);

  await pressButton('Back');

  expect(await screen.findByText(/^Still recording/)).toBeOnTheScreen();
  expect(services.audio.recorder.status).toBe('recording');
});

it('explains a recording that the closing of the app stopped', async () => {
  const services = await renderSignedInApp();
  await recordMinute(services);
  screen.unmount();

  renderApp(services);
  await openRecorder();
  await pressButton(/^Recording 1/);

  expect(await screen.findByText('Stopped when Shamash closed')).toBeOnTheScreen();
});

it('shows the progress of an upload', async () => {
  const { http } = await openRecording();
  http.delay('POST /recordings/process');

  await pressButton(/Every word/);

  expect(await screen.findByRole('progressbar', { value: { now: 50 } })).toBeOnTheScreen();
});

it('retries a failed request', async () => {
  await openRecording({ failure: { mode: 'summarize', message: 'Try again later.' } });

  await pressButton('Retry');

  expect(await screen.findByText(SAMPLE_SUMMARY)).toBeOnTheScreen();
});

it('shows new key points in place of the summary', async () => {
  await openRecording({ transcript: 'The class.', summary: 'Its summary.' });

  await pressButton(/^Extract key points/);

  expect(await screen.findByText(SAMPLE_KEY_POINTS[0]!)).toBeOnTheScreen();
});

it('copies the selected text', async () => {
  const { clipboard } = await openRecording({ transcript: 'The class.', summary: 'Its summary.' });
  const copyText = jest.spyOn(clipboard, 'copyText');
  await selectOption('Transcript');

  await pressButton('Copy');

  expect(copyText).toHaveBeenCalledWith('The class.');
});

it('shares key points as a list under the title', async () => {
  const { sharing } = await openRecording({ transcript: 'Text.', keyPoints: ['One.', 'Two.'] });

  await pressButton('Share');

  expect(sharing.sharedTexts).toEqual(['Talmud class\n\n• One.\n• Two.']);
});

it('seeks with a screen reader', async () => {
  await openRecording();

  fireEvent(screen.getByRole('slider'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  expect(await screen.findByRole('slider', { value: { text: '0:15' } })).toBeOnTheScreen();
});

it('renames a recording', async () => {
  await openRecording();
  await pressButton('More options');
  await pressButton('Rename');
  await enterText('Name', 'Berakhot 2a');

  await pressButton('Save');

  expect(await screen.findByRole('heading', { name: 'Berakhot 2a' })).toBeOnTheScreen();
});

it('deletes a recording with its audio and returns to the list', async () => {
  const { audio } = await openRecording();
  await pressButton('More options');
  await pressButton('Delete');

  await pressButton('Delete recording');

  await waitFor(() => expect(screen.queryByRole('slider')).not.toBeOnTheScreen());
  expect(screen.getByText('No recordings yet')).toBeOnTheScreen();
  expect(audio.files.fileNames.size).toBe(0);
});
