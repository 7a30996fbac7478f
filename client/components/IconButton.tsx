import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { FLOATING_SHADOW } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { RADII, SIZES } from '@/constants/layout';
import { type ForegroundColor, useTheme } from '@/hooks/useTheme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type IconButtonVariant = 'plain' | 'surface' | 'subtle' | 'tinted' | 'solid';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: IconButtonVariant;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  disabled,
}: IconButtonProps): ReactNode {
  const { accent, card, subtle } = useTheme();
  const appearances: Record<IconButtonVariant, [ForegroundColor, string?]> = {
    plain: ['text'],
    surface: ['text', card],
    subtle: ['text', subtle],
    tinted: ['accent', accent.tint],
    solid: ['onSolid', accent.solid],
  };
  const [color, backgroundColor] = appearances[variant];
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles.button, variant === 'surface' && styles.floating, { backgroundColor }]}
    >
      <Icon name={icon} size={variant === 'plain' ? 24 : 20} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  floating: { boxShadow: FLOATING_SHADOW },
});
