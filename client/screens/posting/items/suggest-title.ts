import { ParcelFormSchema } from '@api/schemas.gen';
import type { DraftItem } from '@api/types.gen';
import type { Translate } from '@/i18n/translate';

/** "Table and 4 chairs", or the item count when that is too long. Empty when no item has a name. */
export function suggestTitle(items: DraftItem[], t: Translate): string {
  const names = items
    .filter((item) => item.name !== '')
    .map((item, index) => (index === 0 ? formatLine(item, t) : formatLine(item, t).toLowerCase()));
  const lastName = names.pop() ?? '';
  const title =
    names.length > 0 ? t('posting.item.list', { names: names.join(', '), lastName }) : lastName;
  return title.length <= ParcelFormSchema.properties.title.maxLength
    ? title
    : t('posting.item.count', { count: items.reduce((sum, item) => sum + item.quantity, 0) });
}

function formatLine({ name, preset, quantity }: DraftItem, t: Translate): string {
  if (quantity === 1) {
    return name;
  }
  return preset && name === t(`posting.presets.${preset}`)
    ? `${quantity} ${t(`posting.presetPlurals.${preset}`)}`
    : `${quantity} × ${name}`;
}
