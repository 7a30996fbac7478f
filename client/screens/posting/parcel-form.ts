import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { ParcelFormSchema, StopFormSchema } from '@api/schemas.gen';
import type { DraftContent, DraftStop, ParcelForm, StopName } from '@api/types.gen';
import type { Translate } from '@/i18n/translate';
import type { FieldSchemas } from '@/lib/field-schemas';
import { createDefaultWindow } from './date-window';

/** What the user types. The step and the photos are state of their own. */
export type TypedValues = Omit<DraftContent, 'step' | 'photoIds'>;
export type ParsedValues = Omit<ParcelForm, 'photoIds'>;
export type WizardForm = UseFormReturn<TypedValues, unknown, ParsedValues>;

export interface StopProps {
  form: WizardForm;
  stopName: StopName;
}

export const MEASUREMENT_FIELDS = ['lengthCm', 'widthCm', 'heightCm', 'weightKg'] as const;

export const PARCEL_LIMITS = ParcelFormSchema.properties;
const STOP_LIMITS = StopFormSchema.properties;

const EMPTY_STOP: DraftStop = {
  placeId: '',
  placeLabel: '',
  townName: '',
  addressLine: '',
  floor: '0',
  hasLift: false,
  hasCarryingHelp: false,
  contactName: '',
  contactPhone: '',
  instructions: '',
};

export function createEmptyContent(): DraftContent {
  return {
    step: 'item',
    title: '',
    description: '',
    photoIds: [],
    lengthCm: '',
    widthCm: '',
    heightCm: '',
    weightKg: '',
    fragile: false,
    pickup: EMPTY_STOP,
    drop: EMPTY_STOP,
    ...createDefaultWindow({ urgent: false }),
    suggestedPrice: '',
    coverLevelCents: PARCEL_LIMITS.coverLevelCents.enum[0],
  };
}

export function createParcelSchema(
  { createTextField, createIntegerField, createDecimalField, createCentsField }: FieldSchemas,
  t: Translate,
): z.ZodType<ParsedValues, TypedValues> {
  const createOptionalField = (limits: { maxLength: number }): z.ZodType<string | null, string> =>
    createTextField(limits).transform((text) => text || null);
  const dateSchema = z
    .string()
    .nullable()
    .pipe(z.string(t('fieldErrors.required')));
  const stopSchema = z
    .object({
      placeId: z.string().min(1, t('fieldErrors.unknown_place')),
      placeLabel: z.string(),
      townName: z.string(),
      addressLine: createTextField(STOP_LIMITS.addressLine),
      floor: createIntegerField(STOP_LIMITS.floor),
      hasLift: z.boolean(),
      hasCarryingHelp: z.boolean(),
      contactName: createOptionalField(STOP_LIMITS.contactName),
      contactPhone: createOptionalField(STOP_LIMITS.contactPhone),
      instructions: createOptionalField(STOP_LIMITS.instructions),
    })
    .transform(({ placeLabel: _placeLabel, townName: _townName, ...stop }) => stop);

  return z
    .object({
      title: createTextField(PARCEL_LIMITS.title),
      description: createOptionalField(PARCEL_LIMITS.description),
      lengthCm: createIntegerField(PARCEL_LIMITS.lengthCm),
      widthCm: createIntegerField(PARCEL_LIMITS.widthCm),
      heightCm: createIntegerField(PARCEL_LIMITS.heightCm),
      weightKg: createDecimalField(PARCEL_LIMITS.weightKg),
      fragile: z.boolean(),
      pickup: stopSchema,
      drop: stopSchema,
      windowStart: dateSchema,
      windowEnd: dateSchema,
      urgent: z.boolean(),
      suggestedPrice: createCentsField(PARCEL_LIMITS.suggestedPriceCents),
      coverLevelCents: z.literal(PARCEL_LIMITS.coverLevelCents.enum),
    })
    .transform(({ suggestedPrice, ...values }) => ({
      ...values,
      suggestedPriceCents: suggestedPrice,
    }));
}
