import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { Spinner } from '../../components/Spinner';
import type { Recording } from '../../domain/recorder/recording';
import { useProcessing } from '../../hooks/recorder/useProcessing';
import { useIsOnline } from '../../hooks/useIsOnline';

/** The pending request or the last failure; nothing when there is neither. */
export function ProcessingStatus({ recording }: { recording: Recording }) {
  const { t } = useTranslation(['recorder', 'common']);
  const isOnline = useIsOnline();
  const { state, pendingMode, uploadFraction, requestProcessing, cancelProcessing } =
    useProcessing(recording);
  const { failure } = recording;
  const cancelAction = { label: t('common:actions.cancel'), onPress: cancelProcessing };

  if (!pendingMode) {
    return failure ? (
      <Notice
        icon={CircleAlert}
        tone="danger"
        title={failure.message ?? t('processing.failed')}
        message={t('processing.audioKept')}
        action={{
          label: t('common:actions.retry'),
          onPress: () => requestProcessing(failure.mode),
        }}
      />
    ) : null;
  }
  if (state === 'waiting' || !isOnline) {
    return (
      <Notice
        icon={isOnline ? Clock : WifiOff}
        title={t(isOnline ? 'processing.waitingTitle' : 'processing.offlineTitle')}
        message={t(`modes.${pendingMode}.waiting`)}
        action={cancelAction}
      />
    );
  }

  const isUploading = state === 'uploading';
  const title = isUploading ? t('processing.uploading') : t(`modes.${pendingMode}.processing`);
  return (
    <Card className="gap-3 p-4">
      <View className="flex-row items-center gap-3">
        <Spinner />
        <View accessible aria-live="polite" className="flex-1">
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="caption" color="textMuted">
            {t(isUploading ? 'processing.uploadingHint' : 'processing.processingHint')}
          </AppText>
        </View>
      </View>
      {isUploading && <ProgressBar fraction={uploadFraction ?? 0} label={title} />}
      <Button {...cancelAction} variant="secondary" isCompact />
    </Card>
  );
}
