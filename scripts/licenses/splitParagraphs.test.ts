import { splitParagraphs } from './splitParagraphs';

const LONG_LINE = 'Permission is hereby granted, free of charge, to any person';

it('unwraps the indented lines of each paragraph in a file with CRLF line endings', () => {
  expect(splitParagraphs(`  ${LONG_LINE}\r\n  obtaining a copy.\r\n \r\nNo warranty.\r\n`)).toEqual(
    [`${LONG_LINE} obtaining a copy.`, 'No warranty.'],
  );
});

it.each([
  ['a heading', `CONDITIONS\n${LONG_LINE}`],
  ['a copyright notice', `${LONG_LINE}\nCopyright (c) 2021 B`],
  ['a list item', `${LONG_LINE}\n1. Keep the notice.`],
])('keeps %s on its own line', (_, text) => {
  expect(splitParagraphs(text)).toEqual([text]);
});

it('ends a paragraph at a horizontal rule', () => {
  expect(splitParagraphs('Title\n-------\nText')).toEqual(['Title', 'Text']);
});
