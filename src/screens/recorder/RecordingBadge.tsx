import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import type { RecordingState } from '../../domain/recorder/recording';
import type { Tone } from '../../theme/tones';

const APPEARANCES: Record<RecordingState, { tone: Tone; icon?: typeof Clock }> = {
  recorded: { tone: 'neutral' },
  waiting: { tone: 'accent', icon: Clock },
  uploading: { tone: 'primary' },
  processing: { tone: 'primary' },
  done: { tone: 'success' },
  failed: { tone: 'danger', icon: CircleAlert },
};

/** `label` replaces the name of the state. */
export function RecordingBadge({ state, label }: { state: RecordingState; label?: string }) {
  const { t } = useTranslation('recorder');
  return <Badge label={label ?? t(`states.${state}`)} {...APPEARANCES[state]} />;
}
