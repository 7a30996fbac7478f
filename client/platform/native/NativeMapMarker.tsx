import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';
import { Marker } from 'react-native-maps';

import type { MapMarker } from '../map-view';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
/** Android clips the bitmap when tracking stops in the frame of the layout. */
const TRACKING_DURATION_MS = 250;

/** Google's map redraws a marker's bitmap on every frame for as long as it tracks view changes. */
export function NativeMapMarker({ position, size, zIndex, content, action }: MapMarker): ReactNode {
  const [isLaidOut, setIsLaidOut] = useState(false);
  const [isTracking, setIsTracking] = useState(true);

  useEffect(() => {
    if (isLaidOut) {
      const timer = setTimeout(() => setIsTracking(false), TRACKING_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [isLaidOut]);

  return (
    <Marker
      coordinate={position}
      anchor={CENTER_ANCHOR}
      zIndex={zIndex}
      tracksViewChanges={isTracking}
      tappable={action !== undefined}
      accessibilityLabel={action?.label}
      onPress={() => action?.onPress()}
      // Otherwise the press bubbles to the map's own `onPress`.
      stopPropagation
    >
      <View collapsable={false} style={size} onLayout={() => setIsLaidOut(true)}>
        {content}
      </View>
    </Marker>
  );
}
