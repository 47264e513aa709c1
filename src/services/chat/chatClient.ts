import uuid from 'react-native-uuid';

import type { Session } from '../account/session';
import type { Schemas } from '../api/apiClient';
import { ApiError, isApiError } from '../api/apiError';
import type { Clock } from '../clock';
import { Observable } from '../observable';
import { createEmptyList, prependListItems } from '../query/pagedList';
import { queryKeys } from '../query/queryKeys';
import type { AnswerDraft, Attempt, ChatMessage, Question } from './chatTypes';
import { storedUnsentQuestions } from './storedUnsentQuestions';

/** The server extracts facts in the background, so the app looks for them at these times. */
const FACT_POLL_DELAYS_MS = [1_000, 3_000, 8_000, 20_000];

const EMPTY_DRAFT: AnswerDraft = { movement: null, consultedSources: [], text: '', sources: [] };

function createAttempt(question: Question, status: Attempt['status']): Attempt {
  return { question, status, isAccepted: false, draft: new Observable(EMPTY_DRAFT) };
}

/** Sends questions and receives answers. An answer keeps arriving after its thread is closed. */
export class ChatClient {
  readonly attempts: Observable<Attempt[]>;
  /** Follow-ups that are typed but not sent, kept for when their thread is opened again. */
  readonly typedTextByConversationId = new Map<string, string>();
  private readonly controllersByQuestionId = new Map<string, AbortController>();
  private factPollTimers: ReturnType<typeof setTimeout>[] = [];

  constructor(
    private readonly session: Pick<Session, 'api' | 'queryClient' | 'store'>,
    private readonly clock: Clock,
  ) {
    const unsentQuestions = session.store.getValue(storedUnsentQuestions);
    this.attempts = new Observable(unsentQuestions.map(unsent => createAttempt(unsent, 'failed')));
  }

  /** Returns the id of the new conversation. */
  startConversation(text: string): string {
    const conversationId = uuid.v4();
    createEmptyList(this.session.queryClient, queryKeys.chat.messages(conversationId));
    this.askQuestion(conversationId, text);
    return conversationId;
  }

  askQuestion(conversationId: string, text: string): void {
    const createdAt = new Date(this.clock.getNow()).toISOString();
    void this.requestAnswer({ id: uuid.v4(), conversationId, text, createdAt, notices: [] });
  }

  /** Also serves as Retry: the server recognizes the question by its id. It never rejects. */
  async requestAnswer(question: Question): Promise<void> {
    const { id, conversationId, text } = question;
    if (this.controllersByQuestionId.has(id)) {
      return;
    }
    const controller = new AbortController();
    this.controllersByQuestionId.set(id, controller);
    const attempt = createAttempt(question, 'sending');
    const attempts = this.attempts.getValue();
    const index = attempts.findIndex(other => other.question.id === id);
    this.attempts.setValue(
      index === -1 ? [...attempts, attempt] : attempts.map((a, i) => (i === index ? attempt : a)),
    );
    this.saveUnsentQuestions();

    try {
      await this.session.api.stream<Schemas['ChatEvent']>('/chat', {
        body: { conversationId, messageId: id, text } satisfies Schemas['ChatRequest'],
        signal: controller.signal,
        onEvent: event => this.handleEvent(attempt, event),
      });
      // This has no effect when the stream ended with a `message` or an `error` event.
      this.endAttempt(id, new ApiError('server'));
    } catch (error) {
      this.endAttempt(id, error);
    } finally {
      this.controllersByQuestionId.delete(id);
    }
  }

  stopAnswers(conversationId: string): void {
    this.attempts
      .getValue()
      .filter(({ question }) => question.conversationId === conversationId)
      .forEach(({ question }) => this.controllersByQuestionId.get(question.id)?.abort());
  }

  discardAttempts(conversationId: string): void {
    this.stopAnswers(conversationId);
    this.removeAttempts(question => question.conversationId === conversationId);
    this.saveUnsentQuestions();
  }

  /** Stops all work without writing anything, since the user may have signed out. */
  dispose(): void {
    this.factPollTimers.forEach(clearTimeout);
    this.removeAttempts(({ id }) => this.controllersByQuestionId.has(id));
    this.controllersByQuestionId.forEach(controller => controller.abort());
  }

  private handleEvent({ question, draft }: Attempt, event: Schemas['ChatEvent']): void {
    const { queryClient } = this.session;
    switch (event.type) {
      case 'sources': {
        const { movement, consultedSources } = event;
        draft.setValue({ ...EMPTY_DRAFT, movement, consultedSources });
        prependListItems(queryClient, queryKeys.chat.conversations, [event.conversation]);
        prependListItems(queryClient, queryKeys.chat.messages(question.conversationId), [
          event.question,
        ]);
        return this.updateAttempt(question.id, { question: event.question, isAccepted: true });
      }
      case 'text': {
        const { text, sources } = draft.getValue();
        return draft.setValue({
          ...draft.getValue(),
          text: text + event.text,
          sources: event.newSources.length > 0 ? [...sources, ...event.newSources] : sources,
        });
      }
      case 'message':
        return this.completeAttempt(question.id, event.message);
      case 'error': {
        const { code, message } = event.error;
        const error = new ApiError('server', { code, serverMessage: message });
        return this.endAttempt(question.id, error);
      }
    }
  }

  private completeAttempt(questionId: string, answer: ChatMessage): void {
    const { queryClient } = this.session;
    prependListItems(queryClient, queryKeys.chat.messages(answer.conversationId), [answer]);
    this.removeAttempts(({ id }) => id === questionId);
    for (const queryKey of [queryKeys.chat.conversations, queryKeys.account.summary]) {
      void queryClient.invalidateQueries({ queryKey, exact: true });
    }
    this.factPollTimers.forEach(clearTimeout);
    this.factPollTimers = FACT_POLL_DELAYS_MS.map(delayMs =>
      setTimeout(() => queryClient.invalidateQueries({ queryKey: queryKeys.memory }), delayMs),
    );
  }

  private endAttempt(questionId: string, error: unknown): void {
    const status = isApiError(error, 'aborted') ? 'stopped' : 'failed';
    this.updateAttempt(questionId, { status, error });
  }

  private updateAttempt(questionId: string, changes: Partial<Attempt>): void {
    const attempts = this.attempts.getValue();
    const attempt = attempts.find(({ question }) => question.id === questionId);
    if (attempt?.status === 'sending') {
      this.attempts.setValue(attempts.map(a => (a === attempt ? { ...a, ...changes } : a)));
      this.saveUnsentQuestions();
    }
  }

  private removeAttempts(isRemoved: (question: Question) => boolean): void {
    this.attempts.setValue(this.attempts.getValue().filter(({ question }) => !isRemoved(question)));
  }

  private saveUnsentQuestions(): void {
    const { store } = this.session;
    const unsent = this.attempts.getValue().filter(attempt => !attempt.isAccepted);
    const questions = unsent.map(({ question }) => question);
    // After a failed write, the questions are still on screen until the app closes.
    store.setValue(storedUnsentQuestions, questions).catch(() => undefined);
  }
}
