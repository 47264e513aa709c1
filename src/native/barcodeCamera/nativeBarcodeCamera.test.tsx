import { act, render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import * as visionCamera from 'react-native-vision-camera';

import { createNativeBarcodeCamera } from './nativeBarcodeCamera';

const mockUseBarcodeScannerOutput = jest.fn();
const mockSetTorchMode = jest.fn();

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(({ ref }) => {
    ref.current = { controller: { setTorchMode: mockSetTorchMode } };
    return null;
  }),
  getDefaultCameraDevice: jest.fn(),
  isScannedCode: (object: object) => 'value' in object,
  useCameraDevice: () => ({ hasTorch: true }),
  useObjectOutput: jest.fn(),
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => {
  if (require('react-native').Platform.OS === 'ios') {
    throw new Error('BarcodeScannerFactory is not linked.');
  }
  return { useBarcodeScannerOutput: mockUseBarcodeScannerOutput };
});

const getLastArgument = (mock: unknown) => (mock as jest.Mock).mock.lastCall[0];

beforeEach(() => {
  mockSetTorchMode.mockReset().mockResolvedValue(undefined);
});

function renderView(platform: 'ios' | 'android', onError = jest.fn()) {
  jest.replaceProperty(Platform, 'OS', platform);
  const { View } = createNativeBarcodeCamera();
  const onRead = jest.fn();
  render(<View isActive isTorchOn onRead={onRead} onError={onError} />);
  return onRead;
}

test('iOS reports the value and symbology of each scanned code', () => {
  const onRead = renderView('ios');

  getLastArgument(visionCamera.useObjectOutput).onObjectsScanned([
    { type: 'upc-e', value: '00985234' },
    { type: 'ean-13', value: undefined },
  ]);

  expect(onRead).toHaveBeenCalledWith([{ value: '00985234', symbology: 'upc-e' }]);
});

test('Android reports the value and symbology of each barcode', () => {
  const onRead = renderView('android');

  getLastArgument(mockUseBarcodeScannerOutput).onBarcodeScanned([
    { format: 'upc-a', rawValue: '050000463916' },
    { format: 'unknown', rawValue: '12345' },
  ]);

  expect(onRead).toHaveBeenCalledWith([{ value: '050000463916', symbology: 'upc-a' }]);
});

test('sets the torch only after the camera has started', () => {
  renderView('ios');
  expect(mockSetTorchMode).not.toHaveBeenCalled();

  act(() => getLastArgument(visionCamera.Camera).onStarted());

  expect(mockSetTorchMode).toHaveBeenCalledWith('on');
});

test('a torch failure is not reported as a camera failure', async () => {
  mockSetTorchMode.mockRejectedValue(new Error('There is a new enableTorch being set'));
  const onError = jest.fn();
  renderView('android', onError);

  await act(async () => getLastArgument(visionCamera.Camera).onStarted());

  expect(mockSetTorchMode).toHaveBeenCalled();
  expect(onError).not.toHaveBeenCalled();
});

test('finds no device on a phone without a back camera', async () => {
  jest.mocked(visionCamera.getDefaultCameraDevice).mockResolvedValue(undefined);

  expect(await createNativeBarcodeCamera().findDevice()).toBeNull();
});
