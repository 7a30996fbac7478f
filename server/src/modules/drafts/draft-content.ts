import type { ParcelItem } from '../../database/schema/parcel-items.js';
import type { Stop } from '../../database/schema/parcels.js';
import {
  getApproximatePosition,
  MEASUREMENT_NAMES,
  type MeasurementName,
  toStopForm,
} from '../parcels/parcel-form.js';
import type { Place } from '../places/places.schemas.js';
import type { DraftContent, DraftStop } from './drafts.schemas.js';

export function toTypedMeasurements(
  measurements: Pick<ParcelItem, MeasurementName>,
): Record<MeasurementName, string> {
  return {
    lengthCm: String(measurements.lengthCm),
    widthCm: String(measurements.widthCm),
    heightCm: String(measurements.heightCm),
    weightKg: String(measurements.weightKg),
  };
}

/** `place` is undefined when the gazetteer no longer has `stop.placeId`. */
export function toDraftStop(stop: Stop, place: Place | undefined): DraftStop {
  return {
    ...toStopForm(stop),
    placeLabel: place?.label ?? stop.townName,
    townName: stop.townName,
    approximatePosition: getApproximatePosition(stop, place),
    floor: String(stop.floor),
    contactName: stop.contactName ?? '',
    contactPhone: stop.contactPhone ?? '',
    instructions: stop.instructions ?? '',
  };
}

/** A client of release 1.0 sends no items, hours or pins, so `saved` keeps those that still apply. */
export function mergeContent(saved: DraftContent, current: DraftContent): DraftContent {
  const { items } = current;
  const hasSameMeasurements = MEASUREMENT_NAMES.every((name) => saved[name] === current[name]);
  return {
    ...(items && hasSameMeasurements && { items }),
    ...saved,
    pickup: mergeStop(saved.pickup, current.pickup),
    drop: mergeStop(saved.drop, current.drop),
  };
}

function mergeStop(saved: DraftStop, current: DraftStop): DraftStop {
  return saved.placeId === current.placeId ? { ...current, ...saved } : saved;
}
