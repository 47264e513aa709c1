import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useLanguage } from '../../contexts/LanguageContext';
import type { Recording } from '../../domain/recorder/recording';
import { useProcessing } from '../../hooks/recorder/useProcessing';
import { useStoredRecords } from '../../hooks/storage/useStoredCollection';
import { formatLongDate } from '../../i18n/dates';
import type { RootScreenProps } from '../../navigation/routes';
import { storedRecordings } from '../../services/recorder/storedRecordings';
import { PlayerCard } from './PlayerCard';
import { ProcessingChoices } from './ProcessingChoices';
import { ProcessingStatus } from './ProcessingStatus';
import { RecordingBadge } from './RecordingBadge';
import { RecordingMenu } from './RecordingMenu';
import { RecordingResults } from './RecordingResults';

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

function RecordingDetails({
  recording,
  onDeleted,
}: {
  recording: Recording;
  onDeleted: () => void;
}) {
  const { t } = useTranslation(['recorder', 'common']);
  const language = useLanguage();
  const { state } = useProcessing(recording);
  const [isMenuVisible, setIsMenuVisible] = useState(false);

  return (
    <Screen
      header={
        <ScreenHeader
          actions={
            <IconButton
              icon={Ellipsis}
              label={t('common:actions.moreOptions')}
              onPress={() => setIsMenuVisible(true)}
            />
          }
        />
      }
    >
      <AppText role="heading" variant="title">
        {recording.title}
      </AppText>
      <View className="flex-row flex-wrap gap-1.5">
        <RecordingBadge state={state} />
        <Badge label={formatLongDate(recording.createdAt, language)} tone="neutral" />
      </View>
      <PlayerCard recording={recording} />
      {recording.stopReason !== 'user' && state === 'recorded' && (
        <Notice
          icon={Info}
          title={t(`stopReasons.${recording.stopReason}`)}
          message={t('audioSaved')}
        />
      )}
      <ProcessingStatus recording={recording} />
      <ProcessingChoices recording={recording} />
      <RecordingResults recording={recording} />
      <RecordingMenu
        recording={recording}
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        onDeleted={onDeleted}
      />
    </Screen>
  );
}
