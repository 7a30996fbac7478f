import Constants from 'expo-constants';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, {
  type Camera,
  type Details,
  Polygon,
  Polyline,
  PROVIDER_GOOGLE,
  type Region,
} from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import type { Coordinates } from '@api/types.gen';
import { MAP_COLORS } from '@/constants/map-colors';
import { measureBounds, unprojectPoint } from '@/lib/mercator';
import {
  LINE_NAMES,
  LINE_WIDTH,
  type MapCamera,
  type MapViewProps,
  MAX_ZOOM,
  MIN_ZOOM,
} from '../map-view';
import { createGoogleMapStyle } from './google-map-style';
import { NativeMapMarker } from './NativeMapMarker';

const CAMERA_ANIMATION = { duration: 350 };

/** Google's SDK terminates the app when it creates a map with no key, so none is created. */
export function NativeMapView(props: MapViewProps): ReactNode {
  const hasKey: boolean = Constants.expoConfig?.extra?.hasMapsKey?.[Platform.OS] ?? false;
  const { onFailure } = props;
  useEffect(() => {
    if (!hasKey) {
      onFailure();
    }
  }, [hasKey, onFailure]);
  return hasKey && <GoogleMap {...props} />;
}

function GoogleMap({
  colorScheme,
  camera,
  padding,
  markers,
  areaOutline,
  isInteractive,
  maxZoom = MAX_ZOOM,
  onUserMove,
  onPress,
  onLoad,
  ...lines
}: MapViewProps): ReactNode {
  const colors = MAP_COLORS[colorScheme];
  const mapRef = useRef<MapView>(null);
  const isMotionReduced = useReducedMotion();
  const [initialCamera] = useState(camera);
  const [isReady, setIsReady] = useState(false);
  const [width, setWidth] = useState(0);
  // Android's lite map is a bitmap, which leaves the gestures to the screen that scrolls it.
  const isLiteMode = Platform.OS === 'android' && !isInteractive;

  useEffect(() => {
    if (!isReady) {
      return;
    }
    // The initial camera is set again, to centre it within the padding that has just been applied.
    if (camera === initialCamera || isMotionReduced) {
      mapRef.current?.setCamera(toNativeCamera(camera, isLiteMode));
    } else {
      mapRef.current?.animateCamera(toNativeCamera(camera, isLiteMode), CAMERA_ANIMATION);
    }
  }, [camera, initialCamera, isLiteMode, isMotionReduced, isReady]);

  function handleRegionChange(region: Region, { isGesture }: Details): void {
    if (isGesture) {
      onUserMove?.(toMapCamera(region, width));
    }
  }

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      customMapStyle={createGoogleMapStyle(colors)}
      initialCamera={toNativeCamera(initialCamera, isLiteMode)}
      // Android dereferences a null map when the padding changes before it is ready.
      mapPadding={isReady ? { ...padding, left: 0, right: 0 } : undefined}
      minZoomLevel={MIN_ZOOM}
      maxZoomLevel={maxZoom}
      liteMode={isLiteMode}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onMapReady={() => setIsReady(true)}
      onMapLoaded={() => onLoad()}
      onRegionChangeComplete={handleRegionChange}
      onPress={() => onPress?.()}
    >
      {areaOutline && (
        <Polygon
          key={getShapeKey(colors.areaFill, areaOutline)}
          coordinates={areaOutline}
          fillColor={colors.areaFill}
          strokeColor={colors.areaStroke}
          strokeWidth={1}
        />
      )}
      {LINE_NAMES.map((name, index) => {
        const coordinates = lines[name] ?? [];
        return (
          coordinates.length > 1 && (
            <Polyline
              key={getShapeKey(colors[name], coordinates)}
              coordinates={coordinates}
              strokeColor={colors[name]}
              strokeWidth={LINE_WIDTH}
              zIndex={index + 1}
            />
          )
        );
      })}
      {markers.map((marker) => (
        <NativeMapMarker key={`${colorScheme}/${marker.id}`} {...marker} />
      ))}
    </MapView>
  );
}

/** A lite map has whole zoom levels only, and rounding up would crop what the camera must show. */
function toNativeCamera({ center, zoom }: MapCamera, isLiteMode: boolean): Camera {
  return { center, zoom: isLiteMode ? Math.floor(zoom) : zoom, heading: 0, pitch: 0 };
}

/** A region's latitude is the mean of its edges, which on a Mercator map is not its centre. */
function toMapCamera(region: Region, mapWidth: number): MapCamera {
  const bounds = measureBounds(
    [-0.5, 0.5].map((fraction) => ({
      latitude: region.latitude + fraction * region.latitudeDelta,
      longitude: region.longitude + fraction * region.longitudeDelta,
    })),
  );
  return { center: unprojectPoint(bounds.center), zoom: Math.log2(mapWidth / bounds.width) };
}

/** When the map re-attaches, Android redraws a shape from its first props, so a change remounts it. */
function getShapeKey(color: string, coordinates: Coordinates[]): string {
  return JSON.stringify([color, coordinates]);
}
