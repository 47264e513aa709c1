import type { Schemas } from '../../src/services/api/apiClient';

export const RULING: Schemas['MessageSource'] = {
  id: 'ruling:responsum-on-the-sabbath',
  kind: 'ruling',
  reference: 'A Responsum on the Sabbath (Rabbinical Assembly, 1950)',
  title: 'A Responsum on the Sabbath',
  subtitle: 'Rabbinical Assembly, 1950',
  url: 'https://example.com/responsum',
};

export const VERSE: Schemas['MessageSource'] = {
  id: 'passage:exodus-35-3',
  kind: 'passage',
  reference: 'Exodus 35:3',
  title: 'Exodus 35:3',
  subtitle: 'Tanakh',
  url: null,
};

export const VERSE_DETAIL: Schemas['PassageDetail'] = {
  ...VERSE,
  kind: 'passage',
  url: 'https://www.sefaria.org/Exodus.35.3',
  credit: 'Text from Sefaria.',
  hebrew: {
    language: 'he',
    text: 'לֹא־תְבַעֲרוּ אֵשׁ בְּכֹל מֹשְׁבֹתֵיכֶם בְּיוֹם הַשַּׁבָּת׃',
    versionTitle: 'Masoretic text',
    license: 'Public Domain',
    sourceUrl: null,
  },
  translation: {
    language: 'en',
    text: 'You shall kindle no fire in any of your dwellings on the Sabbath day.',
    versionTitle: 'Sample translation',
    license: 'CC0',
    sourceUrl: null,
  },
};

export function createMessage(
  overrides: Partial<Schemas['ChatMessage']> & { id: string },
): Schemas['ChatMessage'] {
  return {
    conversationId: 'conversation',
    questionId: null,
    role: overrides.questionId ? 'assistant' : 'user',
    status: 'sent',
    text: overrides.id,
    sources: [],
    movement: null,
    notices: [],
    action: null,
    createdAt: '2027-02-04T08:00:00Z',
    ...overrides,
  };
}
