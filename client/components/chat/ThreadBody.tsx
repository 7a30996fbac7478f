import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { SPACING } from '@/constants/layout';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useTheme } from '@/hooks/useTheme';

interface ThreadBodyProps extends PropsWithChildren {
  /** A `MessageComposer`, or why there is none. It stays above the keyboard. */
  footer: ReactNode;
}

/** The content of a `Screen` that shows a `MessageList`. */
export function ThreadBody({ footer, children }: ThreadBodyProps): ReactNode {
  const { page, card, border } = useTheme();
  const bottomInset = useBottomInset();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The open keyboard covers the home indicator, and so the footer's room for it.
      keyboardVerticalOffset={-bottomInset}
      style={[styles.body, { backgroundColor: page }]}
    >
      {children}
      <View
        style={[
          styles.footer,
          { backgroundColor: card, borderColor: border, paddingBottom: bottomInset + SPACING.sm },
        ]}
      >
        {footer}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  footer: { borderTopWidth: 1, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
