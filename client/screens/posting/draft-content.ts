import type { DraftContent } from '@api/types.gen';
import { createDefaultWindow } from './date-window';
import { EMPTY_ITEM } from './items/item-form';
import { PARCEL_LIMITS, type TypedValues } from './parcel-form';
import { EMPTY_STOP } from './stops/stop-form';

/** Completes what a draft of release 1.0 lacks: it is one item, with no pin and no hours. */
export function toTypedValues(content: DraftContent): TypedValues {
  const { lengthCm, widthCm, heightCm, weightKg } = content;
  return {
    title: content.title,
    description: content.description,
    items: content.items ?? [{ ...EMPTY_ITEM, lengthCm, widthCm, heightCm, weightKg }],
    fragile: content.fragile,
    pickup: { ...EMPTY_STOP, ...content.pickup },
    drop: { ...EMPTY_STOP, ...content.drop },
    windowStart: content.windowStart,
    windowEnd: content.windowEnd,
    urgent: content.urgent,
    suggestedPrice: content.suggestedPrice,
    isPriceEstimated: content.isPriceEstimated ?? content.suggestedPrice === '',
    coverLevelCents: content.coverLevelCents,
  };
}

/** Repeats the first item's measurements in the fields that release 1.0 reads. */
export function toDraftContent(
  values: TypedValues & Pick<DraftContent, 'step' | 'photoIds'>,
): DraftContent {
  const { lengthCm, widthCm, heightCm, weightKg } = values.items[0] ?? EMPTY_ITEM;
  return { ...values, lengthCm, widthCm, heightCm, weightKg };
}

export function createEmptyContent(): DraftContent {
  return toDraftContent({
    step: 'item',
    title: '',
    description: '',
    photoIds: [],
    items: [EMPTY_ITEM],
    fragile: false,
    pickup: EMPTY_STOP,
    drop: EMPTY_STOP,
    ...createDefaultWindow({ urgent: false }),
    suggestedPrice: '',
    isPriceEstimated: true,
    coverLevelCents: PARCEL_LIMITS.coverLevelCents.enum[0],
  });
}

/** A new parcel with the items, pickup and cover of `template`, for another destination. */
export function createSimilarContent(template: DraftContent): DraftContent {
  return {
    ...template,
    ...createDefaultWindow({ urgent: false }),
    drop: EMPTY_STOP,
    suggestedPrice: '',
  };
}
