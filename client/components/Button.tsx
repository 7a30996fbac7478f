import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type ViewStyle } from 'react-native';

import type { Tone } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { RADII, SIZES, SPACING } from '@/constants/layout';
import { type ForegroundColor, useTheme } from '@/hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type ButtonVariant = 'solid' | 'outline' | 'subtle' | 'surface' | 'text';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** Defaults to the current role's colour. */
  tone?: Tone;
  icon?: IconName;
  /** A 44-point pill, for headers and cards. */
  isCompact?: boolean;
  isBusy?: boolean;
  disabled?: boolean;
  /** Ignores presses but keeps its appearance, for a moment too short to show as busy. */
  isInert?: boolean;
  /** In a `Row`, shares the width with its siblings. */
  grow?: boolean;
  accessibilityLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = 'solid',
  tone,
  icon,
  isCompact,
  isBusy,
  disabled,
  isInert,
  grow,
  accessibilityLabel,
}: ButtonProps): ReactNode {
  const theme = useTheme();
  const toneName = tone ?? theme.role;
  const toneColors = theme.tones[toneName];
  const appearances: Record<ButtonVariant, [ForegroundColor, ViewStyle]> = {
    solid: ['onSolid', { backgroundColor: toneColors.solid }],
    outline: [toneName, { borderWidth: 1.5, borderColor: toneColors.text }],
    subtle: [tone ?? 'text', { backgroundColor: theme.tones[tone ?? 'neutral'].tint }],
    surface: [toneName, { backgroundColor: theme.card }],
    text: [toneName, { paddingHorizontal: SPACING.sm }],
  };
  const [color, surfaceStyle] = appearances[variant];

  return (
    <Touchable
      onPress={() => onPress()}
      disabled={disabled || isBusy || isInert}
      aria-busy={isBusy || isInert}
      aria-label={accessibilityLabel ?? label}
      style={[styles.button, isCompact && styles.compact, grow && styles.grow, surfaceStyle]}
    >
      {isBusy ? (
        <ActivityIndicator color={theme.resolveColor(color)} />
      ) : (
        icon && <Icon name={icon} size={18} color={color} />
      )}
      <AppText variant={isCompact ? 'label' : 'subheading'} color={color} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    maxWidth: '100%',
    minHeight: SIZES.button,
    borderRadius: RADII.button,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  compact: { minHeight: SIZES.touchTarget, borderRadius: RADII.pill },
  grow: { flexGrow: 1, flexShrink: 1 },
});
