import { Platform } from 'react-native';
import {
  check,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestNotifications,
  type Permission,
  type PermissionStatus as LibraryStatus,
} from 'react-native-permissions';

import type { PermissionKind, Permissions, PermissionStatus } from '../services/permissions';

// Coarse location is sufficient: 3 km moves sunset by about 10 seconds.
const IDENTIFIERS = {
  camera: { ios: PERMISSIONS.IOS.CAMERA, android: PERMISSIONS.ANDROID.CAMERA },
  microphone: { ios: PERMISSIONS.IOS.MICROPHONE, android: PERMISSIONS.ANDROID.RECORD_AUDIO },
  location: {
    ios: PERMISSIONS.IOS.LOCATION_WHEN_IN_USE,
    android: PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
  },
};

// The library's `denied` means that the permission can still be requested.
const STATUSES: Record<LibraryStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'undetermined',
  blocked: 'denied',
  unavailable: 'unavailable',
};

function getIdentifier(kind: Exclude<PermissionKind, 'notifications'>): Permission {
  return IDENTIFIERS[kind][Platform.OS === 'ios' ? 'ios' : 'android'];
}

export function createNativePermissions(): Permissions {
  // On Android only a request reports a refusal; a later check reports it as requestable again.
  const refusedKinds = new Set<PermissionKind>();

  function convertStatus(kind: PermissionKind, libraryStatus: LibraryStatus): PermissionStatus {
    const status = STATUSES[libraryStatus];
    return status === 'undetermined' && refusedKinds.has(kind) ? 'denied' : status;
  }

  return {
    async checkStatus(kind) {
      const status =
        kind === 'notifications'
          ? (await checkNotifications()).status
          : await check(getIdentifier(kind));
      return convertStatus(kind, status);
    },
    async requestAccess(kind) {
      const status =
        kind === 'notifications'
          ? (await requestNotifications(['alert', 'sound'])).status
          : await request(getIdentifier(kind));
      if (STATUSES[status] !== 'granted') {
        refusedKinds.add(kind);
      }
      return convertStatus(kind, status);
    },
    openSettings: () => openSettings('application'),
  };
}
