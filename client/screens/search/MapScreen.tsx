import { type ReactNode, use, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { SearchResult } from '@api/types.gen';
import { MapCanvas } from '@/components/map/MapCanvas';
import { OfflineStrip } from '@/components/OfflineStrip';
import { Column, Row } from '@/components/Stack';
import { FLOATING_SHADOW } from '@/constants/colors';
import { RADII, SIZES, SPACING } from '@/constants/layout';
import { ScreenStripContext } from '@/contexts/screen-strip-context';
import { useSearch } from '@/contexts/SearchContext';
import type { SearchArea } from '@/domain/search';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useCorridorOutline } from '@/hooks/useCorridorOutline';
import { useParcelRoute } from '@/hooks/useParcelRoute';
import { ATTRIBUTION_HEIGHT } from '@/platform/map-view';
import { SearchControls } from './controls/SearchControls';
import { createAreaOverlay } from './map/area-overlay';
import { FloatingSurface } from './map/FloatingSurface';
import { MapFailure } from './map/MapFailure';
import { ResultsPanel } from './map/ResultsPanel';
import { SearchAreaButton } from './map/SearchAreaButton';
import { SelectionPanel } from './map/SelectionPanel';
import { SendParcelButton } from './map/SendParcelButton';
import { useMapCamera } from './map/useMapCamera';
import { useParcelMarkers } from './map/useParcelMarkers';
import { useResultNotices } from './useResultNotices';
import { useSearchResults } from './useSearchResults';

/** The search bar and the row of chips, with the spaces above each, at the default text size. */
const CONTROLS_HEIGHT = SPACING.sm + SIZES.header + SPACING.xs + SIZES.touchTarget;
/** A notice of two lines, with the space above it. */
const NOTICE_HEIGHT = 68;

export function MapScreen(): ReactNode {
  const { area } = useSearch().search;
  const query = useSearchResults();
  const parcels = query.data?.items ?? [];
  const notices = useResultNotices(query);

  const insets = useSafeAreaInsets();
  const { width, height, fontScale } = useWindowDimensions();
  const strip = use(ScreenStripContext);
  const stripsHeight = (strip ? SIZES.touchTarget : 0) + notices.length * NOTICE_HEIGHT;
  const controlsHeight = (CONTROLS_HEIGHT + stripsHeight) * Math.max(1, fontScale);
  const padding = { top: insets.top + controlsHeight, bottom: useBottomInset() };
  const visibleSize = { width, height: height - padding.top - padding.bottom };

  const corridorOutline = useCorridorOutline(area);
  const camera = useMapCamera(area, corridorOutline, visibleSize);
  // A selection ends with the area that it was made in.
  const [selection, setSelection] = useState<{ area: SearchArea; parcelId: string }>();
  const selectedParcel = parcels.find(
    ({ id }) => selection?.area === area && id === selection.parcelId,
  );
  const parcelRoute = useParcelRoute(selectedParcel);
  // Above the card of an empty result, the send button would cover the end of the road.
  const isEmptyRoute = area.kind === 'route' && !query.isLoading && parcels.length === 0;

  function selectParcel(parcel: SearchResult): void {
    setSelection({ area, parcelId: parcel.id });
    camera.panToParcel(parcel);
  }

  const areaOverlay = createAreaOverlay(area, corridorOutline);
  const parcelMarkers = useParcelMarkers({
    parcels,
    selectedParcel,
    zoom: camera.currentCamera.zoom,
    onSelect: selectParcel,
    onExpand: camera.zoomToParcels,
  });

  return (
    <Column grow>
      <Column gap="xs" style={[styles.panel, styles.topPanel, { top: insets.top + SPACING.sm }]}>
        <SearchControls isOverMap results={query.data} />
        <View style={[styles.strips, strip !== null && { boxShadow: FLOATING_SHADOW }]}>
          <OfflineStrip />
          {strip}
        </View>
        {notices.map((notice) => (
          <FloatingSurface key={notice.key} shape="card">
            {notice}
          </FloatingSurface>
        ))}
        {camera.hasUserMoved && !selectedParcel && (
          <SearchAreaButton camera={camera.currentCamera} size={visibleSize} />
        )}
      </Column>
      <MapCanvas
        {...areaOverlay}
        isInteractive
        camera={camera.requestedCamera}
        padding={padding}
        markers={[...areaOverlay.markers, ...parcelMarkers]}
        routeLine={query.data?.route?.path}
        parcelLine={parcelRoute?.path}
        onUserMove={camera.recordUserMove}
        onPress={() => setSelection(undefined)}
        renderFallback={(reloadMap) => <MapFailure topInset={padding.top} onRetry={reloadMap} />}
      >
        <Row
          gap="sm"
          style={[
            styles.panel,
            styles.bottomPanel,
            { bottom: padding.bottom + ATTRIBUTION_HEIGHT },
          ]}
        >
          {selectedParcel ? (
            <SelectionPanel
              parcels={parcels}
              selectedParcel={selectedParcel}
              onSelect={selectParcel}
            />
          ) : (
            <ResultsPanel query={query} />
          )}
          {!isEmptyRoute && (
            <View style={styles.sendButton}>
              <SendParcelButton />
            </View>
          )}
        </Row>
      </MapCanvas>
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: { position: 'absolute', left: SPACING.lg, right: SPACING.lg, pointerEvents: 'box-none' },
  // It precedes the map, so that screen readers reach the search first.
  topPanel: { zIndex: 1 },
  // The send button shares the last row when it fits, and otherwise floats above it.
  bottomPanel: { flexWrap: 'wrap-reverse' },
  sendButton: { marginLeft: 'auto' },
  strips: { borderRadius: RADII.button, overflow: 'hidden' },
});
