import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Info from 'lucide-react-native/icons/info';
import Scale from 'lucide-react-native/icons/scale';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import {
  getOverallStatus,
  type KosherProduct,
  type OverallStatus,
} from '../../domain/kosher/product';

const BADGE_PROPS = {
  certified: { tone: 'success', icon: CircleCheck },
  not_kosher: { tone: 'danger', icon: CircleX },
  disputed: { tone: 'accent', icon: Scale },
  not_listed: { tone: 'neutral' },
} as const;

export function StatusBadge({ status }: { status: OverallStatus }) {
  const { t } = useTranslation('scan');
  return <Badge label={t(`statuses.${status}`)} {...BADGE_PROPS[status]} />;
}

/** One badge for a list row. A note can restrict a certification, so the badge points to it. */
export function SummaryBadge({ products }: { products: KosherProduct[] }) {
  const { t } = useTranslation('scan');
  const status = getOverallStatus(products);
  const hasNote = products.some(({ certifications }) => certifications.some(({ note }) => note));

  if (status === 'certified' && hasNote) {
    return <Badge label={t('statuses.certifiedWithNote')} tone="accent" icon={Info} />;
  }
  return <StatusBadge status={status} />;
}
