import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Skeleton } from '../../components/Skeleton';
import type { Attempt } from '../../services/chat/chatTypes';
import { DelayedEmergencyButton } from '../emergency/DelayedEmergencyButton';
import { AnswerCard } from './AnswerCard';
import { AnswerText } from './AnswerText';
import { SourceList } from './SourceList';

/** The only component that re-renders while text arrives. */
export function StreamingAnswer({ attempt }: { attempt: Attempt }) {
  const { t } = useTranslation('ask');
  const draft = useSyncExternalStore(attempt.draft.subscribe, attempt.draft.getValue);
  const isSending = attempt.status === 'sending';
  if (!isSending && draft.text === '') {
    return null;
  }

  return (
    <AnswerCard movement={draft.movement}>
      {draft.text !== '' && <AnswerText text={draft.text} sources={draft.sources} />}
      {isSending && (
        <View accessible role="progressbar" aria-label={t('answer.writing')} className="gap-2">
          {draft.text === '' && <Skeleton className="h-3.5 w-full" />}
          <Skeleton className="h-3.5 w-3/5" />
        </View>
      )}
      {isSending && !attempt.isAccepted && <DelayedEmergencyButton />}
      <SourceList
        sources={isSending ? draft.consultedSources : draft.sources}
        isCited={!isSending}
      />
    </AnswerCard>
  );
}
