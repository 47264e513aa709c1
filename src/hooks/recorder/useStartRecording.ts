import { useTranslation } from 'react-i18next';

import { useToast } from '../../contexts/ToastContext';
import { createDefaultTitle } from '../../domain/recorder/recording';
import type { PermissionStatus } from '../../services/permissions';
import { storedRecordings } from '../../services/recorder/storedRecordings';
import { useCollection } from '../storage/useStoredCollection';
import { useDescribeCaptureError } from './useCapture';
import { useRecorder } from './useRecorder';

/** Returns a function that asks for the microphone, records, and shows any failure in a toast. */
export function useStartRecording(
  requestAccess: () => Promise<PermissionStatus>,
): () => Promise<void> {
  const { t } = useTranslation('recorder');
  const recorder = useRecorder();
  const recordings = useCollection(storedRecordings);
  const showToast = useToast();
  const describeError = useDescribeCaptureError();

  return async () => {
    try {
      // A double tap passes the permission check twice.
      if ((await requestAccess()) !== 'granted' || recorder.capture.isActive()) {
        return;
      }
      const title = createDefaultTitle(recordings.state.getValue().records, number =>
        t('defaultTitle', { number }),
      );
      const isSaved = await recorder.record(title, {
        channelName: t('title'),
        title: t('notification.title'),
        body: t('notification.body'),
      });
      if (!isSaved) {
        showToast({ message: t('errors.tooShort') });
      }
    } catch (error) {
      showToast({ message: describeError(error), isError: true });
    }
  };
}
