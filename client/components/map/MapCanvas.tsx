import { useIsFocused } from '@react-navigation/native';
import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';

import { MAP_COLORS } from '@/constants/map-colors';
import { usePreferences } from '@/contexts/PreferencesContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useTheme } from '@/hooks/useTheme';
import { useDeviceServices } from '@/platform/device-services';
import type { MapViewProps } from '@/platform/map-view';
import { Column } from '../Stack';

/** Google's map reports no error for a rejected key or missing Play services: it never loads. */
const LOAD_TIMEOUT_MS = 20_000;

interface MapCanvasProps
  extends PropsWithChildren, Omit<MapViewProps, 'colorScheme' | 'onLoad' | 'onFailure'> {
  /** Covers the map and replaces `children` when the map has failed. */
  renderFallback: (reloadMap: () => void) => ReactNode;
}

/** The device's map view, with its failures contained. `children` are drawn over it. */
export function MapCanvas({ renderFallback, children, ...mapProps }: MapCanvasProps): ReactNode {
  const { MapView } = useDeviceServices();
  const { colorScheme } = usePreferences();
  const { page } = useTheme();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const [reloadCount, setReloadCount] = useState(0);
  const hasFailed = status === 'failed';

  useEffect(() => {
    // Offline, the markers are still worth showing on a map with no tiles.
    if (status === 'loading' && isOnline && isFocused) {
      const timer = setTimeout(() => setStatus('failed'), LOAD_TIMEOUT_MS);
      return () => clearTimeout(timer);
    }
  }, [status, isOnline, isFocused]);

  function reloadMap(): void {
    setStatus('loading');
    setReloadCount(reloadCount + 1);
  }

  return (
    <Column grow style={{ backgroundColor: MAP_COLORS[colorScheme].land }}>
      <View aria-hidden={hasFailed} style={StyleSheet.absoluteFill}>
        <ErrorBoundary key={reloadCount} fallback={null} onError={() => setStatus('failed')}>
          <MapView
            {...mapProps}
            colorScheme={colorScheme}
            onLoad={() => setStatus('loaded')}
            onFailure={() => setStatus('failed')}
          />
        </ErrorBoundary>
      </View>
      {hasFailed ? (
        <Column grow style={{ backgroundColor: page }}>
          {renderFallback(reloadMap)}
        </Column>
      ) : (
        children
      )}
    </Column>
  );
}
