import proj4 from 'proj4';

export interface Coordinates {
  latitude: number;
  longitude: number;
}

/** A position on the Lambert-93 plane, where distances within France are plain Euclidean ones. */
export interface PlanePoint {
  xKm: number;
  yKm: number;
}

const LAMBERT_93 = proj4(
  '+proj=lcc +lat_0=46.5 +lon_0=3 +lat_1=49 +lat_2=44 +x_0=700000 +y_0=6600000 +ellps=GRS80 +units=km',
);

/** Rounds to 0.01°, about 1 km, so that nothing public reveals an address. */
export function roundCoordinates({ latitude, longitude }: Coordinates): Coordinates {
  return {
    latitude: Math.round(latitude * 100) / 100,
    longitude: Math.round(longitude * 100) / 100,
  };
}

export function projectCoordinates({ latitude, longitude }: Coordinates): PlanePoint {
  const { x, y } = LAMBERT_93.forward({ x: longitude, y: latitude });
  return { xKm: x, yKm: y };
}

export function measureDistanceKm(start: PlanePoint, end: PlanePoint): number {
  return Math.sqrt((end.xKm - start.xKm) ** 2 + (end.yKm - start.yKm) ** 2);
}
