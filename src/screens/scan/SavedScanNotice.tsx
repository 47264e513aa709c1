import History from 'lucide-react-native/icons/rotate-ccw-clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { useLanguage } from '../../contexts/LanguageContext';
import {
  type Certification,
  hasStatusChanged,
  type KosherProduct,
} from '../../domain/kosher/product';
import type { ScanRecord } from '../../domain/kosher/scan';
import { formatLongDate } from '../../i18n/dates';
import { formatProductDetails } from './formatProductDetails';

interface SavedScanNoticeProps {
  scan: ScanRecord;
  currentProducts: KosherProduct[];
}

export function SavedScanNotice({ scan, currentProducts }: SavedScanNoticeProps) {
  const { t } = useTranslation(['scan', 'common']);
  const date = formatLongDate(scan.scannedAt, useLanguage());

  if (!hasStatusChanged(scan.products, currentProducts)) {
    return <Notice icon={History} tone="neutral" title={t('history.unchanged', { date })} />;
  }

  const formatCertification = ({ authority, status, category, note }: Certification) =>
    formatProductDetails(
      t(`authorities.${authority}`),
      t(`statuses.${status}`),
      category && t(`common:kosherCategories.${category}`),
      note,
    );
  const savedLines = scan.products.flatMap(product => [
    product.name,
    ...product.certifications.map(formatCertification),
  ]);
  const message =
    savedLines.length > 0
      ? [t('history.savedStatus', { date }), ...savedLines].join('\n')
      : t('history.wasNotListed', { date });
  return <Notice icon={TriangleAlert} title={t('history.changedTitle')} message={message} />;
}
