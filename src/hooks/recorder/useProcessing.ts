import { useSyncExternalStore } from 'react';

import { useToast } from '../../contexts/ToastContext';
import {
  getRecordingState,
  type ProcessingMode,
  type Recording,
} from '../../domain/recorder/recording';
import { storedProcessingBacklog } from '../../services/recorder/storedRecordings';
import { useStoredValue } from '../storage/useStoredValue';
import { useDescribeError } from '../useDescribeError';
import { useRecorder } from './useRecorder';

export function useProcessing(recording: Recording) {
  const { queue } = useRecorder();
  const showToast = useToast();
  const describeError = useDescribeError();
  const [{ requests }] = useStoredValue(storedProcessingBacklog);
  const request = requests.find(({ recordingId }) => recordingId === recording.id);
  const uploadFraction = useSyncExternalStore(queue.upload.subscribe, () => {
    const upload = queue.upload.getValue();
    return upload?.jobId === request?.jobId ? upload?.fraction : undefined;
  });
  const showError = (error: unknown) => showToast({ message: describeError(error), isError: true });

  return {
    state: getRecordingState(recording, request, uploadFraction !== undefined),
    pendingMode: request?.mode,
    uploadFraction,
    requestProcessing: (mode: ProcessingMode) =>
      queue.addRequest(recording.id, mode).catch(showError),
    cancelProcessing: () => queue.cancelRequest(recording.id).catch(showError),
  };
}
