import { createSound } from 'react-native-nitro-sound';

import type { AudioPlayer } from '../services/recorder/audio';

const PROGRESS_INTERVAL_SECONDS = 0.25;

export function createNativeAudioPlayer(): AudioPlayer {
  const sound = createSound();
  return {
    async start(uri, { onProgress, onEnd }) {
      sound.setSubscriptionDuration(PROGRESS_INTERVAL_SECONDS);
      sound.addPlayBackListener(({ currentPosition, duration }) => {
        // iOS reports the whole duration as played when a call interrupts playback.
        if (currentPosition < duration) {
          onProgress(currentPosition);
        }
      });
      sound.addPlaybackEndListener(() => onEnd());
      await sound.startPlayer(uri);
    },
    async pause() {
      await sound.pausePlayer();
    },
    async resume() {
      await sound.resumePlayer();
    },
    async seek(positionMs) {
      await sound.seekToPlayer(positionMs);
    },
    async setSpeed(speed) {
      await sound.setPlaybackSpeed(speed);
    },
    async stop() {
      sound.removePlayBackListener();
      sound.removePlaybackEndListener();
      await sound.stopPlayer();
    },
  };
}
