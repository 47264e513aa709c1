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
import { detectTextLanguage } from '../../domain/chat/textLanguage';
import type { Recording } from '../../domain/recorder/recording';
import { useProcessing } from '../../hooks/recorder/useProcessing';
import { formatLongDate } from '../../i18n/dates';
import { PlayerCard } from './PlayerCard';
import { ProcessingChoices } from './ProcessingChoices';
import { ProcessingStatus } from './ProcessingStatus';
import { RecordingBadge } from './RecordingBadge';
import { RecordingMenu } from './RecordingMenu';
import { RecordingResults } from './RecordingResults';

interface RecordingDetailsProps {
  recording: Recording;
  onDeleted: () => void;
}

export function RecordingDetails({ recording, onDeleted }: RecordingDetailsProps) {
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
      <AppText
        role="heading"
        variant="title"
        language={detectTextLanguage(recording.title, language)}
      >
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
