import type { BehaviorRuleInput } from '../../dev/fakeModel/behavior';
import type { RecordedRequest } from '../../dev/fakeModel/server';
import { STACK_URLS } from './stack';

/** Sets the delays or the fault of the next request whose body contains `rule.match`. */
export async function controlNextReply(rule: BehaviorRuleInput): Promise<void> {
  const body = JSON.stringify({ count: 1, ...rule });
  await fetch(`${STACK_URLS.fakeModel}/control`, { method: 'POST', body });
}

export async function fetchModelRequests(): Promise<RecordedRequest[]> {
  return (await fetch(`${STACK_URLS.fakeModel}/requests`)).json();
}
