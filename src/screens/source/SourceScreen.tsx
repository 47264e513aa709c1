import { useTranslation } from 'react-i18next';

import { QueryPlaceholder } from '../../components/QueryPlaceholder';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useSource } from '../../hooks/chat/useSource';
import type { AskScreenProps } from '../../navigation/AskStack';
import { GuideTopicView } from './GuideTopicView';
import { PassageView } from './PassageView';
import { RulingView } from './RulingView';

export function SourceScreen({ route }: AskScreenProps<'Source'>) {
  const { t } = useTranslation('ask');
  const query = useSource(route.params.id);
  const source = query.data;
  // A ruling's title can be a sentence, which the header would truncate.
  const title =
    source?.kind === 'ruling' ? t('source.ruling') : (source?.title ?? route.params.title);

  return (
    <Screen header={<ScreenHeader title={title} />}>
      {!source && <QueryPlaceholder query={query} offlineMessage={t('offline.source')} />}
      {source?.kind === 'passage' && <PassageView passage={source} />}
      {source?.kind === 'guide' && <GuideTopicView topic={source} />}
      {source?.kind === 'ruling' && <RulingView ruling={source} />}
    </Screen>
  );
}
