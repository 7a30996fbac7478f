import { z } from 'zod';

import { ItemFormSchema } from '@api/schemas.gen';
import type { DraftItem, EstimateSizeData, ParcelItem } from '@api/types.gen';
import type { FieldSchemas } from '@/lib/field-schemas';

export const ITEM_LIMITS = ItemFormSchema.properties;
/** The limit of one item also applies to a whole parcel. */
export const MAX_TOTAL_WEIGHT_KG = ITEM_LIMITS.weightKg.maximum;

export const MEASUREMENT_FIELDS = ['lengthCm', 'widthCm', 'heightCm', 'weightKg'] as const;

export const EMPTY_ITEM: DraftItem = {
  name: '',
  preset: null,
  lengthCm: '',
  widthCm: '',
  heightCm: '',
  weightKg: '',
  quantity: 1,
};

/** The dimensions of the longest item, with the total weight and volume. */
export type Load = Required<EstimateSizeData['query']>;

export function createItemSchema({
  createTextField,
  createIntegerField,
  createDecimalField,
}: FieldSchemas): z.ZodType<ParcelItem, DraftItem> {
  return z.object({
    name: createTextField({ maxLength: ITEM_LIMITS.name.maxLength }),
    preset: z.custom<DraftItem['preset']>(),
    lengthCm: createIntegerField(ITEM_LIMITS.lengthCm),
    widthCm: createIntegerField(ITEM_LIMITS.widthCm),
    heightCm: createIntegerField(ITEM_LIMITS.heightCm),
    weightKg: createDecimalField(ITEM_LIMITS.weightKg),
    quantity: z.number(),
  });
}

export function measureLoad(items: ParcelItem[]): Load {
  const { lengthCm, widthCm, heightCm } = items.reduce((longestItem, item) =>
    getLongestSideCm(item) > getLongestSideCm(longestItem) ? item : longestItem,
  );
  const weightGrams = sumUnits(items, (item) => Math.round(item.weightKg * 1000));
  const volumeCm3 = sumUnits(items, (item) => item.lengthCm * item.widthCm * item.heightCm);
  return { lengthCm, widthCm, heightCm, weightKg: weightGrams / 1000, volumeM3: volumeCm3 / 1e6 };
}

function getLongestSideCm({ lengthCm, widthCm, heightCm }: ParcelItem): number {
  return Math.max(lengthCm, widthCm, heightCm);
}

function sumUnits(items: ParcelItem[], getUnitValue: (item: ParcelItem) => number): number {
  return items.reduce((sum, item) => sum + item.quantity * getUnitValue(item), 0);
}
