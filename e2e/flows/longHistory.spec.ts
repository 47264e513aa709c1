import type { Page } from '@playwright/test';

import { FakeChat } from '../../test/fakes/api/chatHandlers';
import { sendQuestion } from '../support/ask';
import { expect, test } from '../support/fixtures';

const MAX_RENDERED_ROW_COUNT = 50;

/** Serves `items` in pages. Creating them on the real server would exceed its rate limit. */
function servePages(page: Page, url: string, items: unknown[]) {
  return page.route(url, route => {
    const query = new URL(route.request().url()).searchParams;
    const startIndex = Number(query.get('cursor'));
    const endIndex = startIndex + Number(query.get('limit'));
    const nextCursor = endIndex < items.length ? String(endIndex) : null;
    return route.fulfill({ json: { items: items.slice(startIndex, endIndex), nextCursor } });
  });
}

async function scrollUntilRendered(page: Page, text: string, deltaY: number) {
  await page.mouse.move(195, 500);
  await expect(async () => {
    await page.mouse.wheel(0, deltaY);
    await expect(page.getByText(text, { exact: true })).toBeAttached({ timeout: 300 });
  }).toPass({ intervals: [0], timeout: 120_000 });
}

async function serveThread(page: Page, exchangeCount: number) {
  const chat = new FakeChat();
  const conversationId = crypto.randomUUID();
  for (let number = 1; number <= exchangeCount; number++) {
    chat.addExchange(conversationId, `Question ${number}`);
  }
  // The real server dates the follow-up, so the served messages must be older than any clock.
  chat.messages.forEach(message => (message.createdAt = message.createdAt.replace('2027', '2020')));
  await servePages(page, '**/api/conversations?*', [{ ...chat.conversations[0], title: 'Study' }]);
  await servePages(page, '**/api/conversations/*/messages?*', chat.messages);
}

test('a list of 1,000 conversations scrolls to its end and renders few rows', async ({
  phone,
  page,
}) => {
  const chat = new FakeChat();
  for (let number = 1; number <= 1000; number++) {
    chat.addExchange(`conversation-${number}`, `Question ${number}`);
  }
  await servePages(page, '**/api/conversations?*', chat.conversations);
  await phone.launchSignedIn();

  await scrollUntilRendered(page, 'Question 1', 20_000);

  expect(await page.getByText(/^Question \d+$/).count()).toBeLessThan(MAX_RENDERED_ROW_COUNT);
});

test('a thread of 2,000 messages opens at its end and scrolls to its start', async ({
  phone,
  page,
}) => {
  await serveThread(page, 1000);
  await phone.launchSignedIn();

  await phone.pressButton(/^Study/);
  await expect(phone.findText('Question 1000')).toBeInViewport();
  await scrollUntilRendered(page, 'Question 1', -30_000);

  expect(await page.getByText(/^Question \d+$/).count()).toBeLessThan(MAX_RENDERED_ROW_COUNT);
});

test('a button returns from earlier questions to the latest', async ({ phone, page, t }) => {
  await serveThread(page, 30);
  await phone.launchSignedIn();
  await phone.pressButton(/^Study/);
  await expect(phone.findText('Question 30')).toBeInViewport();
  await scrollUntilRendered(page, 'Question 1', -3000);

  await phone.pressButton(t('ask:scrollToLatest'));

  await expect(phone.findText('Question 30')).toBeInViewport();
  await expect(phone.findButton(t('ask:scrollToLatest'))).toBeHidden();
});

test('a follow-up and its answer scroll into view', async ({ phone, page, t }) => {
  await serveThread(page, 30);
  await phone.launchSignedIn();
  await phone.pressButton(/^Study/);
  await expect(phone.findText('Question 30')).toBeInViewport();

  await sendQuestion(phone, t, 'May I take a taxi on Shabbat?');

  await expect(phone.findText(/^Reconstructionist/)).toBeInViewport();
  await expect(phone.findText('May I take a taxi on Shabbat?')).toBeInViewport();
});
