import assert from 'node:assert';

interface SeedItem {
  title: string;
  /** A file in `art/`. */
  artName: string;
  /** Recolours the drawing, so that items that share one still differ. */
  hueDegrees: number;
  lengthCm: number;
  widthCm: number;
  heightCm: number;
  weightKg: number;
  fragile: boolean;
  description: string;
}

// prettier-ignore
const ITEM_ROWS = [
  ['Two-seat sofa', 'sofa', 0, 120, 80, 75, 38, 'The legs unscrew. I have blankets to wrap it in.'],
  ['Road bike', 'bike', 0, 170, 45, 100, 9, 'The front wheel comes off in a few seconds.'],
  ['Classical guitar', 'guitar', 0, 100, 40, 15, 4, 'In its hard case. Please put nothing on top.'],
  ['Oak dresser', 'dresser', 0, 110, 50, 90, 42, 'The drawers come out, which makes it much lighter.'],
  ['Three moving boxes', 'boxes', 0, 90, 55, 70, 36, 'Books and kitchenware, all taped shut.'],
  ['Velvet armchair', 'armchair', 0, 105, 75, 80, 18, 'Bought second-hand. The seller is home most evenings.'],
  ['Tripod lamp', 'lamp', 0, 150, 50, 50, 5, 'The shade is packed separately.'],
  ['Washing machine', 'washing-machine', 0, 60, 60, 85, 68, 'Drained, with its transit bolts in. It must stay upright.'],
  ['Dining table', 'table', 0, 160, 90, 20, 30, 'Taken apart: the top and four legs.'],
  ['Potted rubber plant', 'plant', 0, 45, 45, 95, 8, 'It can travel on a seat, with the belt on.'],
  ['Three-seat sofa bed', 'sofa', 70, 210, 95, 85, 70, 'Heavy, but it splits into two parts.'],
  ['Gravel bike', 'bike', 190, 175, 48, 102, 11, 'Pedals off and frame padded.'],
  ['Box of vinyl records', 'boxes', 345, 40, 35, 35, 14, "My father's collection. Keep it out of the sun."],
  ['Reading chair', 'armchair', 310, 90, 70, 78, 15, 'Fits in an estate car with the seats down.'],
  ['Folk guitar', 'guitar', 335, 108, 42, 16, 5, 'In a padded bag.'],
  ['Walnut coffee table', 'table', 345, 95, 55, 42, 12, 'The corners are already protected.'],
  ['Painted chest of drawers', 'dresser', 150, 90, 45, 85, 28, 'Freshly painted, so a blanket would be welcome.'],
  ['Tumble dryer', 'washing-machine', 40, 60, 62, 85, 41, 'In the garage, ready to load.'],
  ['Bedside lamp', 'lamp', 40, 48, 28, 28, 2, 'Boxed with plenty of paper.'],
] as const;

const FRAGILE_ART_NAMES = ['guitar', 'lamp', 'plant'];

export type ItemTitle = (typeof ITEM_ROWS)[number][0];

export const ITEM_TITLES = ITEM_ROWS.map(([title]) => title);

export function getSeedItem(title: string): SeedItem {
  const row = ITEM_ROWS.find(([rowTitle]) => rowTitle === title);
  assert(row, `ITEM_ROWS has no title ${title}.`);
  const [, artName, hueDegrees, lengthCm, widthCm, heightCm, weightKg, description] = row;
  const fragile = FRAGILE_ART_NAMES.includes(artName);
  const size = { lengthCm, widthCm, heightCm, weightKg };
  return { title, artName, hueDegrees, ...size, description, fragile };
}
