import BookOpen from 'lucide-react-native/icons/book-open';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Footnote } from '../../components/Footnote';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { SectionLabel } from '../../components/SectionLabel';
import type { Schemas } from '../../services/api/apiClient';
import { useOpenSource } from './useOpenSource';

export function GuideTopicView({ topic }: { topic: Schemas['GuideTopicDetail'] }) {
  const { t } = useTranslation(['ask', 'common']);
  const openSource = useOpenSource();
  const views = [
    ...topic.positions.map(({ movement, text }) => ({
      name: t(`common:movements.${movement}`),
      text,
    })),
    ...topic.customs.map(({ community, text }) => ({ name: t(`source.${community}`), text })),
  ];

  return (
    <>
      <Notice icon={Sparkles} title={t('source.guide')} message={topic.notice} />
      <Card className="p-4">
        <AppText selectable>{topic.text}</AppText>
      </Card>
      {views.length > 0 && (
        <>
          <SectionLabel>{t('source.views')}</SectionLabel>
          <ListGroup>
            {views.map(({ name, text }) => (
              <View key={name} accessible className="gap-0.5 px-4 py-3">
                <AppText variant="captionStrong" color="primary">
                  {name}
                </AppText>
                <AppText>{text}</AppText>
              </View>
            ))}
          </ListGroup>
        </>
      )}
      {topic.references.length > 0 && (
        <>
          <SectionLabel>{t('source.references')}</SectionLabel>
          <ListGroup>
            {topic.references.map(({ reference, sourceId }) => (
              <ListRow
                key={reference}
                icon={BookOpen}
                title={reference}
                onPress={
                  sourceId ? () => openSource({ id: sourceId, title: reference }) : undefined
                }
              />
            ))}
          </ListGroup>
        </>
      )}
      {topic.isPracticalRuling && <Footnote>{t('answer.consultRabbi')}</Footnote>}
    </>
  );
}
