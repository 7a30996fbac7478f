import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { RADII, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { Card } from './Card';
import { Column, Row } from './Stack';

const CARD_COUNT = 4;
const LINE_WIDTHS = ['70%', '55%', '45%', '35%'] as const;

/** Pulsing cards that stand in for content while it loads. */
export function Skeleton(): ReactNode {
  const fill = { backgroundColor: useTheme().subtle };
  return (
    <SkeletonPulse>
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index} padding="md">
          <Row gap="md">
            <View style={[styles.thumbnail, fill]} />
            <Column grow gap="md">
              {LINE_WIDTHS.map((width) => (
                <View key={width} style={[styles.line, fill, { width }]} />
              ))}
            </Column>
          </Row>
        </Card>
      ))}
    </SkeletonPulse>
  );
}

/** Animates the opacity of a skeleton's shapes, which screen readers read as one progress bar. */
export function SkeletonPulse({ children }: PropsWithChildren): ReactNode {
  const t = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true)),
    [opacity],
  );

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.list, { opacity }]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
  thumbnail: { width: 96, height: 96, borderRadius: RADII.button },
  line: { height: 14, borderRadius: RADII.pill },
});
