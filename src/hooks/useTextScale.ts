import { useWindowDimensions } from 'react-native';

import { TEXT_VARIANTS } from '../theme/typography';

/** The factor by which the system's text size enlarges body text, for sizes that must follow it. */
export function useTextScale(): number {
  return Math.min(useWindowDimensions().fontScale, TEXT_VARIANTS.body.maxScale);
}
