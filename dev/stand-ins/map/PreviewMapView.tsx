import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { RADII, SIZES, SPACING } from '@/constants/layout';
import { MAP_COLORS } from '@/constants/map-colors';
import { ATTRIBUTION_HEIGHT, type MapViewProps, type Size } from '@/platform/map-view';
import type { BaseMap } from './base-map';
import { drawTownLabels } from './draw-labels';
import { drawOverlays, drawTerrain } from './draw-layers';
import { type Rectangle, ScreenProjection } from './screen-projection';
import { usePreviewCamera } from './usePreviewCamera';

/** Above the app's own row of buttons, where a fitted camera shows no route. */
const ZOOM_BUTTONS_OFFSET = ATTRIBUTION_HEIGHT + SIZES.touchTarget + SPACING.sm;

/** Stands in for Google's map in a browser, with a canvas under the app's own markers. */
export function PreviewMapView(props: MapViewProps): ReactNode {
  const { padding, markers, isInteractive, onLoad, onFailure } = props;
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const [size, setSize] = useState({ width: 0, height: 0 });
  const { camera, changeZoom, canvasHandlers } = usePreviewCamera(props);
  const projection = new ScreenProjection(camera, size, padding);
  const {
    data: baseMap,
    isLoading,
    isError,
  } = useQuery({
    queryKey: ['previewBaseMap'],
    queryFn: loadBaseMap,
    staleTime: 'static',
    meta: { isPersisted: false },
  });

  useEffect(() => {
    if (baseMap) {
      onLoad();
    } else if (isError) {
      onFailure();
    }
  }, [baseMap, isError, onFailure, onLoad]);

  useLayoutEffect(() => {
    if (canvasRef.current && baseMap) {
      drawMap(canvasRef.current, projection, baseMap, props);
    }
  });

  return (
    <View
      aria-busy={isLoading}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      style={styles.map}
    >
      <canvas
        ref={canvasRef}
        {...(isInteractive && canvasHandlers)}
        style={{ width: size.width, height: size.height, ...(isInteractive && DRAGGABLE_STYLE) }}
      />
      {markers.map((marker) => {
        const { id, action, content, zIndex } = marker;
        const rectangle = projection.getMarkerRectangle(marker);
        const style = [styles.marker, rectangle, { zIndex }];
        if (!projection.isVisible(rectangle)) {
          return null;
        }
        return action ? (
          <Pressable
            key={id}
            role="button"
            aria-label={action.label}
            onPress={action.onPress}
            style={style}
          >
            {content}
          </Pressable>
        ) : (
          <View key={id} style={[style, styles.inert]}>
            {content}
          </View>
        );
      })}
      {isInteractive && (
        <>
          <Card style={[styles.zoomButtons, { bottom: padding.bottom + ZOOM_BUTTONS_OFFSET }]}>
            <IconButton icon="plus" label="Zoom in" onPress={() => changeZoom(1)} />
            <IconButton icon="minus" label="Zoom out" onPress={() => changeZoom(-1)} />
          </Card>
          <AppText
            variant="caption"
            color="muted"
            style={[styles.attribution, styles.inert, { bottom: padding.bottom + SPACING.sm }]}
          >
            Natural Earth · GeoNames
          </AppText>
        </>
      )}
    </View>
  );
}

/** Imports on demand, so that 4 MB of shapes do not delay the app's start. */
async function loadBaseMap(): Promise<BaseMap> {
  return (await import('./base-map')).createBaseMap();
}

function drawMap(
  canvas: HTMLCanvasElement,
  projection: ScreenProjection,
  baseMap: BaseMap,
  props: MapViewProps,
): void {
  const { width, height } = projection.size;
  // Setting the size also clears the canvas and resets its transform.
  canvas.width = width * devicePixelRatio;
  canvas.height = height * devicePixelRatio;
  const context = canvas.getContext('2d');
  if (!context) {
    return;
  }
  context.scale(devicePixelRatio, devicePixelRatio);
  const drawing = { context, projection, colors: MAP_COLORS[props.colorScheme] };
  drawTerrain(drawing, baseMap);
  drawOverlays(drawing, props);
  drawTownLabels(drawing, baseMap.towns, props.routeLine ?? props.parcelLine ?? [], [
    ...(props.isInteractive ? listControlRectangles(projection.size, props) : []),
    ...props.markers.map((marker) => projection.getMarkerRectangle(marker)),
  ]);
}

/** The search and the rows of buttons, which would each hide part of a label. */
function listControlRectangles({ width, height }: Size, { padding }: MapViewProps): Rectangle[] {
  return [
    { left: 0, top: 0, width, height: padding.top },
    {
      left: 0,
      top: height - padding.bottom - ZOOM_BUTTONS_OFFSET - SIZES.touchTarget,
      width,
      height,
    },
  ];
}

const DRAGGABLE_STYLE = { cursor: 'grab', touchAction: 'none' };

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden', userSelect: 'none' },
  marker: { position: 'absolute' },
  inert: { pointerEvents: 'none' },
  zoomButtons: {
    position: 'absolute',
    left: SPACING.lg,
    flexDirection: 'row',
    zIndex: 10,
    gap: 0,
    padding: 0,
    borderRadius: RADII.pill,
  },
  attribution: { position: 'absolute', left: SPACING.lg },
});
