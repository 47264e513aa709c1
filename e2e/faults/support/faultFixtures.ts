import { expect, test as base } from '../../support/fixtures';
import { FaultStack } from './faultStack';

const STACK_TIMEOUT_MS = 300_000;

export const test = base.extend<{ stack: FaultStack }, { sharedStack: FaultStack }>({
  sharedStack: [
    // Playwright requires a destructuring pattern, even an empty one.
    async ({}, provide) => {
      const stack = new FaultStack();
      try {
        await stack.initialize();
        await provide(stack);
      } finally {
        await stack.dispose();
      }
    },
    { scope: 'worker', timeout: STACK_TIMEOUT_MS },
  ],
  stack: [
    async ({ sharedStack }, provide) => {
      await sharedStack.startAll();
      await provide(sharedStack);
    },
    { auto: true, timeout: STACK_TIMEOUT_MS },
  ],
});

export { expect };
