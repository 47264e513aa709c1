import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Scale from 'lucide-react-native/icons/scale';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import type { OverallStatus } from '../../domain/kosher/product';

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
