import { AppState } from 'react-native';
import Share from 'react-native-share';

import type { Sharing } from '../services/sharing';

function waitForForeground(): Promise<void> {
  return new Promise(resolve => {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        subscription.remove();
        resolve();
      }
    });
  });
}

export const nativeSharing: Sharing = {
  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },
  async shareFile({ uri, mimeType }) {
    await Share.open({ url: uri, type: mimeType, failOnCancel: false });
    // Android resolves as soon as a target app is chosen, before that app has read the file.
    if (AppState.currentState === 'background') {
      await waitForForeground();
    }
  },
};
