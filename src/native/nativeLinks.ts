import { Linking } from 'react-native';

import type { Links } from '../services/links';

export const nativeLinks: Links = {
  openUrl: url => Linking.openURL(url),
};
