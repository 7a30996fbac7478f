import { and, between, eq, gte, inArray, lte, type SQL, sql } from 'drizzle-orm';

import type { CalendarDate } from '../../common/calendar.js';
import type { PlanePoint } from '../../common/coordinates.js';
import { selectCellId } from '../../database/grid.js';
import { isListedParcel, parcels, type SizeClass } from '../../database/schema/parcels.js';
import { userBlocks } from '../../database/schema/users.js';
import type { Corridor } from './corridor.js';
import { isAlongCorridor, selectDistanceKm, startsOnWeekday, toVector } from './corridor-rule.js';
import { getBoundingBox, listCellIds } from './grid-cells.js';

export interface SearchFilters {
  viewerId: string;
  today: CalendarDate;
  sizeClasses?: SizeClass[];
  date?: CalendarDate;
  weekdays?: number[];
}

/** Beyond this, one scan of the range that spans the cells costs less than a lookup for each. */
const MAX_CELL_LOOKUP_COUNT = 2500;

/** The parcel is open, passes the filters, and is neither the viewer's nor from someone they blocked. */
export function passesFilters({
  viewerId,
  today,
  sizeClasses,
  date,
  weekdays,
}: SearchFilters): SQL | undefined {
  const blockedIds = sql`array(select ${userBlocks.blockedId} from ${userBlocks} where ${eq(userBlocks.blockerId, viewerId)})`;
  return and(
    isListedParcel(parcels),
    gte(parcels.windowEnd, date && date > today ? date : today),
    date ? lte(parcels.windowStart, date) : undefined,
    sizeClasses?.length ? inArray(parcels.sizeClass, sizeClasses) : undefined,
    weekdays ? startsOnWeekday(weekdays, parcels.windowStart) : undefined,
    sql`${parcels.senderId} <> ${viewerId} and ${parcels.senderId} <> all(${blockedIds})`,
  );
}

/** The corridor rule, preceded by the bounds that `parcels_search_index` can apply. */
export function isOnRoute(corridor: Corridor): SQL | undefined {
  const origin = { xKm: corridor.originXKm, yKm: corridor.originYKm };
  const destination = { xKm: corridor.destinationXKm, yKm: corridor.destinationYKm };
  const box = getBoundingBox(origin, destination, corridor.effectiveCorridorKm);
  return and(
    isPickupInCells(listCellIds(origin, destination, corridor.effectiveCorridorKm)),
    between(parcels.dropYKm, box.minYKm, box.maxYKm),
    between(parcels.dropXKm, box.minXKm, box.maxXKm),
    isAlongCorridor(corridor, parcels),
  );
}

export function isPickupWithinRadius(center: PlanePoint, radiusKm: number): SQL | undefined {
  return and(
    isPickupInCells(listCellIds(center, center, radiusKm)),
    lte(selectPickupDistanceKm(center), radiusKm),
  );
}

export function selectPickupDistanceKm(center: PlanePoint): SQL<number> {
  return selectDistanceKm(
    toVector(center.xKm, center.yKm),
    toVector(parcels.pickupXKm, parcels.pickupYKm),
  );
}

function isPickupInCells(cellIds: number[]): SQL {
  const pickupCellId = selectCellId(parcels.pickupXKm, parcels.pickupYKm);
  return cellIds.length > MAX_CELL_LOOKUP_COUNT
    ? between(pickupCellId, cellIds.at(0), cellIds.at(-1))
    : sql`${pickupCellId} = any(${`{${cellIds.join()}}`}::integer[])`;
}
