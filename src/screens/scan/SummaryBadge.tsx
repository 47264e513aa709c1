import Barcode from 'lucide-react-native/icons/barcode';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import { getOverallStatus, type KosherProduct } from '../../domain/kosher/product';
import { StatusBadge } from './StatusBadge';

interface SummaryBadgeProps {
  /** The result of one lookup. */
  products: KosherProduct[];
  isDatasetOutdated: boolean;
}

/** The status of a list row. It is green only for a current certification without a note. */
export function SummaryBadge({ products, isDatasetOutdated }: SummaryBadgeProps) {
  const { t } = useTranslation('scan');
  const status = getOverallStatus(products);
  const hasNote = products.some(({ certifications }) => certifications.some(({ note }) => note));

  if (products.length > 1) {
    return <Badge label={t('result.ambiguous.title')} tone="accent" icon={Barcode} />;
  }
  if (status === 'certified' && hasNote) {
    return <Badge label={t('statuses.certifiedWithNote')} tone="accent" icon={Info} />;
  }
  if (status === 'certified' && isDatasetOutdated) {
    return <Badge label={t('statuses.certifiedOutdated')} tone="accent" icon={TriangleAlert} />;
  }
  return <StatusBadge status={status} />;
}
