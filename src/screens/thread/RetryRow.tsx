import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { useDescribeError } from '../../hooks/useDescribeError';
import { useIsOnline } from '../../hooks/useIsOnline';

interface RetryRowProps {
  isStopped: boolean;
  /** Unknown for an attempt that failed before the app was last started. */
  error: unknown;
  onRetry: () => void;
}

export function RetryRow({ isStopped, error, onRetry }: RetryRowProps) {
  const { t } = useTranslation(['ask', 'common']);
  const describeError = useDescribeError();
  const isOnline = useIsOnline();
  const failureMessage = error ? describeError(error) : t('answer.failed');
  const color = isStopped ? 'textMuted' : 'danger';

  return (
    <View className="flex-row flex-wrap items-center gap-2">
      <View accessible role="alert" className="grow basis-40 flex-row items-center gap-2">
        <Icon icon={isStopped ? CircleStop : CircleAlert} size={18} color={color} />
        <AppText variant="caption" color={color} className="flex-1">
          {isStopped ? t('answer.stopped') : failureMessage}
        </AppText>
      </View>
      <Button
        label={t('common:actions.retry')}
        icon={RotateCw}
        variant="secondary"
        isCompact
        isDisabled={!isOnline}
        onPress={onRetry}
      />
    </View>
  );
}
