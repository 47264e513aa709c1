import { createMessage } from '../../../test/factories/chat';
import { buildExchanges } from './buildExchanges';
import type { Attempt } from './chatTypes';

const FIRST = createMessage({ id: 'first', createdAt: '2027-02-04T08:00:00Z' });
const SECOND = createMessage({ id: 'second', createdAt: '2027-02-04T08:00:00.5Z' });
const ANSWER = createMessage({ id: 'answer', questionId: 'first' });

test('a retried question keeps its position', () => {
  const exchanges = buildExchanges([ANSWER, FIRST, SECOND], []);

  expect(exchanges).toEqual([{ question: FIRST, answer: ANSWER }, { question: SECOND }]);
});

test('a stored answer replaces an attempt whose response was lost', () => {
  const attempt = { question: FIRST, status: 'failed' } as unknown as Attempt;

  expect(buildExchanges([ANSWER, FIRST], [attempt])).toEqual([{ question: FIRST, answer: ANSWER }]);
});
