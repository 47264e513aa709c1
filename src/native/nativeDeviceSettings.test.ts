import { nativeDeviceSettings } from './nativeDeviceSettings';

jest.mock('react-native-localize', () => ({
  getLocales: () => [
    { languageCode: 'he', languageTag: 'he-IL' },
    { languageCode: 'fr', languageTag: 'fr-CA' },
  ],
}));

test('getLanguageCodes omits regions and keeps the order of preference', () => {
  expect(nativeDeviceSettings.getLanguageCodes()).toEqual(['he', 'fr']);
});
