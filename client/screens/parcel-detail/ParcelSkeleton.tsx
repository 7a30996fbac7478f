import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SkeletonPulse } from '@/components/Skeleton';
import { Row } from '@/components/Stack';
import { RADII } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

/** The shapes of Parcel detail's picture, title, badges and route card. */
export function ParcelSkeleton(): ReactNode {
  const fill = { backgroundColor: useTheme().border };
  return (
    <SkeletonPulse>
      <View style={[styles.picture, fill]} />
      <View style={[styles.title, fill]} />
      <Row gap="xs">
        <View style={[styles.badge, fill]} />
        <View style={[styles.badge, fill]} />
      </Row>
      <View style={[styles.routeCard, fill]} />
    </SkeletonPulse>
  );
}

const styles = StyleSheet.create({
  picture: { height: 160, borderRadius: RADII.card },
  title: { width: '65%', height: 28, borderRadius: RADII.pill },
  badge: { width: 88, height: 24, borderRadius: RADII.pill },
  routeCard: { height: 280, borderRadius: RADII.card },
});
