import path from 'node:path';

export const SCREENSHOT_DIRECTORY = path.resolve(__dirname, '../../screenshots');

export const SCREENSHOT_VARIANTS = [
  { name: 'light', colorScheme: 'light', width: 390, height: 844, fontScale: 1 },
  { name: 'dark', colorScheme: 'dark', width: 390, height: 844, fontScale: 1 },
  { name: 'small-light', colorScheme: 'light', width: 320, height: 568, fontScale: 1 },
  { name: 'small-dark', colorScheme: 'dark', width: 320, height: 568, fontScale: 1 },
  { name: 'large-text', colorScheme: 'light', width: 390, height: 844, fontScale: 2 },
] as const;

export type ScreenshotVariant = (typeof SCREENSHOT_VARIANTS)[number];

export function getScreenshotPath(stateName: string, language: string, variant: string): string {
  return path.join(SCREENSHOT_DIRECTORY, 'states', stateName, `${language}-${variant}.png`);
}
