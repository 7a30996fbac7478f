import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/layout';
import { Column } from './Stack';

/** The frame of a screen whose photo or map extends under the status bar, which it keeps readable. */
export function EdgeToEdgeScreen({
  backgroundColor,
  children,
}: PropsWithChildren<{ backgroundColor: string }>): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Column grow style={{ backgroundColor }}>
      {children}
      <LinearGradient
        colors={[backgroundColor, `${backgroundColor}00`]}
        locations={[0.35, 1]}
        style={[styles.statusBarBackdrop, { height: insets.top + SPACING.sm }]}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  statusBarBackdrop: { position: 'absolute', left: 0, right: 0, opacity: 0.85 },
});
