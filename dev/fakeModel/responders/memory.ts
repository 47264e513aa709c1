import type { JsonResponder } from '../responder';

interface MemoryData {
  message: string;
  knownFacts: { number: number; text: string }[];
}

// A first-person statement at the start of a sentence, and the fact that it becomes.
const STATEMENT_RULES: [RegExp, string][] = [
  [/^I(?:['’]m| am) (?:an? )?(.+)/i, '$1'],
  [/^I (keep|eat|observe|follow|prefer|study) (.+)/i, 'I $1 $2'],
  [/^Je suis (.+)/i, '$1'],
  [/^Je (respecte|mange|préfère) (.+)/i, 'Je $1 $2'],
  [/^אני (.+)/, '$1'],
];

function extractFact(sentence: string): string[] {
  const rule = STATEMENT_RULES.find(([pattern]) => pattern.test(sentence));
  if (!rule) {
    return [];
  }
  const text = sentence.replace(...rule);
  return [text.charAt(0).toUpperCase() + text.slice(1)];
}

const getLastWord = (text: string) => text.toLowerCase().split(' ').at(-1);

/** Treats two different facts that end with the same word as a contradiction. */
export const memoryResponder: JsonResponder<MemoryData> = {
  schemaName: 'ExtractedFacts',
  createReply: ({ message, knownFacts }) => ({
    facts: message
      .split(/[.,;!?\n]/)
      .flatMap(sentence => extractFact(sentence.trim()))
      .map(text => ({
        text,
        category: 'preference',
        replaces: knownFacts
          .filter(fact => fact.text !== text && getLastWord(fact.text) === getLastWord(text))
          .map(fact => fact.number),
      })),
  }),
};
