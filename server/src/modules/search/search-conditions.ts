import { and, between, gte, inArray, lte, or, type SQL, sql } from 'drizzle-orm';

import type { CalendarDate } from '../../common/calendar.js';
import type { PlanePoint } from '../../common/coordinates.js';
import { PARCEL_CELL_SIZE_KM } from '../../database/grid.js';
import { isListedParcel, parcels, type SizeClass } from '../../database/schema/parcels.js';
import type { Vehicle } from '../../database/schema/users.js';
import { canInteractWith } from '../users/interaction-conditions.js';
import type { Corridor } from './corridor-rule.js';
import { listCorridorCellIds, listSegmentCellIds } from './grid-cells.js';

export interface ParcelFilters {
  sizeClasses?: SizeClass[];
  date?: CalendarDate | null;
  /** ISO numbers. Empty means every day. */
  weekdays?: number[];
  vehicle?: Vehicle | null;
}

export interface SearchFilters extends ParcelFilters {
  viewerId: string;
  today: CalendarDate;
}

/** A radius with more cells is read from `parcels_price_index`, which costs less than a lookup for each. */
const MAX_CELL_LOOKUP_COUNT = 500;

/** The parcel is open, passes the filters, and has a sender with whom the viewer can interact. */
export function passesFilters({
  viewerId,
  today,
  sizeClasses,
  date,
  weekdays = [],
  vehicle,
}: SearchFilters): SQL | undefined {
  return and(
    isListedParcel(parcels),
    gte(parcels.windowEnd, date && date > today ? date : today),
    date ? lte(parcels.windowStart, date) : undefined,
    sizeClasses?.length ? inArray(parcels.sizeClass, sizeClasses) : undefined,
    or(...weekdays.map((weekday) => isAvailableOnWeekday(weekday, today))),
    vehicle ? fitsVehicle(vehicle) : undefined,
    canInteractWith(viewerId, parcels.senderId, parcels.isSenderSuspended),
  );
}

/** The first `weekday` of what is left of the window comes before the window's end. */
function isAvailableOnWeekday(weekday: number, today: CalendarDate): SQL {
  const firstDay = sql`greatest(${parcels.windowStart}, ${today})`;
  const dayOffset = sql`(${weekday} + 7 - date_part('isodow', ${firstDay})::integer) % 7`;
  return sql`${firstDay} + ${dayOffset} <= ${parcels.windowEnd}`;
}

/** `canCarryItem` in SQL. */
function fitsVehicle({ maxLengthCm, maxVolumeM3, maxLoadKg }: Vehicle): SQL | undefined {
  return and(
    lte(sql`greatest(${parcels.lengthCm}, ${parcels.widthCm}, ${parcels.heightCm})`, maxLengthCm),
    lte(parcels.volumeM3, maxVolumeM3),
    lte(parcels.weightKg, maxLoadKg),
  );
}

export function hasEndsInCorridorCells(corridor: Corridor): SQL | undefined {
  const cellIds = listCorridorCellIds(corridor, PARCEL_CELL_SIZE_KM);
  return and(
    // The subquery prevents the planner from estimating each cell.
    sql`${parcels.pickupCellId} = any((select ${toIntegerArray(cellIds)})::integer[])`,
    between(parcels.dropCellId, cellIds[0] ?? 0, cellIds.at(-1) ?? 0),
    // `is true` keeps this a hash lookup. As an index condition, it costs a descent per pair of cells.
    sql`(${parcels.dropCellId} in (select unnest(${toIntegerArray(cellIds)}))) is true`,
  );
}

export function isPickupWithinRadius(center: PlanePoint, radiusKm: number): SQL | undefined {
  const cellIds = listSegmentCellIds(center, center, radiusKm, PARCEL_CELL_SIZE_KM);
  return and(
    cellIds.length > MAX_CELL_LOOKUP_COUNT
      ? undefined
      : sql`${parcels.pickupCellId} = any(${toIntegerArray(cellIds)})`,
    lte(selectPickupDistanceKm(center), radiusKm),
  );
}

export function selectPickupDistanceKm({ xKm, yKm }: PlanePoint): SQL<number> {
  return sql`(point(${xKm}, ${yKm}) <-> point(${parcels.pickupXKm}, ${parcels.pickupYKm}))`;
}

function toIntegerArray(values: number[]): SQL {
  return sql`${`{${values.join()}}`}::integer[]`;
}
