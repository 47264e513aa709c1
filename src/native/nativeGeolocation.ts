import CommunityGeolocation from '@react-native-community/geolocation';

import type { Geolocation } from '../services/geolocation';

const POSITION_OPTIONS = { enableHighAccuracy: false, timeout: 20_000, maximumAge: 5 * 60_000 };

export const nativeGeolocation: Geolocation = {
  getCoordinates() {
    // By default the library requests permissions itself, and precise location on Android.
    CommunityGeolocation.setRNConfiguration({
      skipPermissionRequests: true,
      enableBackgroundLocationUpdates: false,
      locationProvider: 'android',
    });
    return new Promise((resolve, reject) => {
      CommunityGeolocation.getCurrentPosition(
        ({ coords }) => resolve({ lat: coords.latitude, lon: coords.longitude }),
        ({ code, message }) =>
          reject(new Error(`getCurrentPosition failed with code ${code}: ${message}`)),
        POSITION_OPTIONS,
      );
    });
  },
};
