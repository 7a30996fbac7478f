import type { Vehicle } from '../../database/schema/users.js';
import { canCarryItem, type ParcelSize } from '../parcels/rules/item-size.js';
import { type Corridor, isAlongCorridor, type ParcelEnds } from '../search/corridor-rule.js';

/** The parcel is along the alert's corridor, and fits `alert.vehicle` unless that is null. */
export function matchesAlert(
  alert: Corridor & { vehicle: Vehicle | null },
  parcel: ParcelEnds & ParcelSize,
): boolean {
  return isAlongCorridor(alert, parcel) && (!alert.vehicle || canCarryItem(alert.vehicle, parcel));
}
