import type { JsonResponder } from '../responder';

interface RecordingData {
  text: string;
}

const MAX_SENTENCE_LENGTH = 300;

/** The fake model quotes the first distinct sentences of the text that it is given. */
function quoteSentences({ text }: RecordingData, sentenceCount: number): string[] {
  const sentences = text
    .trim()
    .split(/(?<=[.!?])\s+/)
    .map(sentence => sentence.slice(0, MAX_SENTENCE_LENGTH));
  return [...new Set(sentences)].slice(0, sentenceCount);
}

export const recordingResponders: JsonResponder<RecordingData>[] = [
  {
    schemaName: 'RecordingNotes',
    createReply: data => ({ notes: quoteSentences(data, 5).join(' ') }),
  },
  {
    schemaName: 'RecordingSummary',
    createReply: data => ({ summary: quoteSentences(data, 3).join(' ') }),
  },
  {
    schemaName: 'RecordingKeyPoints',
    createReply: data => ({ points: quoteSentences(data, 5) }),
  },
];
