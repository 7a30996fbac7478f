import { act, screen } from '@testing-library/react-native';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { Pressable, View } from 'react-native';

import type { MapCamera, MapViewProps } from '@/platform/map-view';

/** Renders each marker that can be tapped as a button, wherever the camera is. */
export function TestMapView({ markers, onLoad }: MapViewProps): ReactNode {
  const reportLoad = useEffectEvent(onLoad);
  useEffect(() => reportLoad(), []);
  return (
    <View>
      {markers.map(
        ({ id, action, content }) =>
          action && (
            <Pressable key={id} role="button" aria-label={action.label} onPress={action.onPress}>
              {content}
            </Pressable>
          ),
      )}
    </View>
  );
}

/** What the app has asked the most recently opened map to show. */
export function getMapProps() {
  return screen.UNSAFE_getAllByType(TestMapView).at(-1)!.props as MapViewProps;
}

export function moveMap(camera: MapCamera) {
  act(() => getMapProps().onUserMove?.(camera));
}
