import { type PropsWithChildren, type ReactNode, type Ref, useState } from 'react';
import { type ScrollViewProps, StyleSheet } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';

import { SPACING, type Spacing } from '@/constants/layout';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { useTheme } from '@/hooks/useTheme';
import { Column } from './Stack';

/** Room under the focused field for its error. */
const FIELD_CLEARANCE = 48;

interface ScreenBodyProps extends PropsWithChildren {
  /** The main action. It stays above the keyboard and the home indicator. */
  footer?: ReactNode;
  gap?: Spacing;
  onRefresh?: () => Promise<unknown>;
  onScroll?: ScrollViewProps['onScroll'];
  scrollViewRef?: Ref<KeyboardAwareScrollViewRef>;
}

/** Scrolling content with the screen margin. */
export function ScreenBody({
  footer,
  gap = 'md',
  onRefresh,
  onScroll,
  scrollViewRef,
  children,
}: ScreenBodyProps): ReactNode {
  const { card, border } = useTheme();
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={footerHeight + FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        onScroll={onScroll}
        style={styles.scrollView}
        contentContainerStyle={[
          styles.content,
          { gap: SPACING[gap], paddingBottom: SPACING.xxl + (footer ? 0 : bottomInset) },
        ]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <Column
            gap="sm"
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height - bottomInset)}
            style={[
              styles.footer,
              {
                backgroundColor: card,
                borderColor: border,
                paddingBottom: bottomInset + SPACING.md,
              },
            ]}
          >
            {footer}
          </Column>
        </KeyboardStickyView>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  footer: { borderTopWidth: 1, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
