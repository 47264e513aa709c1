import type { Page } from '@playwright/test';

const CARD_CENTER = { x: 195, y: 420 };

/** Drags the top card horizontally by `distance` and keeps it held. */
export async function dragCard(page: Page, distance: number): Promise<void> {
  await page.mouse.move(CARD_CENTER.x, CARD_CENTER.y);
  await page.mouse.down();
  await page.mouse.move(CARD_CENTER.x + distance, CARD_CENTER.y, { steps: 8 });
}

export async function swipeCard(page: Page, direction: 'left' | 'right'): Promise<void> {
  await dragCard(page, direction === 'left' ? -170 : 170);
  await page.mouse.up();
}
