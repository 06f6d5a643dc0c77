import { useWindowDimensions } from 'react-native';

import { COMPACT_FONT_SCALE } from '../constants/typography';

/** True when the system font scale requires stacking the parts of a row and omitting its decoration. */
export function useHasLargeText(): boolean {
    return useWindowDimensions().fontScale > COMPACT_FONT_SCALE;
}
