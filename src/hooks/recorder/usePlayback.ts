import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../contexts/ToastContext';
import type { Recording } from '../../domain/recorder/recording';
import { useCaptureState } from './useCapture';
import { useRecorder } from './useRecorder';

/** Renders again only for changes that concern `recording`. */
export function usePlayback(recording: Recording) {
  const { t } = useTranslation('recorder');
  const { playback } = useRecorder();
  const showToast = useToast();
  const { subscribe, getValue } = playback.state;
  const isSelected = () => getValue().recordingId === recording.id;
  const showError = () => showToast({ message: t('errors.playback'), isError: true });

  return {
    isPlaying: useSyncExternalStore(subscribe, () => isSelected() && getValue().isPlaying),
    positionMs: useSyncExternalStore(subscribe, () => (isSelected() ? getValue().positionMs : 0)),
    speed: useSyncExternalStore(subscribe, () => getValue().speed),
    // On iOS, playback would switch the audio session away from the running recorder.
    isDisabled: useCaptureState().status !== 'idle',
    toggle: () => playback.toggle(recording).catch(showError),
    seek: (positionMs: number) => playback.seek(recording, positionMs).catch(showError),
    cycleSpeed: () => playback.cycleSpeed().catch(showError),
  };
}
