import { LANGUAGES, type Language } from '../domain/language';
import { CATALOGUES } from './i18n';

const PLURAL_SUFFIX = /_(one|two|many|other)$/;
// French `many` applies to multiples of one million only.
const PLURAL_FORMS = { en: ['one', 'other'], fr: ['one', 'other'], he: ['one', 'two', 'other'] };

function flattenMessages(node: unknown, path: string): [string, string][] {
  if (typeof node === 'string') {
    return [[path, node]];
  }
  return Object.entries(node as object).flatMap(([key, child]) =>
    flattenMessages(child, path === '' ? key : `${path}.${key}`),
  );
}

const getMessages = (language: Language) => new Map(flattenMessages(CATALOGUES[language], ''));
const getBaseKeys = (language: Language) =>
  [...new Set([...getMessages(language).keys()].map(key => key.replace(PLURAL_SUFFIX, '')))].sort();
const getParameters = (message = '') =>
  [...new Set([...message.matchAll(/{{\s*(\w+)/g)].map(match => match[1]))].sort();

describe.each(LANGUAGES)('the %s catalogue', language => {
  const messages = getMessages(language);

  test('has the keys of the English catalogue', () => {
    expect(getBaseKeys(language)).toEqual(getBaseKeys('en'));
  });

  test('has no empty message', () => {
    expect([...messages].filter(([, message]) => message.trim() === '')).toEqual([]);
  });

  test('has every plural form of its language', () => {
    const missingKeys = [...getMessages('en').keys()]
      .filter(key => key.endsWith('_other'))
      .flatMap(key => PLURAL_FORMS[language].map(form => key.replace(PLURAL_SUFFIX, `_${form}`)))
      .filter(key => !messages.has(key));

    expect(missingKeys).toEqual([]);
  });

  test('uses the parameters of the English messages', () => {
    const mismatchedKeys = [...getMessages('en')]
      .filter(([key]) => !key.endsWith('_one'))
      .filter(([key, text]) => `${getParameters(text)}` !== `${getParameters(messages.get(key))}`)
      .map(([key]) => key);

    expect(mismatchedKeys).toEqual([]);
  });
});

test('French has a no-break space before high punctuation and inside guillemets', () => {
  const wrongSpacing = /[^\u00a0\u202f][?!;»]|[^\u00a0\u202f]:(\s|$)|«[^\u00a0\u202f]/;
  expect([...getMessages('fr')].filter(([, message]) => wrongSpacing.test(message))).toEqual([]);
});
