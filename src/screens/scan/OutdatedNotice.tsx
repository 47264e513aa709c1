import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { type DatasetSummary, isOutdated } from '../../domain/kosher/dataset';
import { useNow } from '../../hooks/useNow';

export function OutdatedNotice({ summary }: { summary: DatasetSummary }) {
  const { t } = useTranslation('scan');
  if (!isOutdated(summary, useNow())) {
    return null;
  }
  return (
    <Notice
      icon={TriangleAlert}
      title={t('dataset.outdated.title')}
      message={t('dataset.outdated.message')}
    />
  );
}
