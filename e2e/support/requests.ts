import type { Page } from '@playwright/test';

/** Keeps the requests pending, and returns a function that fails them. */
export async function holdRequests(page: Page, url: string): Promise<() => void> {
  let failRequest = () => {};
  const failure = new Promise<void>(resolve => (failRequest = resolve));
  await page.route(url, route => failure.then(() => route.abort()));
  return failRequest;
}
