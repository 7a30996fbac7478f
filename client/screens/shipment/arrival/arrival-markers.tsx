import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Coordinates } from '@api/types.gen';
import { Icon } from '@/components/Icon';
import { RADII } from '@/constants/layout';
import { MARKER_SHADOW } from '@/constants/map-colors';
import { useTheme } from '@/hooks/useTheme';
import type { MapMarker } from '@/platform/map-view';

export function createDoorMarker({ latitude, longitude }: Coordinates): MapMarker {
  return {
    id: 'door',
    position: { latitude, longitude },
    size: { width: 44, height: 44 },
    zIndex: 1,
    content: <DoorMarker />,
  };
}

export function createDriverMarker(position: Coordinates, isStale: boolean): MapMarker {
  return {
    id: isStale ? 'driver/stale' : 'driver/live',
    position,
    size: { width: 64, height: 64 },
    zIndex: 2,
    content: <DriverMarker isStale={isStale} />,
  };
}

function DoorMarker(): ReactNode {
  const { card } = useTheme();
  return (
    <View style={[styles.disc, styles.door, { backgroundColor: card }]}>
      <Icon name="home" size={16} color="accent" />
    </View>
  );
}

function DriverMarker({ isStale }: { isStale: boolean }): ReactNode {
  const { accent, card, muted } = useTheme();
  const staleStyle = { backgroundColor: card, borderColor: muted, borderWidth: 2 };
  return (
    <>
      {!isStale && (
        <View style={[StyleSheet.absoluteFill, styles.halo, { backgroundColor: accent.text }]} />
      )}
      <View
        style={[
          styles.disc,
          styles.driver,
          isStale ? staleStyle : { backgroundColor: accent.solid },
        ]}
      >
        <Icon name="truck" color={isStale ? 'muted' : 'onSolid'} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  disc: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
  door: { margin: 5, boxShadow: MARKER_SHADOW },
  driver: { margin: 10 },
  halo: { borderRadius: RADII.pill, opacity: 0.2 },
});
