import { type PropsWithChildren, type ReactNode, use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenStripContext } from '@/contexts/screen-strip-context';
import { useTheme } from '@/hooks/useTheme';
import { OfflineStrip } from './OfflineStrip';
import { Column } from './Stack';

interface ScreenProps extends PropsWithChildren {
  /** A `ScreenHeader` or a `TabHeader`. */
  header?: ReactNode;
  /** Forms sit on white in the light theme. */
  isForm?: boolean;
  offlineHint?: string;
}

/** The frame of a screen. Its content is a `ScreenBody` or a `PagedList`. */
export function Screen({ header, isForm, offlineHint, children }: ScreenProps): ReactNode {
  const { page, card, isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const strip = use(ScreenStripContext);
  return (
    <Column
      grow
      style={{ paddingTop: insets.top, backgroundColor: isForm && !isDark ? card : page }}
    >
      {header}
      <OfflineStrip hint={offlineHint} />
      {strip}
      {children}
    </Column>
  );
}
