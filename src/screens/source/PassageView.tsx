import BookOpen from 'lucide-react-native/icons/book-open';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Footnote } from '../../components/Footnote';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import type { Schemas } from '../../services/api/apiClient';

export function PassageView({ passage }: { passage: Schemas['PassageDetail'] }) {
  const { t } = useTranslation('ask');
  const openUrl = useOpenUrl();
  return (
    <>
      <View className="flex-row">
        <Badge label={passage.subtitle} icon={BookOpen} />
      </View>
      {passage.hebrew && <VersionCard version={passage.hebrew} />}
      {passage.translation && <VersionCard version={passage.translation} />}
      <Button
        label={t('source.openSefaria')}
        icon={ExternalLink}
        variant="secondary"
        onPress={() => openUrl(passage.url)}
      />
      <Footnote>{passage.credit}</Footnote>
    </>
  );
}

function VersionCard({ version }: { version: Schemas['PassageVersion'] }) {
  const isHebrew = version.language === 'he';
  return (
    <Card className="gap-3 p-4">
      <AppText
        selectable
        variant={isHebrew ? 'heading' : 'body'}
        language={version.language}
        // Vowel points and cantillation marks need more room than a heading's line has.
        className={isHebrew ? '!leading-[34px]' : undefined}
      >
        {version.text}
      </AppText>
      <AppText variant="caption" color="textMuted">
        {`${version.versionTitle} · ${version.license}`}
      </AppText>
    </Card>
  );
}
