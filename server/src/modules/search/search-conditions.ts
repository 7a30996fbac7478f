import { and, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import type { CalendarDate } from '../../common/calendar.js';
import { isListedParcel, parcels, type SizeClass } from '../../database/schema/parcels.js';
import type { Vehicle } from '../../database/schema/users.js';
import { canInteractWith } from '../users/interaction-conditions.js';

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

/** The SQL type of each parameter of `passesFilters`. */
export const FILTER_TYPES = {
  viewerId: 'uuid',
  today: 'date',
  date: 'date',
  sizeClasses: 'size_class[]',
  weekdays: 'integer[]',
  maxLengthCm: 'integer',
  maxVolumeM3: 'float8',
  maxLoadKg: 'float8',
};
type FilterName = keyof typeof FILTER_TYPES;

/** An unused filter is null, so that one prepared statement serves every combination. */
export function toFilterValues(filters: SearchFilters): Record<FilterName, unknown> {
  const { viewerId, today, date = null, sizeClasses, weekdays, vehicle } = filters;
  return {
    viewerId,
    today,
    date,
    sizeClasses: sizeClasses?.length ? sizeClasses : null,
    weekdays: weekdays?.length ? weekdays : null,
    maxLengthCm: vehicle?.maxLengthCm ?? null,
    maxVolumeM3: vehicle?.maxVolumeM3 ?? null,
    maxLoadKg: vehicle?.maxLoadKg ?? null,
  };
}

/**
 * The parcel is open, passes the filters, and has a sender with whom the viewer can interact.
 * Unless `hasVehicle`, it reads only columns that the search and price indexes hold.
 */
export function passesFilters(
  getParameter: (name: FilterName) => SQLWrapper,
  hasVehicle: boolean,
): SQL | undefined {
  const selectValue = (name: FilterName): SQL =>
    sql`${getParameter(name)}::${sql.raw(FILTER_TYPES[name])}`;
  const [today, date] = [selectValue('today'), selectValue('date')];
  const [sizeClasses, weekdays] = [selectValue('sizeClasses'), selectValue('weekdays')];
  return and(
    isListedParcel(parcels),
    sql`${parcels.windowEnd} >= greatest(${today}, ${date})`,
    sql`${parcels.windowStart} <= coalesce(${date}, 'infinity')`,
    sql`(${sizeClasses} is null or ${parcels.sizeClass} = any(${sizeClasses}))`,
    sql`(${weekdays} is null or ${isAvailableOnWeekdays(weekdays, today)})`,
    hasVehicle
      ? sql`(${selectValue('maxLoadKg')} is null or ${fitsVehicle(selectValue)})`
      : undefined,
    canInteractWith(selectValue('viewerId'), parcels.senderId, parcels.isSenderSuspended),
  );
}

/** In what is left of the window, the first of one of `weekdays` comes before the window's end. */
function isAvailableOnWeekdays(weekdays: SQL, today: SQL): SQL {
  const firstDay = sql`greatest(${parcels.windowStart}, ${today})`;
  const dayOffset = sql`(weekday + 7 - date_part('isodow', ${firstDay})::integer) % 7`;
  return sql`exists (select from (select unnest(${weekdays})) as weekdays (weekday)
    where ${firstDay} + ${dayOffset} <= ${parcels.windowEnd})`;
}

/** `canCarryItem` in SQL. */
function fitsVehicle(selectValue: (name: FilterName) => SQL): SQL {
  const { lengthCm, widthCm, heightCm, volumeM3, weightKg } = parcels;
  return sql`(greatest(${lengthCm}, ${widthCm}, ${heightCm}) <= ${selectValue('maxLengthCm')}
    and ${volumeM3} <= ${selectValue('maxVolumeM3')} and ${weightKg} <= ${selectValue('maxLoadKg')})`;
}
