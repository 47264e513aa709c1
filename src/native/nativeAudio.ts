import type { AudioDevice } from '../services/recorder/audio';
import { nativeAudioFiles } from './nativeAudioFiles';
import { createNativeAudioPlayer } from './nativeAudioPlayer';
import { createNativeAudioRecorder } from './nativeAudioRecorder';

export function createNativeAudio(): AudioDevice {
  return {
    recorder: createNativeAudioRecorder(),
    player: createNativeAudioPlayer(),
    files: nativeAudioFiles,
  };
}
