import { ItemPresetSchema } from '@api/schemas.gen';
import { TRANSLATORS } from '@/i18n/translate';
import { EMPTY_ITEM } from './item-form';
import { createPresetItem } from './presets';
import { suggestTitle } from './suggest-title';

it.each([
  ['en', 'Sofa, table and 4 chairs'],
  ['fr', 'Canapé, table et 4 chaises'],
] as const)('lists the items in %s', (locale, expectedTitle) => {
  const t = TRANSLATORS[locale];
  const chairs = { ...createPresetItem('chair', t), quantity: 4 };
  const items = [createPresetItem('sofa', t), createPresetItem('table', t), chairs];
  expect(suggestTitle(items, t)).toBe(expectedTitle);
});

it('suggests nothing for an item without a name', () => {
  expect(suggestTitle([EMPTY_ITEM], TRANSLATORS.en)).toBe('');
});

it("counts the items when their list exceeds a title's length", () => {
  const items = ItemPresetSchema.enum
    .slice(0, 10)
    .map((preset) => ({ ...createPresetItem(preset, TRANSLATORS.en), quantity: 2 }));
  expect(suggestTitle(items, TRANSLATORS.en)).toBe('20 items');
});
