import type { ReactNode } from 'react';

import { useFormatters } from '@/hooks/useFormatters';
import type { ForegroundColor } from '@/hooks/useTheme';
import { AppText } from './AppText';

/** The main amount of a card or a footer. */
export function Price({ cents, color }: { cents: number; color?: ForegroundColor }): ReactNode {
  const { formatEuros } = useFormatters();
  return (
    <AppText variant="heading" weight="bold" color={color} isTabular>
      {formatEuros(cents)}
    </AppText>
  );
}
