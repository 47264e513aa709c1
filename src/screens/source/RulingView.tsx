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
import { useLanguage } from '../../contexts/LanguageContext';
import { formatTitle } from '../../domain/chat/displayText';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import type { Schemas } from '../../services/api/apiClient';

export function RulingView({ ruling }: { ruling: Schemas['RulingDetail'] }) {
  const { t } = useTranslation(['ask', 'common']);
  const language = useLanguage();
  const openUrl = useOpenUrl();
  return (
    <>
      <View className="flex-row">
        <Badge label={t(`common:movements.${ruling.movement}`)} />
      </View>
      <Card className="gap-3 p-4">
        <AppText variant="bodyStrong">{formatTitle(ruling.title, language)}</AppText>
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
