import type { ParcelItem } from '../../database/schema/parcel-items.js';
import { type ParcelRow, parcels, type Stop } from '../../database/schema/parcels.js';

/** The columns that `toParcelSummary` reads, for a list too long to select whole rows. */
export const SUMMARY_COLUMNS = {
  id: parcels.id,
  sequence: parcels.sequence,
  version: parcels.version,
  status: parcels.status,
  title: parcels.title,
  photoIds: parcels.photoIds,
  items: parcels.items,
  sizeClass: parcels.sizeClass,
  weightKg: parcels.weightKg,
  fragile: parcels.fragile,
  urgent: parcels.urgent,
  pickup: parcels.pickup,
  drop: parcels.drop,
  distanceKm: parcels.distanceKm,
  durationMinutes: parcels.durationMinutes,
  windowStart: parcels.windowStart,
  windowEnd: parcels.windowEnd,
  suggestedPriceCents: parcels.suggestedPriceCents,
};

type StopName = 'pickup' | 'drop';
export type SummaryRow = Pick<
  ParcelRow,
  Exclude<keyof typeof SUMMARY_COLUMNS, StopName | 'items'>
> &
  Record<StopName, Pick<Stop, 'townName'>> & { items: Pick<ParcelItem, 'preset' | 'quantity'>[] };
