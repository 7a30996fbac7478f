import type { ParcelItem } from '../../database/schema/parcel-items.js';
import type { Stop } from '../../database/schema/parcels.js';
import { getApproximatePosition, toStopForm } from '../parcels/parcel-form.js';
import type { Place } from '../places/places.schemas.js';
import type { DraftStop } from './drafts.schemas.js';

type MeasurementName = 'lengthCm' | 'widthCm' | 'heightCm' | 'weightKg';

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
