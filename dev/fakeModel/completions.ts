import type { ServerResponse } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';

import type { BehaviorRule } from './behavior';
import { JSON_RESPONDERS } from './responders';
import { createAnswer } from './responders/answer';

interface CompletionRequest {
  messages: { content: string }[];
  stream?: boolean;
  response_format?: { json_schema: { name: string } };
}

export function sendJson(response: ServerResponse, status: number, body: unknown): void {
  response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
}

async function streamText(response: ServerResponse, text: string, rule: BehaviorRule) {
  const writeChoice = (choice: object) =>
    response.write(`data: ${JSON.stringify({ choices: [{ index: 0, ...choice }] })}\n\n`);
  const tokens = text.match(/\S+\s*/g) ?? [];
  const isInterrupted = rule.fault === 'stall' || rule.fault === 'truncate';

  response.writeHead(200, { 'content-type': 'text/event-stream' });
  for (const content of isInterrupted ? tokens.slice(0, tokens.length / 2) : tokens) {
    if (response.destroyed) {
      return;
    }
    writeChoice({ delta: { content }, finish_reason: null });
    await sleep(rule.tokenDelayMs);
  }
  if (!isInterrupted) {
    writeChoice({ delta: {}, finish_reason: 'stop' });
    response.write('data: [DONE]\n\n');
  }
  if (rule.fault !== 'stall') {
    response.end();
  }
}

function createJsonReply(schemaName: string | undefined, data: unknown): string {
  const responder = JSON_RESPONDERS.find(candidate => candidate.schemaName === schemaName);
  if (!responder) {
    throw new Error(`No responder for schemaName=${schemaName}`);
  }
  return JSON.stringify(responder.createReply(data as never));
}

/** Handles `POST /v1/chat/completions`. A streamed request is a chat answer. */
export async function sendCompletion(response: ServerResponse, body: string, rule: BehaviorRule) {
  const request: CompletionRequest = JSON.parse(body);
  const data = JSON.parse(request.messages.at(-1)?.content ?? '');
  const isEmpty = rule.fault === 'empty';

  if (request.stream) {
    await streamText(response, isEmpty ? '' : createAnswer(data), rule);
  } else if (rule.fault !== 'stall') {
    const content = isEmpty ? '' : createJsonReply(request.response_format?.json_schema.name, data);
    sendJson(response, 200, {
      choices: [{ index: 0, message: { role: 'assistant', content }, finish_reason: 'stop' }],
    });
  }
}
