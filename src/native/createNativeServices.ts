import type { AppServices } from '../services/appServices';
import { nativeClipboard } from './nativeClipboard';
import { nativeDeviceSettings } from './nativeDeviceSettings';
import { nativeFiles } from './nativeFiles';
import { nativeLifecycle } from './nativeLifecycle';
import { createNativeNetwork } from './nativeNetwork';
import { createNativeNotifier } from './nativeNotifier';
import { createNativePermissions } from './nativePermissions';
import { nativeSharing } from './nativeSharing';

export function createNativeServices(): AppServices {
  return {
    apiBaseUrl: 'http://localhost:8000',
    clipboard: nativeClipboard,
    clock: { getNow: Date.now },
    deviceSettings: nativeDeviceSettings,
    files: nativeFiles,
    lifecycle: nativeLifecycle,
    network: createNativeNetwork(),
    notifier: createNativeNotifier(),
    permissions: createNativePermissions(),
    sharing: nativeSharing,
  };
}
