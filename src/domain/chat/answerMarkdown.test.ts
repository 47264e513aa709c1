import fc from 'fast-check';

import { formatPlainText, parseAnswer, summarizeAnswer } from './answerMarkdown';

const toPlainText = (text: string) => formatPlainText(parseAnswer(text));

test('parses bold text and adjacent citations', () => {
  expect(parseAnswer('**No** fire.[1][2]')).toEqual([
    {
      kind: 'paragraph',
      spans: [
        { kind: 'text', text: 'No', isBold: true },
        { kind: 'text', text: ' fire.', isBold: false },
        { kind: 'citation', sourceNumber: 1 },
        { kind: 'citation', sourceNumber: 2 },
      ],
    },
  ]);
});

test('merges adjacent quotes into one block', () => {
  const blocks = parseAnswer('> Orthodox\n\n> Reform');

  expect(blocks).toMatchObject([{ kind: 'quote', blocks: { length: 2 } }]);
});

test.each([
  ['a link', 'See [the Zohar](https://example.com).', 'See the Zohar.'],
  ['a citation with an address', 'No fire.[1](https://example.com)', 'No fire.[1]'],
  ['an image', '![A chart](https://example.com/a.png)', 'A chart'],
  ['special characters', 'Milk & "meat" < 6 <b>hours</b>', 'Milk & "meat" < 6 <b>hours</b>'],
  ['a numbered list', '3. Wash\n4. Bless', '3. Wash\n4. Bless'],
  ['a table', '| A | B |\n|---|---|\n| 1 | 2 |', 'A · B\n\n1 · 2'],
  ['bold that is still open', 'It is **not perm', 'It is not perm'],
  ['bold that has just opened', 'It is **', 'It is '],
])('keeps only the text of %s', (_, markdown, expectedText) => {
  expect(toPlainText(markdown)).toBe(expectedText);
});

test('summarizes an answer with the whole sentences that fit', () => {
  expect(summarizeAnswer('Walk.[1] Do not drive. It burns fuel.\n\nMore.', 25)).toBe(
    'Walk. Do not drive.',
  );
});

test('a summary of any text fits its limit', () => {
  const parts = fc.constantFrom('word', ' ', '\n', '. ', '**', '> ', '- ', '[1]', '|', '`', '#');
  fc.assert(
    fc.property(fc.array(parts, { maxLength: 40 }), text => {
      expect(summarizeAnswer(text.join(''), 20).length).toBeLessThanOrEqual(20);
    }),
    { seed: 1 },
  );
});
