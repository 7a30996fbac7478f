import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { ParcelFormSchema } from '@api/schemas.gen';
import type { CalendarDate, DraftContent, ParcelForm, StopName } from '@api/types.gen';
import type { Measurements } from '@/domain/parcel-load';
import type { Translate } from '@/i18n/translate';
import { getToday } from '@/lib/calendar';
import type { FieldSchemas } from '@/lib/field-schemas';
import { createItemSchema, MAX_TOTAL_WEIGHT_KG, measureLoad } from './items/item-form';
import { createStopSchema, type TypedStop } from './stops/stop-form';

/** What the user types. The step and the photos are state of their own. */
export type TypedValues = Omit<
  Required<DraftContent>,
  'step' | 'photoIds' | StopName | keyof Measurements
> &
  Record<StopName, TypedStop>;
export type ParsedValues = Omit<ParcelForm, 'photoIds'>;
export type WizardForm = UseFormReturn<TypedValues, unknown, ParsedValues>;

export const PARCEL_LIMITS = ParcelFormSchema.properties;
export const STOP_NAMES: StopName[] = ['pickup', 'drop'];

/** `publishedStart` is the first day of an edited parcel, which stays valid once it has passed. */
export function createParcelSchema(
  fieldSchemas: FieldSchemas,
  t: Translate,
  publishedStart?: CalendarDate,
): z.ZodType<ParsedValues, TypedValues> {
  const { createTextField, createCentsField } = fieldSchemas;
  const stopSchema = createStopSchema(fieldSchemas, t);
  const createDateField = (validPastDate?: CalendarDate): z.ZodType<string, string | null> =>
    z
      .string()
      .nullable()
      .pipe(z.string(t('fieldErrors.required')))
      .refine(
        (date) => date >= getToday() || date === validPastDate,
        t('fieldErrors.date_in_past'),
      );

  return z
    .object({
      title: createTextField(PARCEL_LIMITS.title),
      description: createTextField(PARCEL_LIMITS.description).transform((text) => text || null),
      items: z
        .array(createItemSchema(fieldSchemas))
        .refine((items) => measureLoad(items).weightKg <= MAX_TOTAL_WEIGHT_KG, {
          when: ({ issues }) => issues.length === 0,
        }),
      fragile: z.boolean(),
      pickup: stopSchema,
      drop: stopSchema,
      windowStart: createDateField(publishedStart),
      windowEnd: createDateField(),
      urgent: z.boolean(),
      suggestedPrice: createCentsField(PARCEL_LIMITS.suggestedPriceCents),
      isPriceEstimated: z.boolean(),
      coverLevelCents: z.literal(PARCEL_LIMITS.coverLevelCents.enum),
    })
    .transform(({ items, suggestedPrice, isPriceEstimated: _isPriceEstimated, ...values }) => {
      const defaultName = items.length === 1 ? values.title : t('posting.item.unnamed');
      return {
        ...values,
        items: items.map((item) => ({ ...item, name: item.name || defaultName })),
        suggestedPriceCents: suggestedPrice,
      };
    });
}
