import type { Coordinates } from '@api/types.gen';
import { offsetPosition } from '@/lib/great-circle';

const ARC_STEP_DEGREES = 5;

export function createCircleOutline(center: Coordinates, radiusKm: number): Coordinates[] {
  return Array.from({ length: 360 / ARC_STEP_DEGREES }, (_, index) =>
    offsetPosition(center, index * ARC_STEP_DEGREES, radiusKm),
  );
}
