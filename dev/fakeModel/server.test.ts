/** @jest-environment node */
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { createAnswer, type AnswerData } from './responders/answer';
import { createFakeModelServer } from './server';

const DATA: AnswerData = {
  language: 'en',
  movement: 'reform',
  sources: [
    {
      number: 1,
      kind: 'guide',
      reference: 'Guide',
      text: 'Summary.',
      positions: { orthodox: 'No.', reform: 'Yes.' },
    },
  ],
};

const server = createFakeModelServer();

function postJson(path: string, body: unknown): Promise<Response> {
  const { port } = server.address() as AddressInfo;
  return fetch(`http://127.0.0.1:${port}${path}`, { method: 'POST', body: JSON.stringify(body) });
}

function requestAnswer(question: string): Promise<Response> {
  const messages = [{ content: JSON.stringify({ ...DATA, question }) }];
  return postJson('/v1/chat/completions', { stream: true, messages });
}

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => server.close().closeAllConnections());

test('an answer starts from the user’s movement and quotes the others', () => {
  expect(createAnswer(DATA)).toBe('Yes.\n\nSummary.[1]\n\n> **Orthodox** No.');
});

test('a fault applies to the given number of matching requests', async () => {
  await postJson('/control', { match: 'marked', count: 1, fault: 'busy' });

  const statuses = [];
  for (const question of ['other', 'marked', 'marked']) {
    statuses.push((await requestAnswer(question)).status);
  }

  expect(statuses).toEqual([200, 429, 200]);
});
