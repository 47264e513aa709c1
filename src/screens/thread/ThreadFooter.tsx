import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '../../components/OfflineBanner';
import { useChat } from '../../contexts/ChatContext';
import { Composer } from '../ask/Composer';

interface ThreadFooterProps {
  conversationId: string;
  isAnswering: boolean;
}

/** Holds the typed text, so that typing does not re-render the messages. */
export function ThreadFooter({ conversationId, isAnswering }: ThreadFooterProps) {
  const { t } = useTranslation('ask');
  const chat = useChat();
  const [text, setText] = useState(chat.typedTextByConversationId.get(conversationId) ?? '');

  function updateText(newText: string) {
    setText(newText);
    chat.typedTextByConversationId.set(conversationId, newText);
  }

  return (
    <>
      <OfflineBanner />
      <Composer
        placeholder={t('composer.followUp')}
        text={text}
        onChangeText={updateText}
        onSend={question => chat.askQuestion(conversationId, question)}
        onStop={isAnswering ? () => chat.stopAnswers(conversationId) : undefined}
      />
    </>
  );
}
