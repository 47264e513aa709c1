import { act, screen } from '@testing-library/react-native';

import { BISCUITS_BARCODE } from '../../../test/factories/kosher';
import { openScanner, scanBarcode, typeBarcode } from '../../../test/scanHelpers';
import { pressAsyncButton, pressButton } from '../../../test/userActions';

const BISCUITS = 'Oat & honey biscuits';

describe('with the camera', () => {
  test('asks for the permission when the user allows the camera', async () => {
    await openScanner({ camera: 'undetermined' });

    await pressAsyncButton('Allow camera');

    expect(await screen.findByText('Point the camera at a barcode')).toBeOnTheScreen();
  });

  test('keeps scanning after a single read', async () => {
    const { barcodeCamera } = await openScanner();

    act(() => barcodeCamera.showBarcode(BISCUITS_BARCODE, 'ean-13', 1));

    expect(barcodeCamera.viewProps?.isActive).toBe(true);
  });

  test('stops the camera while a result is shown', async () => {
    const services = await openScanner();

    await scanBarcode(services, BISCUITS_BARCODE);
    await screen.findByText(BISCUITS);
    expect(services.barcodeCamera.viewProps?.isActive).toBe(false);

    await pressButton('Scan again');
    expect(services.barcodeCamera.viewProps?.isActive).toBe(true);
  });

  test('stops the camera while another screen is open', async () => {
    const { barcodeCamera } = await openScanner();

    await pressButton('Kosher symbols');

    await screen.findByText('A plain K names no authority');
    expect(barcodeCamera.viewProps?.isActive).toBe(false);
  });

  test('turns the torch on', async () => {
    const { barcodeCamera } = await openScanner();

    await pressButton('Turn torch on');

    expect(barcodeCamera.viewProps?.isTorchOn).toBe(true);
  });

  test('restarts the camera after an error', async () => {
    const { barcodeCamera } = await openScanner();
    act(() => barcodeCamera.viewProps?.onError(new Error('The camera is in use.')));
    expect(barcodeCamera.viewProps).toBeNull();

    await pressButton('Retry');

    expect(barcodeCamera.viewProps?.isActive).toBe(true);
  });
});

describe('without the camera', () => {
  test('a denied permission links to Settings', async () => {
    const { permissions } = await openScanner({ camera: 'denied' });

    await pressButton('Open Settings');

    expect(permissions.openSettingsCallCount).toBe(1);
  });

  test('a phone without a camera offers manual entry', async () => {
    await openScanner({ arrange: ({ barcodeCamera }) => (barcodeCamera.device = null) });

    expect(screen.getByText('No camera found')).toBeOnTheScreen();
    expect(screen.getByLabelText('Barcode')).toBeOnTheScreen();
  });

  test('the header opens manual entry', async () => {
    await openScanner({ camera: 'denied' });

    await pressButton('Type a barcode');

    expect(await screen.findByRole('heading', { name: 'Type a barcode' })).toBeOnTheScreen();
  });

  test('looks up a code typed with spaces and hyphens', async () => {
    await openScanner({ camera: 'denied' });

    await typeBarcode('2 000000-000015');

    expect(await screen.findByText(BISCUITS)).toBeOnTheScreen();
  });

  test('a wrong check digit causes no lookup', async () => {
    const services = await openScanner({ camera: 'denied' });
    await screen.findByText('1 product, available offline');
    const readShards = jest.spyOn(services.openStorage('kosher'), 'getMany');

    await typeBarcode('2000000000016');

    expect(await screen.findByText('Invalid barcode')).toBeOnTheScreen();
    expect(readShards).not.toHaveBeenCalled();
  });
});
