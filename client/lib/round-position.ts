import type { Coordinates } from '@api/types.gen';

/** Rounds to 0.01°, about 1 km, which does not identify an address. */
export function roundPosition({ latitude, longitude }: Coordinates): Coordinates {
  return { latitude: Number(latitude.toFixed(2)), longitude: Number(longitude.toFixed(2)) };
}
