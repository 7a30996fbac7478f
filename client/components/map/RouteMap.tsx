import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Coordinates } from '@api/types.gen';
import { RADII, SPACING } from '@/constants/layout';
import { MARKER_SHADOW } from '@/constants/map-colors';
import { useTheme } from '@/hooks/useTheme';
import type { MapMarker } from '@/platform/map-view';
import { AppText } from '../AppText';
import { COUNTRY_CORNERS, fitCamera } from './camera';
import { MapCanvas } from './MapCanvas';
import { RouteDiagram } from './RouteDiagram';
import { createStopMarkers, listEndStops, type MapStop } from './stop-markers';

const NO_PADDING = { top: 0, bottom: 0 };
/** Closer than this, a position that is rounded to 0.01° would look like an address. */
const MAX_ROUTE_ZOOM = 11;

interface RouteMapProps {
  /** The road, drawn in the colour of the current role. While it is empty, the map shows France. */
  path: Coordinates[];
  /** Defaults to a ring at the start of `path` and a dot at its end. */
  stops?: MapStop[];
  /** Drawn above the stops, and kept in view. */
  markers?: MapMarker[];
  /** A longer road, drawn faintly under `path`. The camera ignores it. */
  contextPath?: Coordinates[];
  corridorOutline?: Coordinates[];
  /** Shown in a pill, such as "198 km · 2 h 05". */
  caption?: string;
  height?: number;
  /** The edges that other views cover. */
  padding?: { top: number; bottom: number };
}

/** A map that takes no gestures, for a screen that scrolls. It fills the width of its parent. */
export function RouteMap({
  path,
  stops = listEndStops(path),
  markers = [],
  contextPath,
  corridorOutline,
  caption,
  height = 168,
  padding = NO_PADDING,
}: RouteMapProps): ReactNode {
  const { role, card } = useTheme();
  const size = {
    width: useWindowDimensions().width - 2 * SPACING.lg,
    height: height - padding.top - padding.bottom,
  };
  const markerPositions = [...stops, ...markers].map(({ position }) => position);
  const positions = [...(corridorOutline ?? path), ...markerPositions];
  const camera = fitCamera(
    positions.length > 0 ? positions : COUNTRY_CORNERS,
    {
      ...size,
      margin: corridorOutline ? SPACING.sm : SPACING.xxl,
      bottomInset: caption ? SPACING.xxl : 0,
    },
    MAX_ROUTE_ZOOM,
  );
  const allMarkers = [...createStopMarkers(stops, camera.zoom), ...markers];

  return (
    <View style={[styles.frame, { height }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <MapCanvas
          isInteractive={false}
          camera={camera}
          padding={padding}
          markers={allMarkers}
          areaOutline={corridorOutline}
          contextLine={contextPath}
          routeLine={role === 'driver' ? path : undefined}
          parcelLine={role === 'sender' ? path : undefined}
          renderFallback={() => (
            <RouteDiagram
              path={path}
              markers={allMarkers}
              camera={camera}
              size={size}
              padding={padding}
            />
          )}
        />
      </View>
      {caption ? (
        <View style={[styles.caption, { backgroundColor: card }]}>
          <AppText variant="label" isTabular>
            {caption}
          </AppText>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', pointerEvents: 'none' },
  caption: {
    position: 'absolute',
    right: SPACING.md,
    bottom: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
    boxShadow: MARKER_SHADOW,
  },
});
