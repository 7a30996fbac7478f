import { StatusBar } from 'expo-status-bar';
import { type ReactNode, use } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/IconButton';
import { Photo } from '@/components/photo/Photo';
import { PhotoPager } from '@/components/photo/PhotoPager';
import { Row } from '@/components/Stack';
import { FIXED_COLORS } from '@/constants/colors';
import { RADII, SPACING } from '@/constants/layout';
import type { ScreenProps } from '@/constants/routes';
import { ScreenStripContext } from '@/contexts/screen-strip-context';
import { useTranslation } from '@/hooks/useTranslation';

export function PhotoViewerScreen({ route, navigation }: ScreenProps<'PhotoViewer'>): ReactNode {
  const t = useTranslation();
  const { photoId, photoIds } = route.params;
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const strip = use(ScreenStripContext);
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <StatusBar style="light" />
      <PhotoPager
        photoIds={photoIds}
        initialIndex={photoIds.indexOf(photoId)}
        height={height - insets.top - insets.bottom}
        renderPhoto={(id) => <ZoomablePhoto photoId={id} />}
      />
      <Row gap="sm" style={[styles.topBar, { top: insets.top + SPACING.sm }]}>
        <IconButton
          icon="x"
          variant="surface"
          label={t('common.close')}
          onPress={navigation.goBack}
        />
        {strip && <View style={styles.strip}>{strip}</View>}
      </Row>
    </View>
  );
}

/** Magnifies around the fingers for as long as the pinch lasts. */
function ZoomablePhoto({ photoId }: { photoId: string }): ReactNode {
  const scale = useSharedValue(1);
  const origin = useSharedValue([0, 0, 0]);
  const zoomStyle = useAnimatedStyle(() => ({
    transformOrigin: origin.get(),
    transform: [{ scale: scale.get() }],
  }));
  const pinchGesture = Gesture.Pinch()
    .onStart(({ focalX, focalY }) => origin.set([focalX, focalY, 0]))
    .onUpdate((event) => scale.set(Math.max(1, event.scale)))
    .onEnd(() => scale.set(withSpring(1)));
  return (
    <GestureDetector gesture={pinchGesture}>
      <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
        <Photo photoId={photoId} size="full" contentFit="contain" style={StyleSheet.absoluteFill} />
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: FIXED_COLORS.photoBackdrop },
  topBar: { position: 'absolute', left: SPACING.lg, right: SPACING.lg, pointerEvents: 'box-none' },
  strip: { flex: 1, borderRadius: RADII.button, overflow: 'hidden' },
});
