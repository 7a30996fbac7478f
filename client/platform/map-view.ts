import type { ReactNode } from 'react';

import type { Coordinates } from '@api/types.gen';

export const MIN_ZOOM = 4;
/** Pickup positions are rounded to 0.01°; at this zoom, any two that differ have their own marker. */
export const MAX_ZOOM = 13;
export const LINE_WIDTH = 4;
/** From the bottom layer to the top one. */
export const LINE_NAMES = ['contextLine', 'routeLine', 'parcelLine'] as const;
/** The strip above the bottom padding where the provider's logo must stay visible. */
export const ATTRIBUTION_HEIGHT = 32;

export interface Size {
  width: number;
  height: number;
}

export interface MapCamera {
  /** Shown at the centre of the area that `padding` leaves. */
  center: Coordinates;
  /** At zoom `z`, the world is 256 × 2^z points wide. */
  zoom: number;
}

export interface MapMarker {
  /** Must change whenever `content` does: a native marker is drawn once, into a bitmap. */
  id: string;
  /** Where the centre of `content` goes. */
  position: Coordinates;
  size: Size;
  zIndex: number;
  content: ReactNode;
  action?: { label: string; onPress: () => void };
}

export interface MapViewProps {
  colorScheme: 'light' | 'dark';
  /** The map moves to it each time that it is a different object. */
  camera: MapCamera;
  /** The edges that other views cover. */
  padding: { top: number; bottom: number };
  markers: MapMarker[];
  areaOutline?: Coordinates[];
  /** Drawn faintly. */
  contextLine?: Coordinates[];
  /** Drawn in the driver's colour. */
  routeLine?: Coordinates[];
  /** Drawn in the sender's colour. */
  parcelLine?: Coordinates[];
  isInteractive: boolean;
  /** Defaults to `MAX_ZOOM`. */
  maxZoom?: number;
  /** Called once the map has come to rest after the user panned or zoomed. */
  onUserMove?: (camera: MapCamera) => void;
  /** Called for a tap outside every marker. */
  onPress?: () => void;
  onLoad: () => void;
  onFailure: () => void;
}
