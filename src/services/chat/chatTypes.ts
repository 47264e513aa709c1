import type { Schemas } from '../api/apiClient';
import type { Observable } from '../observable';

export type ChatMessage = Schemas['ChatMessage'];
export type Conversation = Schemas['ConversationSummary'];
export type MessageSource = Schemas['MessageSource'];

export type Question = Pick<
  ChatMessage,
  'id' | 'conversationId' | 'text' | 'createdAt' | 'notices'
>;

/** What has arrived of an answer. */
export interface AnswerDraft {
  movement: ChatMessage['movement'];
  consultedSources: MessageSource[];
  text: string;
  sources: MessageSource[];
}

/** An attempt to get an answer that has not succeeded, or not yet. */
export interface Attempt {
  question: Question;
  status: 'sending' | 'failed' | 'stopped';
  /** Whether the server has confirmed that it stored the question. */
  isAccepted: boolean;
  error?: unknown;
  /** A separate observable, so that arriving text re-renders only its own message. */
  draft: Observable<AnswerDraft>;
}

/** One row of a thread. */
export interface Exchange {
  question: Question;
  answer?: ChatMessage;
  attempt?: Attempt;
}
