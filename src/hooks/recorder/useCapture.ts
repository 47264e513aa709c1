import { useCallback, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import {
  CaptureError,
  type CaptureProgress,
  type CaptureState,
} from '../../services/recorder/audioCapture';
import { useDescribeError } from '../useDescribeError';
import { useRecorder } from './useRecorder';

export function useCaptureState(): CaptureState {
  const { state } = useRecorder().capture;
  return useSyncExternalStore(state.subscribe, state.getValue);
}

/** Changes ten times a second, so only small components use it. */
export function useCaptureProgress(): CaptureProgress {
  const { progress } = useRecorder().capture;
  return useSyncExternalStore(progress.subscribe, progress.getValue);
}

export function useDescribeCaptureError(): (error: unknown) => string {
  const { t } = useTranslation('recorder');
  const describeError = useDescribeError();
  return useCallback(
    error => (error instanceof CaptureError ? t(`errors.${error.reason}`) : describeError(error)),
    [t, describeError],
  );
}
