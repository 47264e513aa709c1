import fc from 'fast-check';

import { buildSearchIndex, searchIndexes } from './searchIndex';

function searchNames(names: string[], query: string, limit = 10) {
  const index = buildSearchIndex(names.map(name => ({ name, brand: 'Sample Bakery' })));
  return searchIndexes([index], query, limit).map(match => names[match.productIndex]);
}

test.each([
  ['Crème brûlée', 'CREME brul'],
  ['Bœuf séché', 'boeuf'],
  ['Baker’s yeast', "baker's"],
  ['Oat & honey biscuits', 'honey, oat'],
  ['Rye bread', 'sample rye'],
  ['Rye bread', 'rye\tbread\n'],
  ['«Rye» bread (sliced)', 'rye bread sliced'],
  ['לחמניות', 'לחם'],
  ['עוּגִיּוֹת שקדים ודבש', 'עוגיות דבש'],
])('finds %j with the query %j', (name, query) => {
  expect(searchNames(['Green tea', name], query)).toEqual([name]);
});

test('requires every word in the same product', () => {
  expect(searchNames(['Green tea', 'Rye bread'], 'green bread')).toEqual([]);
});

test('ranks the exact name, then its start, then word starts, then other matches', () => {
  expect(searchNames(['Buttermilk', 'Oat milk', 'Milk chocolate', 'Milk'], 'milk')).toEqual([
    'Milk',
    'Milk chocolate',
    'Oat milk',
    'Buttermilk',
  ]);
});

test('keeps the best matches at the limit', () => {
  expect(searchNames(['Oat milk', 'Soy milk', 'Milk'], 'milk', 2)).toEqual(['Milk', 'Oat milk']);
});

test('finds exactly the names that contain every word', () => {
  const word = fc.constantFrom('tea', 'chateau', 'oat', 'goat', 'rye');
  const words = fc.array(word, { minLength: 1, maxLength: 3 });

  fc.assert(
    fc.property(fc.array(words), words, (nameWords, queryWords) => {
      const names = nameWords.map(parts => parts.join(' '));
      const expected = names.filter(name => queryWords.every(part => name.includes(part)));

      expect(searchNames(names, queryWords.join(' '), Infinity).sort()).toEqual(expected.sort());
    }),
  );
});
