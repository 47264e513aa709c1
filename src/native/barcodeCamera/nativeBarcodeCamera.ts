import { Platform } from 'react-native';
import { getDefaultCameraDevice } from 'react-native-vision-camera';

import type { BarcodeCamera } from '../../services/barcodeCamera';
import { IosBarcodeView } from './IosBarcodeView';

/** The barcode-scanner package is not linked on iOS, where importing it throws. */
function loadAndroidView(): BarcodeCamera['View'] {
  const module: typeof import('./AndroidBarcodeView') = require('./AndroidBarcodeView');
  return module.AndroidBarcodeView;
}

export function createNativeBarcodeCamera(): BarcodeCamera {
  return {
    async findDevice() {
      const device = await getDefaultCameraDevice('back');
      return device ? { hasTorch: device.hasTorch } : null;
    },
    View: Platform.OS === 'android' ? loadAndroidView() : IosBarcodeView,
  };
}
