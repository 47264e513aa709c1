import History from 'lucide-react-native/icons/rotate-ccw-clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { useLanguage } from '../../contexts/LanguageContext';
import type { ScanRecord } from '../../domain/kosher/scan';
import { formatLongDate } from '../../i18n/dates';

export function SavedScanNotice({ scan, hasChanged }: { scan: ScanRecord; hasChanged: boolean }) {
  const { t } = useTranslation('scan');
  const date = formatLongDate(scan.scannedAt, useLanguage());

  if (!hasChanged) {
    return <Notice icon={History} tone="neutral" title={t('history.unchanged', { date })} />;
  }
  return (
    <Notice
      icon={TriangleAlert}
      title={t('history.changedTitle')}
      message={scan.products.length === 0 ? t('history.wasNotListed', { date }) : undefined}
    />
  );
}
