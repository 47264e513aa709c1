import { Marked, type MarkedToken, type Token } from 'marked';

/** A run of text with one style, or a citation mark. */
export type Span =
  { kind: 'text'; text: string; isBold: boolean } | { kind: 'citation'; sourceNumber: number };

export type Block =
  | { kind: 'paragraph'; spans: Span[] }
  | { kind: 'quote'; blocks: Block[] }
  | { kind: 'list'; items: { marker: string; blocks: Block[] }[] };

const markdown = new Marked({
  extensions: [
    {
      name: 'citation',
      level: 'inline',
      start: source => source.indexOf('['),
      tokenizer: source => {
        // A model may attach an address to a citation, as in a link.
        const raw = /^\[\d{1,2}\](?:\(\S+?\))?/.exec(source)?.[0];
        return raw ? { type: 'citation', raw } : undefined;
      },
    },
  ],
});

/** Links and images keep only their label, so that an answer can lead nowhere but to a source. */
function convertInline(tokens: Token[], isBold: boolean): Span[] {
  return tokens.flatMap((token): Span[] => {
    if (token.type === 'citation') {
      return [{ kind: 'citation', sourceNumber: parseInt(token.raw.slice(1), 10) }];
    }
    if ('tokens' in token && token.tokens) {
      return convertInline(token.tokens, isBold || token.type === 'strong');
    }
    return [{ kind: 'text', text: 'text' in token ? token.text : '\n', isBold }];
  });
}

function convertBlock(token: MarkedToken): Block[] {
  switch (token.type) {
    case 'space':
    case 'hr':
    case 'def':
    case 'checkbox':
      return [];
    case 'blockquote':
      return [{ kind: 'quote', blocks: convertBlocks(token.tokens) }];
    case 'list': {
      const items = token.items.map((item, index) => ({
        marker: token.ordered ? `${Number(token.start) + index}.` : '•',
        blocks: convertBlocks(item.tokens),
      }));
      return [{ kind: 'list', items }];
    }
    case 'table':
      return [token.header, ...token.rows].map(cells => ({
        kind: 'paragraph',
        spans: cells.flatMap((cell, index): Span[] => [
          { kind: 'text', text: index > 0 ? ' · ' : '', isBold: false },
          ...convertInline(cell.tokens, cell.header),
        ]),
      }));
    default:
      return [{ kind: 'paragraph', spans: convertInline([token], token.type === 'heading') }];
  }
}

/** Adjacent quotes become one, because each movement's view arrives as a quote of its own. */
function convertBlocks(tokens: Token[]): Block[] {
  const blocks: Block[] = [];
  for (const block of (tokens as MarkedToken[]).flatMap(convertBlock)) {
    const previousBlock = blocks.at(-1);
    if (block.kind === 'quote' && previousBlock?.kind === 'quote') {
      previousBlock.blocks.push(...block.blocks);
    } else {
      blocks.push(block);
    }
  }
  return blocks;
}

/** `text` may be incomplete: bold that is still open is shown as bold, not as asterisks. */
export function parseAnswer(text: string): Block[] {
  const hasOpenBold = text.split('**').length % 2 === 0;
  const closedText = text.endsWith('**') ? text.slice(0, -2) : `${text.trimEnd()}**`;
  return convertBlocks(markdown.lexer(hasOpenBold ? closedText : text));
}

export function formatPlainText(blocks: Block[]): string {
  const formatSpan = (span: Span) => (span.kind === 'text' ? span.text : `[${span.sourceNumber}]`);
  const formatBlock = (block: Block): string => {
    switch (block.kind) {
      case 'paragraph':
        return block.spans.map(formatSpan).join('');
      case 'quote':
        return formatPlainText(block.blocks);
      case 'list':
        return block.items.map(item => `${item.marker} ${formatPlainText(item.blocks)}`).join('\n');
    }
  };
  return blocks.map(formatBlock).join('\n\n');
}

/** Returns the opening of an answer as plain text of at most `maxLength` characters. */
export function summarizeAnswer(text: string, maxLength: number): string {
  const opening = formatPlainText(parseAnswer(text).slice(0, 1)).replace(/\[\d+\]/g, '');
  if (opening.length <= maxLength) {
    return opening;
  }
  const truncated = opening.slice(0, maxLength - 1);
  return /^.*[.!?](?=\s)/s.exec(truncated)?.[0] ?? `${truncated.replace(/\s+\S*$/, '')}…`;
}
