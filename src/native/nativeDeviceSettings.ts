import { getLocales, getTimeZone, uses24HourClock } from 'react-native-localize';

import type { DeviceSettings } from '../services/deviceSettings';

export const nativeDeviceSettings: DeviceSettings = {
  getLanguageCodes: () => getLocales().map(locale => locale.languageCode),
  getTimezone: getTimeZone,
  uses24HourClock,
};
