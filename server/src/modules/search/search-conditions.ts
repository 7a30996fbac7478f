import { and, between, gte, inArray, lte, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import type { CalendarDate } from '../../common/calendar.js';
import type { PlanePoint } from '../../common/coordinates.js';
import { selectCellId, selectHeading, selectReverseHeading } from '../../database/grid.js';
import { isListedParcel, parcels, type SizeClass } from '../../database/schema/parcels.js';
import { canInteractWith } from '../users/interaction-conditions.js';
import {
  isAlongCorridor,
  type Operands,
  selectDistanceKm,
  startsOnWeekday,
  toIntegerArray,
  toVector,
} from './corridor-rule.js';
import { listCellIds } from './grid-cells.js';
import type { RouteArea } from './route-area.js';

export interface SearchFilters {
  viewerId: string;
  today: CalendarDate;
  sizeClasses?: SizeClass[];
  date?: CalendarDate;
  weekdays?: number[];
}

/** A radius with more cells is read from `parcels_price_index`, which costs less than a lookup for each. */
const MAX_CELL_LOOKUP_COUNT = 2500;

/** The parcel is open, passes the filters, and has a sender with whom the viewer can interact. */
export function passesFilters({
  viewerId,
  today,
  sizeClasses,
  date,
  weekdays,
}: SearchFilters): SQL | undefined {
  return and(
    isListedParcel(parcels),
    gte(parcels.windowEnd, date && date > today ? date : today),
    date ? lte(parcels.windowStart, date) : undefined,
    sizeClasses?.length ? inArray(parcels.sizeClass, sizeClasses) : undefined,
    weekdays ? startsOnWeekday(weekdays, parcels.windowStart) : undefined,
    canInteractWith(viewerId, parcels.senderId, parcels.isSenderSuspended),
  );
}

export function isOnRoute(area: Operands<RouteArea>): SQL | undefined {
  return and(
    isPickupInCells(area.cellIds),
    between(parcels.dropYKm, area.minYKm, area.maxYKm),
    between(parcels.dropXKm, area.minXKm, area.maxXKm),
    between(selectHeading(parcels), area.minHeading, area.maxHeading),
    between(selectReverseHeading(parcels), area.minReverseHeading, area.maxReverseHeading),
    isAlongCorridor(area, parcels),
  );
}

export function isPickupWithinRadius(center: PlanePoint, radiusKm: number): SQL | undefined {
  const cellIds = listCellIds(center, center, radiusKm);
  return and(
    cellIds.length > MAX_CELL_LOOKUP_COUNT ? undefined : isPickupInCells(cellIds),
    lte(selectPickupDistanceKm(center), radiusKm),
  );
}

export function selectPickupDistanceKm(center: PlanePoint): SQL<number> {
  return selectDistanceKm(
    toVector(center.xKm, center.yKm),
    toVector(parcels.pickupXKm, parcels.pickupYKm),
  );
}

function isPickupInCells(cellIds: number[] | SQLWrapper): SQL {
  return sql`${selectCellId(parcels.pickupXKm, parcels.pickupYKm)} = any(${toIntegerArray(cellIds)})`;
}
