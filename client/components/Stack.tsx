import type { ReactNode } from 'react';
import { type FlexStyle, View, type ViewProps } from 'react-native';

import { SPACING, type Spacing } from '@/constants/layout';

interface StackProps extends ViewProps {
  gap?: Spacing;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the remaining space in its parent. */
  grow?: boolean;
  wrap?: boolean;
}

export function Column({
  gap,
  align,
  justify,
  grow,
  wrap,
  style,
  ...viewProps
}: StackProps): ReactNode {
  const layout: FlexStyle = {
    gap: gap && SPACING[gap],
    alignItems: align,
    justifyContent: justify,
    flexWrap: wrap ? 'wrap' : 'nowrap',
  };
  return <View {...viewProps} style={[layout, grow && { flex: 1 }, style]} />;
}

export function Row({ style, ...stackProps }: StackProps): ReactNode {
  return <Column align="center" {...stackProps} style={[{ flexDirection: 'row' }, style]} />;
}
