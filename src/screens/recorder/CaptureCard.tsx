import Mic from 'lucide-react-native/icons/mic';
import Pause from 'lucide-react-native/icons/pause';
import Square from 'lucide-react-native/icons/square';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { HeroCard } from '../../components/HeroCard';
import { IconButton } from '../../components/IconButton';
import { formatDuration } from '../../domain/recorder/duration';
import { MAX_RECORDING_MS } from '../../domain/recorder/recording';
import { useCaptureState } from '../../hooks/recorder/useCapture';
import { useRecorder } from '../../hooks/recorder/useRecorder';
import { useStartRecording } from '../../hooks/recorder/useStartRecording';
import { usePermission } from '../../hooks/usePermission';
import { CaptureDisplay } from './CaptureDisplay';
import { MicrophoneBlocked } from './MicrophoneBlocked';

export function CaptureCard() {
  const { t } = useTranslation('recorder');
  const { capture } = useRecorder();
  const { status } = useCaptureState();
  const permission = usePermission('microphone');
  const startRecording = useStartRecording(permission.requestAccess);
  const isPaused = status === 'paused';

  if (
    status === 'idle' &&
    (permission.status === 'denied' || permission.status === 'unavailable')
  ) {
    return (
      <Card className="px-5">
        <MicrophoneBlocked status={permission.status} />
      </Card>
    );
  }
  return (
    <HeroCard className="items-center gap-3 p-6">
      <CaptureDisplay caption={t('capture.caption', { limit: formatDuration(MAX_RECORDING_MS) })} />
      {status === 'recording' || isPaused ? (
        <View className="flex-row gap-5">
          <IconButton
            icon={isPaused ? Mic : Pause}
            label={t(isPaused ? 'capture.resume' : 'capture.pause')}
            variant="hero"
            isLarge
            onPress={isPaused ? capture.resume : capture.pause}
          />
          <IconButton
            icon={Square}
            label={t('capture.stop')}
            variant="highlight"
            isLarge
            onPress={capture.stop}
          />
        </View>
      ) : (
        <IconButton
          icon={Mic}
          label={t('capture.start')}
          variant="highlight"
          isLarge
          isDisabled={status !== 'idle'}
          onPress={startRecording}
        />
      )}
    </HeroCard>
  );
}
