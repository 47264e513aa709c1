import type { Schemas } from '../../../src/services/api/apiClient';
import { createMessage, RULING, VERSE, VERSE_DETAIL } from '../../factories/chat';
import { HttpError, type FakeRequest, type Handlers } from './types';

type Message = Schemas['ChatMessage'];

const START_TIME = Date.parse('2027-02-04T08:00:00Z');

const notFound = () => new HttpError(404, 'not_found', 'We couldn’t find that.');

function getPage<Item>(items: Item[], { cursor = '0', limit = '30' }: Record<string, string>) {
  const endIndex = Number(cursor) + Number(limit);
  return {
    items: items.slice(Number(cursor), endIndex),
    nextCursor: endIndex < items.length ? String(endIndex) : null,
  };
}

/** Conversations in which every question gets `answer`. Both lists are newest first. */
export class FakeChat {
  conversations: Schemas['ConversationSummary'][] = [];
  messages: Message[] = [];
  answer: Pick<Message, 'text' | 'sources' | 'movement' | 'notices' | 'action'> = {
    text: 'Only to synagogue.[1]\n\n> **Orthodox** Not permitted.[2]',
    sources: [RULING, VERSE],
    movement: 'conservative',
    notices: ['views_differ', 'consult_rabbi'],
    action: null,
  };
  questionNotices: Message['notices'] = [];
  /** Replaces the events that follow `sources`. */
  continueStream?: (emit: (event: Schemas['ChatEvent']) => void) => unknown;

  /** Stores a question and its answer, and returns the answer. */
  addExchange(conversationId: string, text: string): Message {
    const messageId = `question-${this.messages.length}`;
    return this.storeAnswer(this.storeQuestion({ conversationId, messageId, text }));
  }

  readonly handlers: Handlers = {
    'POST /chat': request => this.streamAnswer(request),
    'GET /conversations': ({ query }) => getPage(this.conversations, query),
    'POST /conversations/search': ({ body }) => ({
      items: this.conversations.filter(({ title }) => title.includes(body.query)),
    }),
    'PATCH /conversations/{conversation_id}': ({ params, body }) =>
      Object.assign(this.getConversation(params.conversation_id), body),
    'DELETE /conversations/{conversation_id}': ({ params }) => {
      const deleted = this.getConversation(params.conversation_id);
      this.conversations = this.conversations.filter(conversation => conversation !== deleted);
    },
    'GET /conversations/{conversation_id}/messages': ({ params, query }) => {
      const { id } = this.getConversation(params.conversation_id);
      const messages = this.messages.filter(message => message.conversationId === id);
      return getPage(messages, query);
    },
    'PUT /messages/{message_id}/report': () => undefined,
    'GET /library/sources/{source_id}': ({ params }) => {
      if (decodeURIComponent(params.source_id ?? '') !== VERSE.id) {
        throw notFound();
      }
      return VERSE_DETAIL;
    },
  };

  private getConversation(id: string | undefined): Schemas['ConversationSummary'] {
    const conversation = this.conversations.find(candidate => candidate.id === id);
    if (!conversation) {
      throw notFound();
    }
    return conversation;
  }

  private storeQuestion({ conversationId, messageId, text }: Schemas['ChatRequest']): Message {
    const createdAt = new Date(START_TIME + this.messages.length).toISOString();
    if (!this.conversations.some(({ id }) => id === conversationId)) {
      const times = { createdAt, updatedAt: createdAt };
      this.conversations.unshift({ id: conversationId, title: text, sourceCount: 0, ...times });
    }
    const notices = this.questionNotices;
    const question = createMessage({ id: messageId, conversationId, text, createdAt, notices });
    return this.storeMessage(question);
  }

  private storeAnswer({ id, conversationId, createdAt }: Message): Message {
    this.getConversation(conversationId).sourceCount = this.answer.sources.length;
    const identity = { id: `answer-to-${id}`, questionId: id, conversationId, createdAt };
    return this.storeMessage(createMessage({ ...identity, ...this.answer }));
  }

  private storeMessage(message: Message): Message {
    const stored = this.messages.find(({ id }) => id === message.id);
    if (!stored) {
      this.messages.unshift(message);
    }
    return stored ?? message;
  }

  private async streamAnswer(request: FakeRequest<Schemas['ChatRequest']>): Promise<void> {
    const emit: (event: Schemas['ChatEvent']) => void = request.emit;
    const question = this.storeQuestion(request.body);
    const { text, sources, movement } = this.answer;
    emit({
      type: 'sources',
      conversation: this.getConversation(question.conversationId),
      question,
      movement: movement ?? 'unspecified',
      consultedSources: sources,
    });
    if (this.continueStream) {
      await this.continueStream(emit);
    } else {
      emit({ type: 'text', text, newSources: sources });
      emit({ type: 'message', message: this.storeAnswer(question) });
    }
  }
}
