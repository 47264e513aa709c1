import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { KosherProduct } from '../src/domain/kosher/product';
import type { ScanRecord } from '../src/domain/kosher/scan';
import { storedScans } from '../src/services/kosher/storedScans';
import type { PermissionStatus } from '../src/services/permissions';
import { createFakeServices, type FakeServices } from './createFakeServices';
import { buildProduct } from './factories/kosher';
import { renderSignedInApp } from './renderApp';
import { enterText, pressButton } from './userActions';

interface ScannerOptions {
  products?: KosherProduct[];
  scans?: ScanRecord[];
  camera?: PermissionStatus;
  arrange?: (services: FakeServices) => unknown;
}

/** Launches the app with `products` published on the server, and opens the Scan tab. */
export async function openScanner({
  products = [buildProduct()],
  scans = [],
  camera = 'granted',
  arrange,
}: ScannerOptions = {}): Promise<FakeServices> {
  const services = createFakeServices();
  services.permissions.statuses.camera = camera;
  services.http.kosher.publish(products);
  await renderSignedInApp({
    services,
    arrange: async ({ store }) => {
      await store.getCollection(storedScans).putMany(scans);
      await arrange?.(services);
    },
  });
  const scanTab = await screen.findByRole('tab', { name: 'Scan' });
  // The screen checks the camera permission asynchronously as it mounts.
  await act(async () => fireEvent.press(scanTab));
  await screen.findByRole('button', { name: 'Scan history' });
  return services;
}

export async function scanBarcode({ barcodeCamera }: FakeServices, code: string): Promise<void> {
  await waitFor(() => expect(barcodeCamera.viewProps?.isActive).toBe(true));
  act(() => barcodeCamera.showBarcode(code));
}

export async function typeBarcode(text: string): Promise<void> {
  await enterText('Barcode', text);
  await pressButton('Check product');
}
