import SystemClipboard from '@react-native-clipboard/clipboard';

import { nativeClipboard } from './nativeClipboard';

jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);

test('copyText sets the system clipboard', () => {
  nativeClipboard.copyText('שלום');

  expect(SystemClipboard.setString).toHaveBeenCalledWith('שלום');
});
