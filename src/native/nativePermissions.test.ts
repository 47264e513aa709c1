import { check, request, requestNotifications } from 'react-native-permissions';

import { createNativePermissions } from './nativePermissions';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

test.each([
  ['granted', 'granted'],
  ['denied', 'undetermined'],
  ['blocked', 'denied'],
  ['unavailable', 'unavailable'],
] as const)('checkStatus converts %s to %s', async (libraryStatus, expected) => {
  jest.mocked(check).mockResolvedValue(libraryStatus);

  expect(await createNativePermissions().checkStatus('camera')).toBe(expected);
});

test('checkStatus reports a refused request although the library reports it as requestable', async () => {
  jest.mocked(request).mockResolvedValue('blocked');
  jest.mocked(check).mockResolvedValue('denied');
  const permissions = createNativePermissions();

  await permissions.requestAccess('microphone');

  expect(await permissions.checkStatus('microphone')).toBe('denied');
});

test('checkStatus reports access that was granted in Settings after a refusal', async () => {
  jest.mocked(request).mockResolvedValue('denied');
  jest.mocked(check).mockResolvedValue('granted');
  const permissions = createNativePermissions();

  await permissions.requestAccess('camera');

  expect(await permissions.checkStatus('camera')).toBe('granted');
});

test('requestAccess asks for notifications with alert and sound', async () => {
  await createNativePermissions().requestAccess('notifications');

  expect(requestNotifications).toHaveBeenCalledWith(['alert', 'sound']);
});
