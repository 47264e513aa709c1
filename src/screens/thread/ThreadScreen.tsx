import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { FixedScreen } from '../../components/FixedScreen';
import { IconButton } from '../../components/IconButton';
import { QueryPlaceholder } from '../../components/QueryPlaceholder';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useLanguage } from '../../contexts/LanguageContext';
import { formatTitle } from '../../domain/chat/displayText';
import { useThread } from '../../hooks/chat/useThread';
import type { AskScreenProps } from '../../navigation/AskStack';
import { ConversationMenu } from '../ask/ConversationMenu';
import { ExchangeList } from './ExchangeList';
import { ThreadFooter } from './ThreadFooter';
import { useAnswerAnnouncement } from './useAnswerAnnouncement';

export function ThreadScreen({ route, navigation }: AskScreenProps<'Thread'>) {
  const { t } = useTranslation(['ask', 'common']);
  const language = useLanguage();
  const { id } = route.params;
  const { exchanges, isAnswering, query, ...list } = useThread(id);
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const title = route.params.title ?? exchanges[0]?.question.text ?? '';
  const isUnsent = exchanges.length > 0 && !query.data?.items.length;
  useAnswerAnnouncement(exchanges.at(-1));

  return (
    <FixedScreen
      header={
        <ScreenHeader
          title={formatTitle(title, language)}
          titleLineCount={1}
          actions={
            <IconButton
              icon={Ellipsis}
              label={t('common:actions.moreOptions')}
              onPress={() => setIsMenuVisible(true)}
            />
          }
        />
      }
      footer={<ThreadFooter conversationId={id} isAnswering={isAnswering} />}
    >
      {exchanges.length > 0 ? (
        <ExchangeList exchanges={exchanges} list={list} />
      ) : (
        <ScrollView className="px-5">
          <QueryPlaceholder query={query} offlineMessage={t('offline.thread')} />
        </ScrollView>
      )}
      <ConversationMenu
        conversation={{ id, title, isUnsent }}
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        onRenamed={newTitle => navigation.setParams({ title: newTitle })}
        onDeleted={() => navigation.goBack()}
      />
    </FixedScreen>
  );
}
