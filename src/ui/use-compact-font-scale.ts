import { useWindowDimensions } from 'react-native';

import { COMPACT_FONT_SCALE } from './tokens';

/** Returns the factor by which text that is limited to COMPACT_FONT_SCALE needs more room. */
export function useCompactFontScale(): number {
  return Math.max(1, Math.min(useWindowDimensions().fontScale, COMPACT_FONT_SCALE));
}
