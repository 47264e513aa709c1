import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';

export function DownloadProgress({ title, fraction }: { title: string; fraction: number }) {
  const { t } = useTranslation('scan');
  return (
    <Card className="gap-3 p-4">
      <View className="flex-row items-center gap-3">
        <AppText variant="bodyStrong" className="flex-1">
          {title}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {t('dataset.percentage', { percentage: Math.round(fraction * 100) })}
        </AppText>
      </View>
      <ProgressBar fraction={fraction} label={title} />
    </Card>
  );
}
