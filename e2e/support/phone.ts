import type { Locator, Page } from '@playwright/test';

import {
  ACCOUNT_SEED_KEY,
  DEVICE_STATE_KEY,
  type DeviceState,
} from '../../dev/preview/deviceState';
import type { AccountSeed } from '../../test/seedAccount';

/** A Thursday morning in Paris. */
const DEFAULT_NOW = '2027-02-04T08:41:00Z';

export interface LaunchOptions extends Partial<DeviceState> {
  /** The ISO instant at which the simulated clock starts. */
  now?: string;
}

const getClockOffset = (isoInstant: string) => Date.parse(isoInstant) - Date.now();

/** Drives the simulated phone that the preview runs on. */
export class Phone {
  constructor(readonly page: Page) {}

  /** Opens the app. Stored data is kept, so a fresh install needs a new test. */
  async launchApp({ now = DEFAULT_NOW, ...deviceState }: LaunchOptions = {}): Promise<void> {
    await this.storeInitialValue(DEVICE_STATE_KEY, {
      clockOffsetMs: getClockOffset(now),
      ...deviceState,
    });
    await this.page.goto('/app.html');
  }

  /** Opens the app past onboarding, with a new anonymous account on the real server. */
  async launchSignedIn(options: LaunchOptions & AccountSeed = {}): Promise<void> {
    const { place, movement, language, appearance, ...launchOptions } = options;
    await this.storeInitialValue(ACCOUNT_SEED_KEY, { place, movement, language, appearance });
    await this.launchApp(launchOptions);
    await this.page.getByRole('heading').first().waitFor();
  }

  async restartApp(): Promise<void> {
    await this.page.reload();
  }

  /** Changes a device setting, then returns the app to the foreground. */
  async updateDevice(update: Partial<DeviceState>): Promise<void> {
    await this.page.evaluate(values => window.preview.updateDeviceState(values), update);
  }

  async setClock(isoInstant: string): Promise<void> {
    await this.updateDevice({ clockOffsetMs: getClockOffset(isoInstant) });
  }

  /** Screens lower in a stack stay in the document, so hidden matches are excluded. */
  findText(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true }).first();
  }

  findButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name }).first();
  }

  async pressButton(name: string | RegExp): Promise<void> {
    await this.findButton(name).click();
  }

  async openTab(name: string): Promise<void> {
    await this.page.getByRole('tab', { name }).click();
  }

  /** Writes to `localStorage` before the page loads, unless `key` already has a value. */
  private async storeInitialValue(key: string, value: object): Promise<void> {
    await this.page.addInitScript(
      entry => localStorage.getItem(entry.key) ?? localStorage.setItem(entry.key, entry.json),
      { key, json: JSON.stringify(value) },
    );
  }
}
