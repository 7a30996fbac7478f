import KDBush from 'kdbush';

import { getItem } from '../../../common/arrays.js';
import type { PlanePoint } from '../../../common/coordinates.js';

export class PointIndex<Point extends PlanePoint> {
  private readonly tree: KDBush;

  constructor(private readonly points: Point[]) {
    this.tree = new KDBush(points.length);
    for (const { xKm, yKm } of points) {
      this.tree.add(xKm, yKm);
    }
    this.tree.finish();
  }

  listWithin({ xKm, yKm }: PlanePoint, radiusKm: number): Point[] {
    return this.tree.within(xKm, yKm, radiusKm).map((index) => getItem(this.points, index));
  }
}
