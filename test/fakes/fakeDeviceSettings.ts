import type { DeviceSettings } from '../../src/services/deviceSettings';

export interface FakeDeviceSettings extends DeviceSettings {
  languageCodes: string[];
  timezone: string;
  is24HourClock: boolean;
}

export function createFakeDeviceSettings(): FakeDeviceSettings {
  const settings: FakeDeviceSettings = {
    languageCodes: ['en'],
    timezone: 'Europe/Paris',
    is24HourClock: true,
    getLanguageCodes: () => settings.languageCodes,
    getTimezone: () => settings.timezone,
    uses24HourClock: () => settings.is24HourClock,
  };
  return settings;
}
