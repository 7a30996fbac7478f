import { type Column, type SQL, sql } from 'drizzle-orm';

import type { PlanePoint } from '../../common/coordinates.js';
import { parcels, type Stop } from '../../database/schema/parcels.js';
import type { SummaryRow } from '../parcels/summary-columns.js';

/*
 * A page of results is read as flat JSON arrays, which take PostgreSQL and Node half the time of
 * objects. `RESULT_VALUES` and `toResultRow` list the same values, in the same order.
 */

type StopPosition = Pick<Stop, 'townName' | 'latitude' | 'longitude'>;

export interface ResultRow extends SummaryRow {
  pickup: StopPosition;
  drop: StopPosition;
  pickupPoint: PlanePoint;
  isReserved: boolean;
}

export const RESULT_VALUES = sql`json_build_array(
  ${parcels.id}, ${parcels.sequence}, ${parcels.version}, ${parcels.status}, ${parcels.title},
  ${parcels.photoIds}[1:1], ${parcels.sizeClass}, ${parcels.weightKg}, ${parcels.fragile},
  ${parcels.urgent}, ${parcels.distanceKm}, ${parcels.durationMinutes}, ${parcels.windowStart},
  ${parcels.windowEnd}, ${parcels.suggestedPriceCents},
  ${selectStopPosition(parcels.pickup)}, ${selectStopPosition(parcels.drop)},
  ${parcels.pickupXKm}, ${parcels.pickupYKm},
  jsonb_path_query_array(${parcels.items}, '$[*].quantity'),
  jsonb_path_query_array(${parcels.items}, '$[*].preset'),
  exists (select from offers where offers.parcel_id = parcels.id and offers.status = 'accepted'))`;

export function toResultRow(values: unknown[]): ResultRow {
  let index = 0;
  const readValue = <Value>(): Value => values[index++] as Value;
  return {
    id: readValue(),
    sequence: readValue(),
    version: readValue(),
    status: readValue(),
    title: readValue(),
    photoIds: readValue(),
    sizeClass: readValue(),
    weightKg: readValue(),
    fragile: readValue(),
    urgent: readValue(),
    distanceKm: readValue(),
    durationMinutes: readValue(),
    windowStart: readValue(),
    windowEnd: readValue(),
    suggestedPriceCents: readValue(),
    pickup: { townName: readValue(), latitude: readValue(), longitude: readValue() },
    drop: { townName: readValue(), latitude: readValue(), longitude: readValue() },
    pickupPoint: { xKm: readValue(), yKm: readValue() },
    items: toItems(readValue(), readValue()),
    isReserved: readValue(),
  };
}

function selectStopPosition(stop: Column): SQL {
  return sql`${stop} ->> 'townName', (${stop} -> 'latitude')::numeric, (${stop} -> 'longitude')::numeric`;
}

type Item = ResultRow['items'][number];

function toItems(quantities: number[], presets: Item['preset'][]): Item[] {
  return quantities.map((quantity, index) => ({ quantity, preset: presets[index] ?? null }));
}
