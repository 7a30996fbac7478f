import { z } from 'zod';

import { StopFormSchema } from '@api/schemas.gen';
import type { DraftStop, SavedAddress, StopForm, StopName } from '@api/types.gen';
import type { Translate } from '@/i18n/translate';
import type { FieldSchemas } from '@/lib/field-schemas';

export type TypedStop = Required<DraftStop>;

/** The parcel form has a `pickup` and a `drop`, and a saved address's form has one `stop`. */
type StopPath = StopName | 'stop';

/** What the fields of a stop read from their `FormProvider`. */
export type StopValues = Record<StopPath, TypedStop>;

export interface StopProps {
  path: StopPath;
}

const STOP_LIMITS = StopFormSchema.properties;

export const EMPTY_STOP: TypedStop = {
  placeId: '',
  placeLabel: '',
  townName: '',
  addressLine: '',
  approximatePosition: null,
  pin: null,
  floor: '0',
  hasLift: false,
  hasCarryingHelp: false,
  contactName: '',
  contactPhone: '',
  instructions: '',
  hours: [],
  shouldSaveAddress: false,
};

export function createStopSchema(
  { createTextField, createIntegerField }: FieldSchemas,
  t: Translate,
): z.ZodType<StopForm, TypedStop> {
  const createOptionalField = (limits: { maxLength: number }): z.ZodType<string | null, string> =>
    createTextField(limits).transform((text) => text || null);
  const requestSchema = z.object({
    placeId: z.string().min(1, t('fieldErrors.unknown_place')),
    addressLine: createTextField(STOP_LIMITS.addressLine),
    pin: z.custom<TypedStop['pin']>(),
    floor: createIntegerField(STOP_LIMITS.floor),
    hasLift: z.boolean(),
    hasCarryingHelp: z.boolean(),
    contactName: createOptionalField(STOP_LIMITS.contactName),
    contactPhone: createOptionalField(STOP_LIMITS.contactPhone),
    instructions: createOptionalField(STOP_LIMITS.instructions),
    hours: z.custom<TypedStop['hours']>(),
  });
  // Parsing drops the fields of a `TypedStop` that are only for display.
  return z.preprocess((stop: TypedStop) => stop, requestSchema);
}

export function toTypedStop({ stop }: SavedAddress): TypedStop {
  return {
    placeId: stop.placeId,
    placeLabel: stop.townName,
    townName: stop.townName,
    addressLine: stop.addressLine,
    approximatePosition: stop.approximatePosition,
    pin: stop.pin,
    floor: String(stop.floor),
    hasLift: stop.hasLift,
    hasCarryingHelp: stop.hasCarryingHelp,
    contactName: stop.contactName ?? '',
    contactPhone: stop.contactPhone ?? '',
    instructions: stop.instructions ?? '',
    hours: stop.hours,
    shouldSaveAddress: false,
  };
}

export function matchesSavedAddress(stop: TypedStop, address: SavedAddress): boolean {
  return stop.placeId === address.stop.placeId && stop.addressLine === address.stop.addressLine;
}
