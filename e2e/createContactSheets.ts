/** Combines screenshots into contact sheets. An argument limits them to states with that prefix. */
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { chromium, type Page } from '@playwright/test';

import { LANGUAGES } from '../src/domain/language';
import { findChromium } from './support/findChromium';
import {
  getScreenshotPath,
  SCREENSHOT_DIRECTORY,
  SCREENSHOT_VARIANTS,
} from './support/screenshotVariants';

const COLUMN_COUNT = SCREENSHOT_VARIANTS.length;
const STATES_PER_OVERVIEW = 2 * COLUMN_COUNT;

async function saveSheet(page: Page, sheetName: string, imagePaths: string[]): Promise<void> {
  const figures = imagePaths.filter(existsSync).map(imagePath => {
    const caption = path.relative(path.join(SCREENSHOT_DIRECTORY, 'states'), imagePath);
    const source = `data:image/png;base64,${readFileSync(imagePath, 'base64')}`;
    return `<div>${caption}<br><img src="${source}"></div>`;
  });
  await page.setContent(`
    <main style="display: inline-grid; grid-template-columns: repeat(${COLUMN_COUNT}, auto);
      gap: 12px; padding: 12px; background: #d9d3c5; font: 15px sans-serif">
      ${figures.join('')}
    </main>`);
  await page
    .locator('main')
    .screenshot({ path: path.join(SCREENSHOT_DIRECTORY, 'sheets', `${sheetName}.png`) });
}

async function createContactSheets(prefix: string): Promise<void> {
  const stateNames = readdirSync(path.join(SCREENSHOT_DIRECTORY, 'states')).filter(name =>
    name.startsWith(prefix),
  );
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: 2100, height: 900 } });

  for (const stateName of stateNames) {
    const imagePaths = LANGUAGES.flatMap(language =>
      SCREENSHOT_VARIANTS.map(variant => getScreenshotPath(stateName, language, variant.name)),
    );
    await saveSheet(page, stateName, imagePaths);
  }
  for (let start = 0; start < stateNames.length; start += STATES_PER_OVERVIEW) {
    const imagePaths = stateNames
      .slice(start, start + STATES_PER_OVERVIEW)
      .map(stateName => getScreenshotPath(stateName, 'en', 'light'));
    await saveSheet(page, `overview-${start / STATES_PER_OVERVIEW + 1}`, imagePaths);
  }

  await browser.close();
  console.log(`Contact sheets are in ${path.join(SCREENSHOT_DIRECTORY, 'sheets')}`);
}

void createContactSheets(process.argv[2] ?? '');
