import type { ParcelRow, SizeClass } from '../../../database/schema/parcels.js';
import type { Vehicle } from '../../../database/schema/users.js';

type Dimensions = Pick<ParcelRow, 'lengthCm' | 'widthCm' | 'heightCm'>;

function getLongestSideCm({ lengthCm, widthCm, heightCm }: Dimensions): number {
  return Math.max(lengthCm, widthCm, heightCm);
}

export function computeVolumeM3({ lengthCm, widthCm, heightCm }: Dimensions): number {
  return (lengthCm * widthCm * heightCm) / 1_000_000;
}

export function deriveSizeClass(dimensions: Dimensions): SizeClass {
  const longestSideCm = getLongestSideCm(dimensions);
  if (longestSideCm <= 50) {
    return 'S';
  }
  if (longestSideCm <= 100) {
    return 'M';
  }
  return longestSideCm <= 200 ? 'L' : 'XL';
}

export function canCarryItem(vehicle: Vehicle, item: Dimensions & { weightKg: number }): boolean {
  return (
    getLongestSideCm(item) <= vehicle.maxLengthCm &&
    computeVolumeM3(item) <= vehicle.maxVolumeM3 &&
    item.weightKg <= vehicle.maxLoadKg
  );
}
