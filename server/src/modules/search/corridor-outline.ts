import { buffer } from '@turf/buffer';

import type { Coordinates } from '../../common/coordinates.js';

/** The outer ring of the positions within `corridorKm` of `path`, to about 100 m. */
export function createCorridorOutline(path: Coordinates[], corridorKm: number): Coordinates[] {
  const coordinates = path.map(({ latitude, longitude }) => [longitude, latitude]);
  const geometry = buffer({ type: 'LineString', coordinates }, corridorKm)?.geometry;
  const [outerRing = []] = geometry?.type === 'Polygon' ? geometry.coordinates : [];
  return outerRing.map(([longitude = 0, latitude = 0]) => ({
    latitude: Math.round(latitude * 1000) / 1000,
    longitude: Math.round(longitude * 1000) / 1000,
  }));
}
