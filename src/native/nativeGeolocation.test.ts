import CommunityGeolocation from '@react-native-community/geolocation';

import { nativeGeolocation } from './nativeGeolocation';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(onSuccess =>
    onSuccess({ coords: { latitude: 48.85, longitude: 2.35 } }),
  ),
}));

test('returns the coordinates of the current position', async () => {
  await expect(nativeGeolocation.getCoordinates()).resolves.toEqual({ lat: 48.85, lon: 2.35 });
});

test('stops the library from requesting permissions or background updates', async () => {
  await nativeGeolocation.getCoordinates();

  expect(CommunityGeolocation.setRNConfiguration).toHaveBeenCalledWith(
    expect.objectContaining({
      skipPermissionRequests: true,
      enableBackgroundLocationUpdates: false,
    }),
  );
});

test('rejects when the library reports an error', async () => {
  (CommunityGeolocation.getCurrentPosition as jest.Mock).mockImplementationOnce((_, onError) =>
    onError({ code: 3, message: 'Location request timed out' }),
  );

  await expect(nativeGeolocation.getCoordinates()).rejects.toThrow('code 3');
});
