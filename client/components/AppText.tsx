import type { ReactNode, Ref } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import {
  FONT_FAMILIES,
  type FontWeight,
  TEXT_VARIANTS,
  type TextVariant,
} from '@/constants/typography';
import { type ForegroundColor, useTheme } from '@/hooks/useTheme';

/** With the system's largest text, titles stop at this size so that a word still fits a line. */
const MAX_SCALED_FONT_SIZE = 44;

interface AppTextProps extends TextProps {
  ref?: Ref<Text>;
  variant?: TextVariant;
  color?: ForegroundColor;
  weight?: FontWeight;
  align?: 'center' | 'right';
  /** Equal-width digits, for amounts and countdowns. */
  isTabular?: boolean;
  isStruck?: boolean;
  /** In a `Row`, takes the remaining width and wraps. */
  grow?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  weight,
  align,
  isTabular,
  isStruck,
  grow,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { resolveColor } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_SCALED_FONT_SIZE / TEXT_VARIANTS[variant].fontSize}
      {...textProps}
      style={[
        TEXT_VARIANTS[variant],
        { color: resolveColor(color), textAlign: align },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        isTabular && styles.tabular,
        isStruck && styles.struck,
        grow ? styles.grow : styles.shrink,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
  struck: { textDecorationLine: 'line-through' },
  grow: { flex: 1 },
  shrink: { flexShrink: 1 },
});
