import type { DraftContent, DraftItem } from '@api/types.gen';
import type { FieldChange } from '@/components/ConflictNotice';
import { formatDoorHours } from '@/domain/door-hours';
import { describeStopAccess } from '@/domain/stop-access';
import type { Translate } from '@/i18n/translate';
import type { Formatters } from '@/lib/formatters';
import { toTypedValues } from './draft-content';
import type { TypedStop } from './stops/stop-form';

/** Pairs the parts of two versions of a parcel form, for a `ConflictNotice`. */
export function listContentChanges(
  before: DraftContent,
  after: DraftContent,
  t: Translate,
  formatters: Formatters,
): FieldChange[] {
  const afterTexts = describeContent(after, t, formatters);
  return Object.entries(describeContent(before, t, formatters)).map(([label, beforeText]) => ({
    label,
    before: beforeText,
    after: afterTexts[label] ?? '',
  }));
}

export function describeStop(stop: TypedStop, t: Translate): string {
  return joinTexts([
    stop.addressLine,
    stop.townName,
    stop.pin !== null && t('posting.pin.placed'),
    (stop.floor !== '0' || stop.hasCarryingHelp) &&
      describeStopAccess({ ...stop, floor: Number(stop.floor) }, t),
    stop.hours.length > 0 && formatDoorHours(stop.hours, t),
    stop.contactName,
    stop.contactPhone,
    stop.instructions,
  ]);
}

function describeContent(
  content: DraftContent,
  t: Translate,
  { formatDateRange, formatEuros }: Formatters,
): Record<string, string> {
  const { items, pickup, drop, windowStart, windowEnd, suggestedPrice } = toTypedValues(content);
  return {
    [t('posting.item.title')]: content.title,
    [t('posting.steps.item')]: joinTexts([
      ...items.map(describeItem),
      content.fragile && t('common.parcel.fragile'),
    ]),
    [t('posting.item.photos')]: String(content.photoIds.length),
    [t('posting.item.description')]: content.description,
    [t('posting.addresses.pickup')]: describeStop(pickup, t),
    [t('posting.addresses.drop')]: describeStop(drop, t),
    [t('posting.steps.dates')]: joinTexts([
      windowStart && windowEnd && formatDateRange(windowStart, windowEnd),
      content.urgent && t('common.parcel.urgent'),
    ]),
    [t('posting.price.label')]: suggestedPrice && `${suggestedPrice} €`,
    [t('posting.price.cover')]: formatEuros(content.coverLevelCents),
  };
}

function describeItem({ lengthCm, widthCm, heightCm, weightKg, quantity }: DraftItem): string {
  const unit = `${lengthCm} × ${widthCm} × ${heightCm} cm · ${weightKg} kg`;
  return quantity > 1 ? `${unit} (× ${quantity})` : unit;
}

function joinTexts(texts: (string | false | null)[]): string {
  return texts.filter(Boolean).join(', ');
}
