import { memo } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { useChat } from '../../contexts/ChatContext';
import { useLanguage } from '../../contexts/LanguageContext';
import { attachPunctuation } from '../../domain/chat/displayText';
import { detectTextLanguage } from '../../domain/chat/textLanguage';
import type { ChatMessage, Exchange } from '../../services/chat/chatTypes';
import { EmergencyHelp } from '../emergency/EmergencyHelp';
import { RememberedNotice } from './RememberedNotice';
import { RetryCard } from './RetryCard';
import { StoredAnswer } from './StoredAnswer';
import { StreamingAnswer } from './StreamingAnswer';

interface ExchangeRowProps extends Exchange {
  /** The facts that came from this question; empty when there is none. */
  rememberedFacts: string;
  onOpenMenu: (answer: ChatMessage) => void;
}

export const ExchangeRow = memo((props: ExchangeRowProps) => {
  const { question, answer, attempt, rememberedFacts, onOpenMenu } = props;
  const chat = useChat();
  const language = detectTextLanguage(question.text, useLanguage());
  const status = attempt?.status ?? answer?.status ?? 'failed';
  const isEmergency = [question, answer].some(message => message?.notices.includes('emergency'));

  return (
    <View className="gap-3 pb-4">
      <View className="max-w-[85%] self-end rounded-card rounded-ee-md bg-primary px-4 py-2.5">
        <AppText color="onPrimary" language={language} selectable>
          {attachPunctuation(question.text)}
        </AppText>
      </View>
      {isEmergency && <EmergencyHelp />}
      {/* The text of a failed attempt is hidden: half of a ruling can mislead. */}
      {attempt && status !== 'failed' && <StreamingAnswer attempt={attempt} />}
      {answer && !attempt && <StoredAnswer answer={answer} onOpenMenu={onOpenMenu} />}
      {(status === 'failed' || status === 'stopped') && (
        <RetryCard
          isStopped={status === 'stopped'}
          error={attempt?.error}
          hasEmergencyButton={
            !isEmergency && (status === 'failed' || attempt?.isAccepted === false)
          }
          onRetry={() => chat.requestAnswer(question)}
        />
      )}
      {rememberedFacts !== '' && <RememberedNotice facts={rememberedFacts} />}
    </View>
  );
});
