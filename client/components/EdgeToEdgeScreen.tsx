import { LinearGradient } from 'expo-linear-gradient';
import { type PropsWithChildren, type ReactNode, use } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/layout';
import { ScreenStripContext } from '@/contexts/screen-strip-context';
import { Column } from './Stack';

/** The frame of a screen whose photo or map extends under the status bar, which it keeps readable. */
export function EdgeToEdgeScreen({
  backgroundColor,
  children,
}: PropsWithChildren<{ backgroundColor: string }>): ReactNode {
  const insets = useSafeAreaInsets();
  const strip = use(ScreenStripContext);
  // With a strip, the content starts below it and so needs no top inset.
  const paddingTop = strip ? insets.top : 0;
  return (
    <Column grow style={{ backgroundColor, paddingTop }}>
      {strip}
      <SafeAreaInsetsContext value={{ ...insets, top: insets.top - paddingTop }}>
        {children}
      </SafeAreaInsetsContext>
      {!strip && (
        <LinearGradient
          colors={[backgroundColor, `${backgroundColor}00`]}
          style={[styles.statusBarBackdrop, { height: insets.top + SPACING.xxxl }]}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  statusBarBackdrop: {
    position: 'absolute',
    left: 0,
    right: 0,
    opacity: 0.85,
    pointerEvents: 'none',
  },
});
