import { type PropsWithChildren, type ReactNode, type Ref, useEffect, useRef } from 'react';
import { Keyboard, Pressable, ScrollView, StyleSheet, type Text, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  FadeIn,
  FadeOut,
  SlideInDown,
  SlideOutDown,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FIXED_COLORS } from '@/constants/colors';
import { RADII, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { useDeviceServices } from '@/platform/device-services';
import { AppText } from './AppText';
import { Overlay } from './Overlay';
import { Column } from './Stack';

const DISMISS_DRAG_DISTANCE = 80;
/** Outlasts the slide, since a screen reader skips a view that is off the screen. */
const FOCUS_DELAY_MS = 400;

interface SheetProps extends PropsWithChildren {
  title?: string;
  subtitle?: string;
  /** Buttons that stay visible while the content scrolls. */
  footer?: ReactNode;
  scrollViewRef?: Ref<ScrollView>;
  onClose: () => void;
}

/** A bottom sheet, open for as long as it is mounted. */
export function Sheet(props: SheetProps): ReactNode {
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Overlay onClose={props.onClose}>
      <SheetPanel {...props} />
    </Overlay>
  );
}

function SheetPanel({
  title,
  subtitle,
  footer,
  scrollViewRef,
  onClose,
  children,
}: SheetProps): ReactNode {
  const t = useTranslation();
  const { card, inputBorder } = useTheme();
  const insets = useSafeAreaInsets();
  const { moveScreenReaderFocus } = useDeviceServices();
  const titleRef = useRef<Text>(null);
  const closeAreaRef = useRef<View>(null);
  const dragDistance = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragDistance.get() }] }));
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ translationY }) => dragDistance.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      dragDistance.set(withSpring(0));
      if (translationY > DISMISS_DRAG_DISTANCE) {
        onClose();
      }
    });

  useEffect(() => {
    const timer = setTimeout(() => {
      const view = title ? titleRef.current : closeAreaRef.current;
      if (view) {
        moveScreenReaderFocus(view);
      }
    }, FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [moveScreenReaderFocus, title]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.container}
    >
      <Animated.View
        entering={FadeIn}
        exiting={FadeOut}
        style={[StyleSheet.absoluteFill, styles.scrim]}
      />
      <Animated.View
        entering={SlideInDown}
        exiting={SlideOutDown}
        style={[styles.slidingFrame, { paddingTop: insets.top + SPACING.xxl }]}
      >
        <Pressable
          ref={closeAreaRef}
          role="button"
          aria-label={t('common.close')}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View
          role="dialog"
          aria-label={title}
          style={[
            styles.panel,
            { backgroundColor: card, paddingBottom: insets.bottom + SPACING.md },
            dragStyle,
          ]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} style={styles.header}>
              <View style={[styles.handle, { backgroundColor: inputBorder }]} />
              {title ? (
                <AppText ref={titleRef} role="heading" variant="heading">
                  {title}
                </AppText>
              ) : null}
              {subtitle ? (
                <AppText variant="small" color="muted">
                  {subtitle}
                </AppText>
              ) : null}
            </View>
          </GestureDetector>
          <ScrollView
            ref={scrollViewRef}
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer ? (
            <Column gap="sm" style={styles.footer}>
              {footer}
            </Column>
          ) : null}
        </Animated.View>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  scrim: { backgroundColor: FIXED_COLORS.scrim },
  // A slide ends at the position measured when it began, so this must not resize with the content.
  slidingFrame: { flex: 1, justifyContent: 'flex-end' },
  panel: { flexShrink: 1, borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet },
  header: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  handle: {
    width: 40,
    height: 4,
    borderRadius: RADII.pill,
    alignSelf: 'center',
    marginBottom: SPACING.md,
  },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  footer: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg },
});
