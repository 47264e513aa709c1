import type { Locator } from '@playwright/test';

import { findControlProblems } from './findControlProblems';
import { test as base, expect } from './fixtures';
import type { Phone } from './phone';
import {
  getScreenshotPath,
  SCREENSHOT_VARIANTS,
  type ScreenshotVariant,
} from './screenshotVariants';

const LAYOUT_DELAY_MS = 250;

async function applyVariant(phone: Phone, variant: ScreenshotVariant): Promise<void> {
  await phone.page.emulateMedia({ colorScheme: variant.colorScheme });
  await phone.page.setViewportSize({ width: variant.width, height: variant.height });
  await phone.page.evaluate(scale => window.preview.applyFontScale(scale), variant.fontScale);
  await phone.page.waitForTimeout(LAYOUT_DELAY_MS);
}

/**
 * Saves the current screen in every variant, scrolled to `target` if there is one. `stateName`
 * starts with the feature's name.
 */
type CaptureState = (stateName: string, target?: Locator) => Promise<void>;

export const test = base.extend<{ captureState: CaptureState }>({
  captureState: ({ phone, language }, provide) =>
    provide(async (stateName, target) => {
      for (const variant of SCREENSHOT_VARIANTS) {
        await applyVariant(phone, variant);
        await target?.scrollIntoViewIfNeeded();
        await phone.page.screenshot({
          path: getScreenshotPath(stateName, language, variant.name),
          animations: 'disabled',
        });
        const problems = await phone.page.evaluate(findControlProblems);
        expect.soft(problems, `${stateName}, ${variant.name}`).toEqual([]);
      }
      await applyVariant(phone, SCREENSHOT_VARIANTS[0]);
    }),
});

export { expect };
