import Constants from 'expo-constants';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { PixelRatio, Platform, StyleSheet } from 'react-native';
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
import { measureDistanceKm } from '@/lib/great-circle';
import { measureBounds, unprojectPoint } from '@/lib/mercator';
import { LINE_WIDTH, type MapCamera, type MapViewProps, MAX_ZOOM, MIN_ZOOM } from '../map-view';
import { createGoogleMapStyle } from './google-map-style';
import { NativeMapMarker } from './NativeMapMarker';

const CAMERA_ANIMATION = { duration: 350 };
const IOS_DASH_COUNT = 40;
const ANDROID_DASH_LENGTH = 6;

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
  routeLine,
  parcelLine,
  isInteractive,
  onUserMove,
  onPress,
  onLoad,
}: MapViewProps): ReactNode {
  const colors = MAP_COLORS[colorScheme];
  const mapRef = useRef<MapView>(null);
  const isMotionReduced = useReducedMotion();
  const [initialCamera] = useState(camera);
  const [isReady, setIsReady] = useState(false);
  const [width, setWidth] = useState(0);

  useEffect(() => {
    if (!isReady) {
      return;
    }
    // The initial camera is set again, to centre it within the padding that has just been applied.
    if (camera === initialCamera || isMotionReduced) {
      mapRef.current?.setCamera(toNativeCamera(camera));
    } else {
      mapRef.current?.animateCamera(toNativeCamera(camera), CAMERA_ANIMATION);
    }
  }, [camera, initialCamera, isMotionReduced, isReady]);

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
      initialCamera={toNativeCamera(initialCamera)}
      // Android dereferences a null map when the padding changes before it is ready.
      mapPadding={isReady ? { ...padding, left: 0, right: 0 } : undefined}
      minZoomLevel={MIN_ZOOM}
      maxZoomLevel={MAX_ZOOM}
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
          coordinates={areaOutline}
          fillColor={colors.areaFill}
          strokeColor={colors.areaStroke}
          strokeWidth={1}
        />
      )}
      {routeLine && (
        <Polyline coordinates={routeLine} strokeColor={colors.routeLine} strokeWidth={LINE_WIDTH} />
      )}
      {parcelLine && (
        <Polyline
          coordinates={parcelLine}
          strokeColor={colors.parcelLine}
          strokeWidth={LINE_WIDTH}
          lineDashPattern={createDashPattern(...parcelLine)}
        />
      )}
      {markers.map((marker) => (
        <NativeMapMarker key={`${colorScheme}/${marker.id}`} {...marker} />
      ))}
    </MapView>
  );
}

function toNativeCamera(camera: MapCamera): Camera {
  return { ...camera, heading: 0, pitch: 0 };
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

/** Google's map measures dashes in metres on iOS and in physical pixels on Android. */
function createDashPattern(start: Coordinates, end: Coordinates): number[] {
  const dashLength =
    Platform.OS === 'ios'
      ? Math.max(1, (measureDistanceKm(start, end) * 1000) / (2 * IOS_DASH_COUNT))
      : PixelRatio.getPixelSizeForLayoutSize(ANDROID_DASH_LENGTH);
  return [dashLength, dashLength];
}
