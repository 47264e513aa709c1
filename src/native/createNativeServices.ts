import type { AppServices } from '../services/appServices';
import { createNativeBarcodeCamera } from './barcodeCamera/nativeBarcodeCamera';
import { getApiBaseUrl } from './getApiBaseUrl';
import { createNativeAudio } from './nativeAudio';
import { nativeClipboard } from './nativeClipboard';
import { nativeDeviceSettings } from './nativeDeviceSettings';
import { nativeFiles } from './nativeFiles';
import { nativeGeolocation } from './nativeGeolocation';
import { createHttpTransport } from './nativeHttpTransport';
import { nativeKeychain } from './nativeKeychain';
import { nativeLifecycle } from './nativeLifecycle';
import { nativeLinks } from './nativeLinks';
import { createNativeNetwork } from './nativeNetwork';
import { createNativeNotifier } from './nativeNotifier';
import { createNativePermissions } from './nativePermissions';
import { nativeSharing } from './nativeSharing';
import { openNativeStorage } from './nativeStorage';

export function createNativeServices(): AppServices {
  return {
    audio: createNativeAudio(),
    barcodeCamera: createNativeBarcodeCamera(),
    clipboard: nativeClipboard,
    clock: { getNow: Date.now },
    deviceSettings: nativeDeviceSettings,
    files: nativeFiles,
    geolocation: nativeGeolocation,
    http: createHttpTransport(getApiBaseUrl()),
    keychain: nativeKeychain,
    lifecycle: nativeLifecycle,
    links: nativeLinks,
    network: createNativeNetwork(),
    notifier: createNativeNotifier(),
    openStorage: openNativeStorage,
    permissions: createNativePermissions(),
    sharing: nativeSharing,
  };
}
