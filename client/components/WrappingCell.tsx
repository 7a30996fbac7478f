import type { PropsWithChildren, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

interface WrappingCellProps extends PropsWithChildren {
  /** At the default text size. */
  minWidth: number;
}

/** In a `<Row wrap>`, shares the line in proportion to `minWidth`, or wraps when text is large. */
export function WrappingCell({ minWidth, children }: WrappingCellProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={{ flexBasis: minWidth * fontScale, flexGrow: minWidth, flexShrink: 1 }}>
      {children}
    </View>
  );
}
