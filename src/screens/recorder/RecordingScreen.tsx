import { useState } from 'react';

import { useStoredRecords } from '../../hooks/storage/useStoredCollection';
import type { RootScreenProps } from '../../navigation/routes';
import { storedRecordings } from '../../services/recorder/storedRecordings';
import { RecordingDetails } from './RecordingDetails';

/** Opens only from the recorder's list, which has loaded the recording. */
export function RecordingScreen({ route, navigation }: RootScreenProps<'Recording'>) {
  const { records } = useStoredRecords(storedRecordings);
  const storedRecording = records.find(({ id }) => id === route.params.recordingId);
  // A deleted recording stays on screen while the confirmation closes and the screen leaves.
  const [recording, setRecording] = useState(storedRecording);
  if (storedRecording && storedRecording !== recording) {
    setRecording(storedRecording);
  }
  return recording ? (
    <RecordingDetails recording={recording} onDeleted={navigation.goBack} />
  ) : null;
}
