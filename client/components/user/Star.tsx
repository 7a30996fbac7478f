import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { FIXED_COLORS } from '@/constants/colors';

/** Drawn here because the icon font has no filled star. */
export function Star({
  size = 14,
  isFilled = true,
}: {
  size?: number;
  isFilled?: boolean;
}): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Path
        d="M12 2.5l3 6.1 6.7 1-4.9 4.7 1.2 6.7-6-3.2-6 3.2 1.2-6.7L2.3 9.6l6.7-1z"
        fill={isFilled ? FIXED_COLORS.star : 'none'}
        stroke={FIXED_COLORS.star}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
