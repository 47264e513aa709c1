import notifee, { AndroidForegroundServiceType } from '@notifee/react-native';
import validateAndroidNotification from '@notifee/react-native/dist/validators/validateAndroidNotification';
import { Platform } from 'react-native';
import { exists, stat, unlink } from 'react-native-fs';
import { createSound, OutputFormatAndroidType } from 'react-native-nitro-sound';

import { createNativeAudio } from './nativeAudio';
import { PROGRESS_TIMEOUT_MS, SIZE_CHECK_INTERVAL_MS } from './nativeAudioRecorder';

jest.useFakeTimers();
jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  exists: jest.fn(),
  mkdir: jest.fn(),
  stat: jest.fn(),
  unlink: jest.fn(),
}));
jest.mock('react-native-nitro-sound', () => {
  const methods: Record<string | symbol, jest.Mock> = {};
  const sound = new Proxy(methods, { get: (_, name) => (methods[name] ??= jest.fn()) });
  return {
    ...jest.requireActual('../../node_modules/react-native-nitro-sound/src/specs/Sound.nitro'),
    createSound: () => sound,
  };
});

const sound = jest.mocked(createSound());
const notification = { channelName: 'Recorder', title: 'Recording', body: 'Tap to return.' };

async function startRecorder(platform: 'ios' | 'android') {
  jest.replaceProperty(Platform, 'OS', platform);
  const { recorder } = createNativeAudio();
  const options = {
    notification,
    onProgress: jest.fn(),
    onInterruption: jest.fn(),
    onWriteFailure: jest.fn(),
  };
  await recorder.start('class.aac', options);
  return { recorder, ...options };
}

/** Reports progress once per size check, while the file has each of `sizes` in turn. */
async function reportFileSizes(sizes: number[]) {
  const [reportProgress] = sound.addRecordBackListener.mock.lastCall!;
  for (const [index, size] of sizes.entries()) {
    (stat as jest.Mock).mockResolvedValue({ size });
    reportProgress({ currentPosition: (index + 1) * SIZE_CHECK_INTERVAL_MS });
    await jest.advanceTimersByTimeAsync(0);
  }
}

beforeEach(() => {
  jest.clearAllTimers();
  jest.clearAllMocks();
  sound.pauseRecorder.mockResolvedValue('');
  sound.stopRecorder.mockResolvedValue('');
});

describe('the recorder', () => {
  it('records ADTS frames to a plain path, with metering', async () => {
    await startRecorder('android');

    expect(sound.startRecorder).toHaveBeenCalledWith(
      '/documents/recordings/class.aac',
      { AudioQuality: 'low', OutputFormatAndroid: OutputFormatAndroidType.AAC_ADTS },
      true,
    );
  });

  it('reports the position and the level', async () => {
    const { onProgress } = await startRecorder('ios');

    sound.addRecordBackListener.mock.lastCall![0]({ currentPosition: 1200, currentMetering: -30 });

    expect(onProgress).toHaveBeenCalledWith({ elapsedMs: 1200, decibels: -30 });
  });

  it('runs a microphone foreground service on Android', async () => {
    await startRecorder('android');

    const [{ android }] = jest.mocked(notifee.displayNotification).mock.lastCall!;
    expect(validateAndroidNotification(android)).toMatchObject({
      asForegroundService: true,
      foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MICROPHONE],
    });
  });

  it('shows no notification on iOS', async () => {
    await startRecorder('ios');

    expect(notifee.displayNotification).not.toHaveBeenCalled();
  });

  it('stops the service after a write error', async () => {
    const { recorder } = await startRecorder('android');
    sound.stopRecorder.mockRejectedValueOnce(new Error('stop failed.'));

    await recorder.stop();

    expect(notifee.stopForegroundService).toHaveBeenCalled();
  });

  it('reports a write failure when the file stops growing on Android', async () => {
    const { onWriteFailure } = await startRecorder('android');

    await reportFileSizes([40_000, 52_000, 52_000]);

    expect(onWriteFailure).toHaveBeenCalledTimes(1);
  });

  it('reports no write failure while the file grows', async () => {
    const { onWriteFailure } = await startRecorder('android');

    await reportFileSizes([40_000, 80_000, 120_000]);

    expect(onWriteFailure).not.toHaveBeenCalled();
  });

  it('reports an interruption when events end and iOS has stopped recording', async () => {
    const { onInterruption } = await startRecorder('ios');
    sound.pauseRecorder.mockRejectedValue(new Error('Recorder is not recording'));

    await jest.advanceTimersByTimeAsync(PROGRESS_TIMEOUT_MS);

    expect(onInterruption).toHaveBeenCalled();
  });

  it('continues when events end but iOS is still recording', async () => {
    const { onInterruption } = await startRecorder('ios');

    await jest.advanceTimersByTimeAsync(PROGRESS_TIMEOUT_MS);

    expect(sound.resumeRecorder).toHaveBeenCalled();
    expect(onInterruption).not.toHaveBeenCalled();
  });

  it('does not take a pause for an interruption', async () => {
    const { recorder, onInterruption } = await startRecorder('ios');
    await recorder.pause();
    sound.pauseRecorder.mockRejectedValue(new Error('Recorder is not recording'));

    await jest.advanceTimersByTimeAsync(PROGRESS_TIMEOUT_MS);

    expect(onInterruption).not.toHaveBeenCalled();
  });
});

describe('the player', () => {
  it('ignores the final position that iOS reports after an interruption', async () => {
    const onProgress = jest.fn();
    await createNativeAudio().player.start('file:///class.aac', { onProgress, onEnd: jest.fn() });
    const [reportProgress] = sound.addPlayBackListener.mock.lastCall!;

    reportProgress({ currentPosition: 5000, duration: 60_000 });
    reportProgress({ currentPosition: 60_000, duration: 60_000 });

    expect(onProgress.mock.calls).toEqual([[5000]]);
  });
});

describe('the files', () => {
  it('have no URI when they are missing', async () => {
    jest.mocked(exists).mockResolvedValue(false);

    await expect(createNativeAudio().files.getUri('class.aac')).rejects.toThrow('class.aac');
  });

  it('are deleted with their directory', async () => {
    jest.mocked(exists).mockResolvedValue(true);

    await createNativeAudio().files.deleteAll();

    expect(unlink).toHaveBeenCalledWith('/documents/recordings');
  });
});
