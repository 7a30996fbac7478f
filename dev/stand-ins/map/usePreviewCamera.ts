import { type DOMAttributes, useRef, useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';

import { panCamera } from '@/components/map/camera';
import { clampNumber } from '@/lib/clamp-number';
import { type MapCamera, type MapViewProps, MAX_ZOOM, MIN_ZOOM } from '@/platform/map-view';

const IDLE_DELAY_MS = 120;
const MAX_TAP_DISTANCE = 4;

interface PreviewCamera {
  camera: MapCamera;
  changeZoom: (zoomDelta: number) => void;
  canvasHandlers: DOMAttributes<HTMLCanvasElement>;
}

/** Follows the app's camera, and the user's drags, wheel turns and double clicks. */
export function usePreviewCamera({
  camera: requestedCamera,
  padding,
  maxZoom = MAX_ZOOM,
  onUserMove,
  onPress,
}: MapViewProps): PreviewCamera {
  const [userMove, setUserMove] = useState<{ from: MapCamera; to: MapCamera }>();
  const camera = userMove?.from === requestedCamera ? userMove.to : requestedCamera;
  const drag = useRef<{ x: number; y: number; camera: MapCamera; hasMoved: boolean }>(undefined);
  const reportUserMove = useDebouncedCallback(() => onUserMove?.(camera), IDLE_DELAY_MS);

  function moveCamera({ center, zoom }: MapCamera): void {
    // The base map covers only western Europe.
    const latitude = clampNumber(center.latitude, 40, 53);
    const longitude = clampNumber(center.longitude, -7, 11);
    setUserMove({ from: requestedCamera, to: { center: { latitude, longitude }, zoom } });
    reportUserMove();
  }

  /** The point at `offsetX` and `offsetY` from the centre stays where it is. */
  function changeZoom(zoomDelta: number, offsetX = 0, offsetY = 0): void {
    const { center } = panCamera(camera, offsetX, offsetY);
    const zoom = clampNumber(camera.zoom + zoomDelta, MIN_ZOOM, maxZoom);
    moveCamera(panCamera({ center, zoom }, -offsetX, -offsetY));
  }

  function zoomAtPointer(
    zoomDelta: number,
    { offsetX, offsetY }: MouseEvent,
    canvas: HTMLElement,
  ): void {
    const centerY = (canvas.clientHeight + padding.top - padding.bottom) / 2;
    changeZoom(zoomDelta, offsetX - canvas.clientWidth / 2, offsetY - centerY);
  }

  const canvasHandlers: PreviewCamera['canvasHandlers'] = {
    onPointerDown: ({ currentTarget, pointerId, clientX, clientY }) => {
      currentTarget.setPointerCapture(pointerId);
      drag.current = { x: clientX, y: clientY, camera, hasMoved: false };
    },
    onPointerMove: ({ clientX, clientY }) => {
      if (!drag.current) {
        return;
      }
      const offsetX = drag.current.x - clientX;
      const offsetY = drag.current.y - clientY;
      if (drag.current.hasMoved || Math.hypot(offsetX, offsetY) > MAX_TAP_DISTANCE) {
        drag.current.hasMoved = true;
        moveCamera(panCamera(drag.current.camera, offsetX, offsetY));
      }
    },
    onPointerUp: () => drag.current?.hasMoved === false && onPress?.(),
    onLostPointerCapture: () => {
      drag.current = undefined;
    },
    onWheel: (event) => zoomAtPointer(-event.deltaY / 300, event.nativeEvent, event.currentTarget),
    onDoubleClick: (event) => zoomAtPointer(1, event.nativeEvent, event.currentTarget),
  };

  return { camera, changeZoom, canvasHandlers };
}
