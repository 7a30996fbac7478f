import { type SQL, sql } from 'drizzle-orm';

import type { PlanePoint } from '../common/coordinates.js';

/*
 * A route search reads thousands of candidates, and most of the cost of a row is converting its
 * numbers to text and back. So each parcel stores them packed, and a search reads one buffer.
 */

/** What a route search needs to match and rank a parcel. */
export interface SearchEntry {
  sequence: number;
  suggestedPriceCents: number;
  distanceKm: number;
  durationMinutes: number;
  pickup: PlanePoint;
  drop: PlanePoint;
}

const COLUMN_NAMES = [
  'sequence',
  'suggested_price_cents',
  'distance_km',
  'duration_minutes',
  'pickup_x_km',
  'pickup_y_km',
  'drop_x_km',
  'drop_y_km',
];
const FLOAT_BYTES = 8;
const ENTRY_BYTES = COLUMN_NAMES.length * FLOAT_BYTES;

/** The expression of `parcels.search_entry`: each of `COLUMN_NAMES` as a big-endian float8. */
export function selectSearchEntry(): SQL {
  return sql.raw(COLUMN_NAMES.map((name) => `float8send(${name})`).join(' || '));
}

/** Reads a concatenation of `parcels.search_entry` values. */
export function decodeSearchEntries(buffer: Buffer): SearchEntry[] {
  const view = new DataView(buffer.buffer, buffer.byteOffset, buffer.length);
  const entries: SearchEntry[] = [];
  for (let offset = 0; offset < buffer.length; offset += ENTRY_BYTES) {
    const readColumn = (index: number): number => view.getFloat64(offset + index * FLOAT_BYTES);
    entries.push({
      sequence: readColumn(0),
      suggestedPriceCents: readColumn(1),
      distanceKm: readColumn(2),
      durationMinutes: readColumn(3),
      pickup: { xKm: readColumn(4), yKm: readColumn(5) },
      drop: { xKm: readColumn(6), yKm: readColumn(7) },
    });
  }
  return entries;
}
