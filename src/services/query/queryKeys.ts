/** Every query key. A feature's keys share their first element, so one prefix invalidates them. */
export const queryKeys = {
  account: {
    all: ['account'],
    profile: ['account', 'profile'],
    summary: ['account', 'summary'],
  },
  chat: {
    conversations: ['chat', 'conversations'],
    search: ['chat', 'search'],
    messages: (conversationId: string) => ['chat', 'messages', conversationId],
    source: (sourceId: string, language: string) => ['chat', 'source', sourceId, language],
  },
  decks: {
    download: ['decks', 'download'],
    stored: ['decks', 'stored'],
  },
  memory: ['memory'],
  recipes: ['recipes'],
  kosher: {
    cameraDevice: ['kosher', 'cameraDevice'],
    lookup: (dataset: object | undefined, ids: string[]) => ['kosher', 'lookup', dataset, ids],
    search: (dataset: object, query: string) => ['kosher', 'search', dataset, query],
  },
  places: {
    search: (language: string, query: string) => ['places', 'search', language, query],
  },
} as const;
