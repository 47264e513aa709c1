import { z } from 'zod';

/** Body of `POST /control`: how to treat the next requests whose body contains `match`. */
export const behaviorRuleSchema = z.strictObject({
  match: z.string().default(''),
  /** Number of requests that the rule applies to; unlimited when omitted. */
  count: z.number().int().positive().optional(),
  firstTokenDelayMs: z.number().nonnegative().default(400),
  tokenDelayMs: z.number().nonnegative().default(20),
  /** `stall` and `truncate` take effect halfway through a stream. */
  fault: z.enum(['busy', 'error', 'empty', 'stall', 'truncate']).optional(),
});

export type BehaviorRuleInput = z.input<typeof behaviorRuleSchema>;
export type BehaviorRule = z.output<typeof behaviorRuleSchema>;

const DEFAULT_RULE = behaviorRuleSchema.parse({});

/** Returns the newest rule that matches `requestBody`, and counts the use against it. */
export function consumeRule(rules: BehaviorRule[], requestBody: string): BehaviorRule {
  const rule = rules.findLast(({ match, count }) => count !== 0 && requestBody.includes(match));
  if (rule?.count) {
    rule.count -= 1;
  }
  return rule ?? DEFAULT_RULE;
}
