import type { Coordinates } from '@api/types.gen';
import { projectPosition, type WorldPoint } from '@/lib/mercator';
import type { MapCamera, MapMarker, MapViewProps, Size } from '@/platform/map-view';

export interface Rectangle extends Size {
  left: number;
  top: number;
}

/** Converts map positions to points in a map view of `size`. */
export class ScreenProjection {
  readonly zoom: number;
  readonly scale: number;
  readonly offsetX: number;
  readonly offsetY: number;

  constructor(
    camera: MapCamera,
    readonly size: Size,
    padding: MapViewProps['padding'],
  ) {
    const center = projectPosition(camera.center);
    this.zoom = camera.zoom;
    this.scale = 2 ** camera.zoom;
    this.offsetX = size.width / 2 - center.x * this.scale;
    this.offsetY = (size.height + padding.top - padding.bottom) / 2 - center.y * this.scale;
  }

  convertPoint({ x, y }: WorldPoint): [x: number, y: number] {
    return [x * this.scale + this.offsetX, y * this.scale + this.offsetY];
  }

  convertPosition(position: Coordinates): [x: number, y: number] {
    return this.convertPoint(projectPosition(position));
  }

  getMarkerRectangle({ position, size }: MapMarker): Rectangle {
    const [x, y] = this.convertPosition(position);
    return { ...size, left: Math.round(x - size.width / 2), top: Math.round(y - size.height / 2) };
  }

  isVisible(rectangle: Rectangle): boolean {
    return areOverlapping(rectangle, { ...this.size, left: 0, top: 0 });
  }
}

export function areOverlapping(first: Rectangle, second: Rectangle): boolean {
  return (
    first.left < second.left + second.width &&
    second.left < first.left + first.width &&
    first.top < second.top + second.height &&
    second.top < first.top + first.height
  );
}
