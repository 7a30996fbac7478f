/** The entries of the app's picture catalogue. */
export const ITEM_PRESETS = [
  'sofa',
  'armchair',
  'chair',
  'table',
  'desk',
  'dresser',
  'wardrobe',
  'bookcase',
  'bed',
  'mattress',
  'washing_machine',
  'fridge',
  'cooker',
  'television',
  'lamp',
  'mirror',
  'rug',
  'plant',
  'box',
  'suitcase',
  'bike',
  'pushchair',
  'guitar',
  'tyre',
] as const;
export type ItemPreset = (typeof ITEM_PRESETS)[number];

/** One line of a parcel. The dimensions and the weight are those of one unit. */
export interface ParcelItem {
  name: string;
  preset: ItemPreset | null;
  lengthCm: number;
  widthCm: number;
  heightCm: number;
  weightKg: number;
  quantity: number;
}
