/**
 * The content of the storage fixtures, in today's types. When a stored shape changes, change it
 * here too: the fixtures of earlier releases must then migrate to it.
 */
import type { QueryKey } from '@tanstack/react-query';

import type { EditorialDeck } from '../../src/domain/learning/deck';
import { createPreferences } from '../../src/domain/notifications/preferences';
import { storedPreferences } from '../../src/services/account/preferences';
import { storedAccount } from '../../src/services/account/storedAccount';
import type { Schemas } from '../../src/services/api/apiClient';
import type { Tokens } from '../../src/services/auth/tokenStore';
import { storedCustoms } from '../../src/services/calendar/storedCustoms';
import { storedUnsentQuestions } from '../../src/services/chat/storedUnsentQuestions';
import { storedScans } from '../../src/services/kosher/storedScans';
import { storedDeckProgress, storedGeneratedDecks } from '../../src/services/learning/storedDecks';
import { storedNotificationPreferences } from '../../src/services/notifications/storedNotificationPreferences';
import { storedPlace } from '../../src/services/places/storedPlace';
import { queryKeys } from '../../src/services/query/queryKeys';
import { storedRecipes } from '../../src/services/recipes/storedRecipes';
import {
  storedProcessingBacklog,
  storedRecordings,
} from '../../src/services/recorder/storedRecordings';
import type {
  Definition,
  StoredRecord,
  ValueDefinition,
} from '../../src/services/storage/definitions';
import { createMessage, VERSE, VERSE_DETAIL } from '../factories/chat';
import { buildProduct, buildScan } from '../factories/kosher';
import { buildSavedRecipe } from '../factories/recipes';
import { PARIS } from '../seedAccount';

const INSTANT = '2027-02-02T18:00:00.000Z';
const TEXT = { en: 'Bread', fr: 'Pain', he: 'לחם' };
const CARD = { id: 'bread', hebrew: 'לחם', reference: 'Berakhot 35a' };

const pairValue = <Value>(definition: ValueDefinition<Value>, value: NoInfer<Value>) => ({
  definition: definition as ValueDefinition<unknown>,
  value: value as unknown,
});

const pairRecords = <Item extends StoredRecord>(
  definition: Definition<Item>,
  records: NoInfer<Item>[],
) => ({ definition: definition as Definition<StoredRecord>, records: records as StoredRecord[] });

export const TOKENS: Tokens = { userId: 'user', accessToken: 'access', refreshToken: 'refresh' };
/** The refresh token of an earlier account, whose sign-out did not reach the server. */
export const UNREVOKED_TOKEN = 'unrevoked';

export const VALUES = [
  pairValue(storedAccount, { userId: 'user', email: 'dina@example.com', isDeletionPending: false }),
  pairValue(storedPreferences, {
    language: 'en',
    movement: 'reform',
    appearance: 'dark',
    unsynced: { movement: 'reform' },
  }),
  pairValue(storedPlace, PARIS),
  pairValue(storedCustoms, {
    lightingOffsetMinutes: 40,
    answeredLightingCustomId: 'jerusalem',
    hasSecondFestivalDay: true,
  }),
  pairValue(storedNotificationPreferences, createPreferences({ candles: 45, mincha: 5 })),
  pairValue(storedUnsentQuestions, [
    {
      id: 'unsent',
      conversationId: 'new',
      text: 'מה זה עירוב? 🕯️',
      createdAt: INSTANT,
      notices: [],
    },
  ]),
  pairValue(storedProcessingBacklog, {
    requests: [{ recordingId: 'class', jobId: 'job', mode: 'summarize', isSubmitted: true }],
    obsoleteJobIds: ['earlier-job'],
  }),
];

export const KOSHER_PRODUCTS = [buildProduct(), buildProduct({ id: 'n1', name: 'Crème brûlée' })];

/** Records are oldest first. */
export const COLLECTIONS = [
  pairRecords(
    storedScans,
    KOSHER_PRODUCTS.map(product => buildScan(product)),
  ),
  pairRecords(storedRecipes, [buildSavedRecipe({ holiday: 'shavuot' })]),
  pairRecords(storedGeneratedDecks, [
    {
      id: 'deck',
      title: 'Bread',
      source: 'generated',
      icon: 'scroll',
      isModelWritten: true,
      language: 'en',
      cards: [{ ...CARD, front: 'Bread', back: 'Hamotzi' }],
    },
  ]),
  pairRecords(storedDeckProgress, [
    { id: 'progress', deckId: 'deck', cards: { bread: { state: 'review', lastSeen: INSTANT } } },
  ]),
  pairRecords(storedRecordings, [
    {
      id: 'class',
      title: 'Talmud class',
      fileName: 'class.aac',
      durationSec: 60,
      createdAt: INSTANT,
      stopReason: 'interruption',
      transcript: 'Every word.',
      summary: 'A summary.',
      keyPoints: ['A point.'],
      failure: { mode: 'keypoints', message: 'Not possible.' },
    },
  ]),
];

export const PUBLISHED_DECK: EditorialDeck = {
  id: 'sample-deck',
  revision: 2,
  icon: 'food',
  isModelWritten: true,
  title: TEXT,
  cards: [{ ...CARD, front: TEXT, back: TEXT, reference: TEXT }],
};

const CONVERSATION: Schemas['ConversationSummary'] = {
  id: 'conversation',
  title: 'Fire on Shabbat',
  sourceCount: 1,
  createdAt: INSTANT,
  updatedAt: INSTANT,
};
const PROFILE: Schemas['Profile'] = {
  id: 'user',
  isAnonymous: false,
  movement: 'conservative',
  language: 'en',
  memoryEnabled: true,
  createdAt: INSTANT,
};
const FACTS: Schemas['Fact'][] = [
  { id: 'fact', text: 'Vegetarian', origin: 'manual', messageId: null, createdAt: INSTANT },
];
const MESSAGES = [
  createMessage({
    id: 'answer',
    questionId: 'question',
    text: 'No fire is lit.',
    sources: [VERSE],
  }),
  createMessage({ id: 'question', text: 'May I light a fire?' }),
];

export const CACHED_QUERIES: [queryKey: QueryKey, data: unknown][] = [
  [queryKeys.account.profile, PROFILE],
  [queryKeys.account.summary, { conversations: 1 }],
  [queryKeys.memory, FACTS],
  [queryKeys.chat.conversations, { items: [CONVERSATION], nextCursor: null }],
  [queryKeys.chat.messages(CONVERSATION.id), { items: MESSAGES, nextCursor: null }],
  [queryKeys.chat.source(VERSE.id, 'en'), VERSE_DETAIL],
];
