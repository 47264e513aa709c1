import {
  createServer,
  type IncomingHttpHeaders,
  type IncomingMessage,
  type Server,
  type ServerResponse,
} from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';

import { behaviorRuleSchema, consumeRule, type BehaviorRule } from './behavior';
import { sendCompletion, sendJson } from './completions';
import { TRANSCRIPT } from './responders/transcription';

/** An element of `GET /requests`. */
export interface RecordedRequest {
  path: string;
  headers: IncomingHttpHeaders;
  body: string;
  /** False once the reply has ended or the caller has disconnected. */
  isOpen: boolean;
}

const MAX_RECORDED_REQUEST_COUNT = 500;
const MAX_RECORDED_BODY_LENGTH = 200_000;

export function createFakeModelServer(): Server {
  let requests: RecordedRequest[] = [];
  let rules: BehaviorRule[] = [];

  async function handleModelRequest(request: IncomingMessage, response: ServerResponse) {
    const body = await readText(request);
    const record: RecordedRequest = {
      path: request.url ?? '',
      headers: request.headers,
      body: body.slice(0, MAX_RECORDED_BODY_LENGTH),
      isOpen: true,
    };
    requests = [...requests, record].slice(-MAX_RECORDED_REQUEST_COUNT);
    response.on('close', () => (record.isOpen = false));

    const rule = consumeRule(rules, body);
    await sleep(rule.firstTokenDelayMs);
    if (rule.fault === 'busy' || rule.fault === 'error') {
      sendJson(response, rule.fault === 'busy' ? 429 : 500, { error: { message: rule.fault } });
    } else if (request.url === '/v1/chat/completions') {
      await sendCompletion(response, body, rule);
    } else if (rule.fault !== 'stall') {
      sendJson(response, 200, { text: rule.fault === 'empty' ? '' : TRANSCRIPT });
    }
  }

  async function routeRequest(request: IncomingMessage, response: ServerResponse) {
    switch (`${request.method} ${request.url}`) {
      case 'POST /v1/chat/completions':
      case 'POST /v1/audio/transcriptions':
        return handleModelRequest(request, response);
      case 'GET /requests':
        return sendJson(response, 200, requests);
      case 'POST /control':
        rules.push(behaviorRuleSchema.parse(JSON.parse(await readText(request))));
        return sendJson(response, 200, rules);
      case 'DELETE /control':
        rules = [];
        return sendJson(response, 200, rules);
      default:
        return sendJson(response, 404, { error: { message: `No route for ${request.url}` } });
    }
  }

  return createServer((request, response) => {
    routeRequest(request, response).catch(error =>
      sendJson(response, 400, { error: { message: String(error) } }),
    );
  });
}
