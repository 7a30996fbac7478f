import { isDeepStrictEqual } from 'node:util';

import type { Coordinates } from '../../common/coordinates.js';
import { parseRequestValue } from '../../common/errors/validation-error.js';
import type { ParcelItem } from '../../database/schema/parcel-items.js';
import type { ParcelRow, Stop } from '../../database/schema/parcels.js';
import {
  itemFormSchema,
  type ParcelForm,
  parcelFormSchema,
  type StopForm,
} from './parcel-form.schemas.js';

export const MEASUREMENT_NAMES = ['lengthCm', 'widthCm', 'heightCm', 'weightKg'] as const;
export type MeasurementName = (typeof MEASUREMENT_NAMES)[number];

/** What a sender states about a parcel. Two equal parcels have deeply equal values. */
export type ParcelValues = Omit<ParcelForm, MeasurementName | 'items'> & { items: ParcelItem[] };

/** A form without `items` describes one item, named after its title. */
export function parseParcelValues(form: ParcelForm): ParcelValues {
  const { items, lengthCm, widthCm, heightCm, weightKg, ...values } = form;
  if (items) {
    return { ...values, items };
  }
  const item = { name: form.title, lengthCm, widthCm, heightCm, weightKg };
  return { ...values, items: [parseRequestValue(itemFormSchema, item)] };
}

export function toParcelValues(parcel: ParcelRow): ParcelValues {
  return {
    title: parcel.title,
    description: parcel.description,
    photoIds: parcel.photoIds,
    items: parcel.items,
    fragile: parcel.fragile,
    pickup: toStopForm(parcel.pickup),
    drop: toStopForm(parcel.drop),
    windowStart: parcel.windowStart,
    windowEnd: parcel.windowEnd,
    urgent: parcel.urgent,
    suggestedPriceCents: parcel.suggestedPriceCents,
    coverLevelCents: parcel.coverLevelCents as ParcelValues['coverLevelCents'],
  };
}

/** Stored texts can predate a rule of normalization, which an unchanged form now goes through. */
export function toNormalizedValues(parcel: ParcelRow): ParcelValues {
  const values = toParcelValues(parcel);
  const { data: form } = parcelFormSchema.safeParse(values);
  return form ? parseParcelValues(form) : values;
}

export function toStopForm(stop: Stop): StopForm {
  return {
    placeId: stop.placeId,
    addressLine: stop.addressLine,
    pin: stop.isPinned ? { latitude: stop.latitude, longitude: stop.longitude } : null,
    floor: stop.floor,
    hasLift: stop.hasLift,
    hasCarryingHelp: stop.hasCarryingHelp,
    contactName: stop.contactName,
    contactPhone: stop.contactPhone,
    instructions: stop.instructions,
    hours: stop.hours,
  };
}

/** The position near which the sender can set a pin, or null when the place's own is exact. */
export function getApproximatePosition(stop: Stop, place?: Coordinates): Coordinates | null {
  const { latitude, longitude } = place ?? stop;
  return stop.isApproximate || stop.isPinned ? { latitude, longitude } : null;
}

/** The terms are what a driver's offer is based on: everything but the price and the cover. */
export function hasSameTerms(first: ParcelValues, second: ParcelValues): boolean {
  const { suggestedPriceCents, coverLevelCents } = first;
  return isDeepStrictEqual(first, { ...second, suggestedPriceCents, coverLevelCents });
}
