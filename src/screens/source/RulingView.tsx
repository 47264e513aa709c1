import ExternalLink from 'lucide-react-native/icons/external-link';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Footnote } from '../../components/Footnote';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import type { Schemas } from '../../services/api/apiClient';

export function RulingView({ ruling }: { ruling: Schemas['RulingDetail'] }) {
  const { t } = useTranslation(['ask', 'common']);
  const openUrl = useOpenUrl();
  return (
    <>
      <View className="flex-row flex-wrap gap-1.5">
        <Badge label={t(`common:movements.${ruling.movement}`)} />
        <Badge label={t('source.ruling')} tone="neutral" />
      </View>
      <Card className="gap-3 p-4">
        <AppText selectable>{ruling.text}</AppText>
        <Divider />
        <AppText variant="caption" color="textMuted">
          {ruling.subtitle}
        </AppText>
      </Card>
      <Button
        label={t('source.openRuling')}
        icon={ExternalLink}
        variant="secondary"
        onPress={() => openUrl(ruling.url)}
      />
      <Footnote icon={Sparkles}>{ruling.notice}</Footnote>
    </>
  );
}
