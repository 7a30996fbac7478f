import type { DraftItem, ItemPreset } from '@api/types.gen';
import type { Translate } from '@/i18n/translate';

type TypicalSize = [lengthCm: number, widthCm: number, heightCm: number, weightKg: number];

/** Model-written typical sizes, which the sender then corrects. A bed is taken apart, a rug rolled. */
const TYPICAL_SIZES: Record<ItemPreset, TypicalSize> = {
  sofa: [160, 85, 80, 40],
  armchair: [80, 80, 95, 20],
  chair: [45, 50, 90, 5],
  table: [140, 80, 75, 25],
  desk: [120, 60, 75, 25],
  dresser: [100, 50, 85, 35],
  wardrobe: [100, 58, 195, 65],
  bookcase: [80, 30, 180, 30],
  bed: [200, 70, 30, 40],
  mattress: [190, 140, 22, 28],
  washing_machine: [60, 60, 85, 70],
  fridge: [60, 65, 180, 65],
  cooker: [60, 60, 85, 50],
  television: [125, 15, 78, 15],
  lamp: [45, 45, 150, 5],
  mirror: [60, 8, 160, 12],
  rug: [170, 28, 28, 10],
  plant: [45, 45, 95, 8],
  box: [55, 35, 30, 10],
  suitcase: [70, 45, 30, 20],
  bike: [175, 55, 100, 14],
  pushchair: [85, 55, 40, 11],
  guitar: [105, 40, 15, 5],
  tyre: [63, 63, 21, 9],
};

export function createPresetItem(preset: ItemPreset, t: Translate): DraftItem {
  const [lengthCm, widthCm, heightCm, weightKg] = TYPICAL_SIZES[preset];
  return {
    name: t(`posting.presets.${preset}`),
    preset,
    lengthCm: String(lengthCm),
    widthCm: String(widthCm),
    heightCm: String(heightCm),
    weightKg: String(weightKg),
    quantity: 1,
  };
}
