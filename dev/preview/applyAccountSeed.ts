import type { AppServices } from '../../src/services/appServices';
import { seedAccount } from '../../test/seedAccount';
import { ACCOUNT_SEED_KEY } from './deviceState';

/** Applies an end-to-end test's seed once, so that a reload is an ordinary restart. */
export async function applyAccountSeed(services: AppServices): Promise<void> {
  const seed = localStorage.getItem(ACCOUNT_SEED_KEY);
  if (seed) {
    localStorage.setItem(ACCOUNT_SEED_KEY, '');
    await seedAccount(services, JSON.parse(seed));
  }
}
