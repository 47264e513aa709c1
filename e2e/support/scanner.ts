import type { Page } from '@playwright/test';

/** Shows a barcode to the simulated camera once it is running. */
export async function scanBarcode(page: Page, code: string): Promise<void> {
  await page.waitForFunction(() => window.preview.services.barcodeCamera.viewProps?.isActive);
  await page.evaluate(value => window.preview.services.barcodeCamera.showBarcode(value), code);
}
