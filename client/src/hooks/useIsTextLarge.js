import { useWindowDimensions } from 'react-native';

import { FIXED_CONTROL_MAX_SCALE } from '../theme/typography';

/** Returns true when the system's font scale leaves no room for an icon beside a line of text. */
export function useIsTextLarge() {
  return useWindowDimensions().fontScale > FIXED_CONTROL_MAX_SCALE;
}
