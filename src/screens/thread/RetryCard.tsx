import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FieldError } from '../../components/FieldError';
import { Footnote } from '../../components/Footnote';
import { useDescribeError } from '../../hooks/useDescribeError';
import { useIsOnline } from '../../hooks/useIsOnline';
import { EmergencyButton } from '../emergency/EmergencyButton';

interface RetryCardProps {
  isStopped: boolean;
  /** Undefined for an attempt that failed before the app was last started. */
  error: unknown;
  hasEmergencyButton: boolean;
  onRetry: () => void;
}

export function RetryCard({ isStopped, error, hasEmergencyButton, onRetry }: RetryCardProps) {
  const { t } = useTranslation(['ask', 'common']);
  const describeError = useDescribeError();
  const isOnline = useIsOnline();

  return (
    <Card className="gap-3 p-4">
      {isStopped ? (
        <Footnote>{t('answer.stopped')}</Footnote>
      ) : (
        <FieldError message={error ? describeError(error) : t('answer.failed')} />
      )}
      <View className="flex-row flex-wrap justify-center">
        <Button
          label={t('common:actions.retry')}
          icon={RotateCw}
          variant="tinted"
          isCompact
          isDisabled={!isOnline}
          className="grow"
          onPress={onRetry}
        />
        {/* Offline, the composer shows this button. */}
        {isOnline && hasEmergencyButton && <EmergencyButton />}
      </View>
    </Card>
  );
}
