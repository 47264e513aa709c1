import { NativeModules } from 'react-native';

import { getApiBaseUrl } from './getApiBaseUrl';

test.each([
  ['iOS simulator', 'localhost'],
  ['Android emulator', '10.0.2.2'],
  ['phone on Wi-Fi', '192.168.1.20'],
])("uses Metro's host and port 8000 on the %s", (_device, host) => {
  jest
    .spyOn(NativeModules.SourceCode, 'getConstants')
    .mockReturnValue({ scriptURL: `http://${host}:8081/index.bundle?platform=ios` });

  expect(getApiBaseUrl()).toBe(`http://${host}:8000`);
});
