import { render, waitFor } from '@testing-library/react-native';

import { App } from '../src/App';
import type { RecordStore } from '../src/services/storage/recordStore';
import { createFakeServices, type FakeServices } from './createFakeServices';
import { seedAccount, type AccountSeed } from './seedAccount';

interface SignedInAppOptions extends AccountSeed {
  services?: FakeServices;
  /** Runs after sign-in and before the first render. */
  arrange?: (context: { services: FakeServices; store: RecordStore }) => unknown;
}

/** Launches the whole app on fake services. A copy of them gives each launch its own memory. */
export function renderApp(services: FakeServices = createFakeServices()): FakeServices {
  render(<App services={{ ...services }} />);
  return services;
}

/** Launches the app past onboarding, and resolves when its first screen is visible. */
export async function renderSignedInApp({
  services = createFakeServices(),
  arrange,
  ...seed
}: SignedInAppOptions = {}): Promise<FakeServices> {
  const { store } = await seedAccount(services, seed);
  await arrange?.({ services, store });
  render(<App services={services} />);
  await waitFor(() => expect(services.lifecycle.isSplashScreenVisible).toBe(false));
  return services;
}
