import { useState } from 'react';

import type { Coordinates, SearchResult } from '@api/types.gen';
import { fitCamera, revealParcel } from '@/components/map/camera';
import type { SearchArea } from '@/domain/search';
import type { MapCamera, Size } from '@/platform/map-view';
import { listAreaPositions } from './area-overlay';

const AREA_MARGIN = 24;
/** Half the width of the widest price marker. */
const MARKER_MARGIN = 44;
/** The height of the selected parcel's card and of the button above it. */
const CARD_HEIGHT = 232;
/** The height of the two rows of buttons at the bottom of the map. */
const BUTTONS_HEIGHT = 128;
/** The most that a tap on a cluster zooms in, so that the previous view stays recognizable. */
const MAX_ZOOM_STEP = 2.5;

interface CameraState {
  /** The last camera that the app asked for. */
  requestedCamera: MapCamera;
  /** Set once the user has moved the map away from it. */
  userCamera?: MapCamera;
  /** True when the user has moved the map since the search. */
  hasUserMoved: boolean;
  area: SearchArea;
  /** True until the corridor has loaded, or a tap has moved the camera. */
  isFitPending: boolean;
}

interface MapCameraControl extends Pick<CameraState, 'requestedCamera' | 'hasUserMoved'> {
  currentCamera: MapCamera;
  recordUserMove: (camera: MapCamera) => void;
  zoomToParcels: (parcels: SearchResult[]) => void;
  panToParcel: (parcel: SearchResult) => void;
}

/**
 * Fits the camera to each new `area`, and again to a route's corridor when it has loaded. `size` is
 * the part of the map that its padding leaves.
 */
export function useMapCamera(
  area: SearchArea,
  corridorOutline: Coordinates[] | undefined,
  size: Size,
): MapCameraControl {
  const viewport = { ...size, margin: AREA_MARGIN, bottomInset: BUTTONS_HEIGHT };
  const fittedState = {
    area,
    requestedCamera: fitCamera(corridorOutline ?? listAreaPositions(area), viewport),
    isFitPending: corridorOutline === undefined,
    hasUserMoved: false,
  };
  const [state, setState] = useState<CameraState>(fittedState);
  const currentCamera = state.userCamera ?? state.requestedCamera;

  if (state.area !== area) {
    // "Search this area" leaves the map where the user put it.
    setState(area.kind === 'viewport' ? { ...state, area, hasUserMoved: false } : fittedState);
  } else if (corridorOutline && state.isFitPending && !state.hasUserMoved) {
    setState(fittedState);
  }

  function requestCamera(requestedCamera: MapCamera): void {
    setState({ ...state, requestedCamera, userCamera: undefined, isFitPending: false });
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
