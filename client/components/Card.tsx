import type { PropsWithChildren, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { RADII, SPACING, type Spacing } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { Touchable } from './Touchable';

interface CardProps extends PropsWithChildren {
  gap?: Spacing;
  padding?: Spacing;
  /** Outlines the card in the role's colour. */
  isHighlighted?: boolean;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  gap = 'md',
  padding = 'lg',
  isHighlighted,
  onPress,
  style,
  children,
}: CardProps): ReactNode {
  const { card, border, accent } = useTheme();
  const cardStyle: ViewStyle = {
    gap: SPACING[gap],
    padding: SPACING[padding],
    borderRadius: RADII.card,
    borderWidth: isHighlighted ? 2 : 1,
    borderColor: isHighlighted ? accent.text : border,
    backgroundColor: card,
  };
  return onPress ? (
    <Touchable onPress={onPress} style={[cardStyle, style]}>
      {children}
    </Touchable>
  ) : (
    <View style={[cardStyle, style]}>{children}</View>
  );
}
