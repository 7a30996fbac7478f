import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';

import { GRADIENTS } from '@/constants/colors';
import { RADII, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

/** The one prominent card of a screen. Text inside it uses the `onSolid` colour. */
export function GradientCard({
  style,
  children,
}: PropsWithChildren<{ style?: ViewStyle }>): ReactNode {
  return (
    <LinearGradient
      colors={GRADIENTS[useTheme().role]}
      start={[0, 0]}
      end={[1, 1]}
      style={[styles.card, style]}
    >
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card, padding: SPACING.xl, gap: SPACING.md },
});
