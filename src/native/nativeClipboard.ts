import SystemClipboard from '@react-native-clipboard/clipboard';

import type { Clipboard } from '../services/clipboard';

export const nativeClipboard: Clipboard = {
  copyText: text => SystemClipboard.setString(text),
};
