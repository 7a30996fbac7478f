import { sumBy } from '../../../common/arrays.js';
import type { FieldError } from '../../../common/errors/api-error.js';
import type { ParcelItem } from '../../../database/schema/parcel-items.js';
import type { ParcelRow, SizeClass } from '../../../database/schema/parcels.js';
import type { Vehicle } from '../../../database/schema/users.js';

/** For one item, and for a whole parcel. */
export const MAX_WEIGHT_KG = 500;

type Dimensions = Pick<ParcelRow, 'lengthCm' | 'widthCm' | 'heightCm'>;

/** The dimensions of a parcel's longest item, with its total weight and volume. */
export type ParcelSize = Dimensions & Pick<ParcelRow, 'weightKg' | 'volumeM3'>;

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

export function measureItems(items: ParcelItem[]): ParcelSize {
  const { lengthCm, widthCm, heightCm } = items.reduce((longestItem, item) =>
    getLongestSideCm(item) > getLongestSideCm(longestItem) ? item : longestItem,
  );
  return {
    lengthCm,
    widthCm,
    heightCm,
    weightKg: sumUnits(items, (item) => item.weightKg),
    volumeM3: sumUnits(items, computeVolumeM3),
  };
}

export function findWeightError({ weightKg }: ParcelSize): FieldError | undefined {
  return weightKg > MAX_WEIGHT_KG
    ? { field: 'items', code: 'load_too_heavy', limit: MAX_WEIGHT_KG }
    : undefined;
}

export function countItems(items: Pick<ParcelItem, 'quantity'>[]): number {
  return sumBy(items, (item) => item.quantity);
}

export function canCarryItem(vehicle: Vehicle, size: ParcelSize): boolean {
  return (
    getLongestSideCm(size) <= vehicle.maxLengthCm &&
    size.volumeM3 <= vehicle.maxVolumeM3 &&
    size.weightKg <= vehicle.maxLoadKg
  );
}

/** Rounds to six decimals, so that 3 × 0.1 is 0.3. */
function sumUnits(items: ParcelItem[], getUnitValue: (item: ParcelItem) => number): number {
  const total = sumBy(items, (item) => item.quantity * getUnitValue(item));
  return Math.round(total * 1e6) / 1e6;
}
