import { useState } from 'react';

import type { SearchResult } from '@api/types.gen';
import { listAreaPositions } from '@/components/map/area-overlay';
import { fitCamera, revealParcel } from '@/components/map/camera';
import type { SearchArea } from '@/domain/search';
import type { MapCamera, Size } from '@/platform/map-view';

const AREA_MARGIN = 24;
/** Half the width of the widest price marker. */
const MARKER_MARGIN = 44;
/** What the selected parcel's card covers at the bottom of the map. */
const CARD_HEIGHT = 200;
/** The share of the map that a fitted camera keeps clear for the buttons and the card. */
const BOTTOM_INSET_RATIO = 0.25;
/** A larger jump would leave the user with no landmark from the previous view. */
const MAX_ZOOM_STEP = 2.5;

interface CameraState {
  /** The last camera that the app asked for. */
  requestedCamera: MapCamera;
  /** Set once the user has moved the map away from it. */
  userCamera?: MapCamera;
  /** True when the user has moved the map since the search. */
  hasUserMoved: boolean;
  area: SearchArea;
}

interface MapCameraControl extends Pick<CameraState, 'requestedCamera' | 'hasUserMoved'> {
  currentCamera: MapCamera;
  recordUserMove: (camera: MapCamera) => void;
  zoomToParcels: (parcels: SearchResult[]) => void;
  panToParcel: (parcel: SearchResult) => void;
}

/** Fits the camera to each new `area`. `size` is the part of the map that its padding leaves. */
export function useMapCamera(area: SearchArea, size: Size): MapCameraControl {
  const viewport = { ...size, margin: AREA_MARGIN, bottomInset: size.height * BOTTOM_INSET_RATIO };
  const fittedState = {
    area,
    requestedCamera: fitCamera(listAreaPositions(area), viewport),
    hasUserMoved: false,
  };
  const [state, setState] = useState<CameraState>(fittedState);
  const currentCamera = state.userCamera ?? state.requestedCamera;

  if (state.area !== area) {
    // "Search this area" leaves the map where the user put it.
    setState(area.kind === 'viewport' ? { ...state, area, hasUserMoved: false } : fittedState);
  }

  function requestCamera(requestedCamera: MapCamera): void {
    setState({ ...state, requestedCamera, userCamera: undefined });
  }

  return {
    requestedCamera: state.requestedCamera,
    hasUserMoved: state.hasUserMoved,
    currentCamera,
    recordUserMove: (userCamera) => setState({ ...state, userCamera, hasUserMoved: true }),
    zoomToParcels: (parcels) => {
      const positions = parcels.map((parcel) => parcel.pickupPosition);
      const clusterViewport = { ...viewport, margin: 2 * MARKER_MARGIN };
      requestCamera(fitCamera(positions, clusterViewport, currentCamera.zoom + MAX_ZOOM_STEP));
    },
    panToParcel: ({ pickupPosition, dropPosition }) => {
      const cardViewport = { ...size, margin: MARKER_MARGIN, bottomInset: CARD_HEIGHT };
      requestCamera(revealParcel(currentCamera, [pickupPosition, dropPosition], cardViewport));
    },
  };
}
