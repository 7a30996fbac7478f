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

/** A concatenation of `parcels.search_entry` values. */
export class PackedEntries {
  readonly length: number;
  private readonly view: DataView;

  constructor(buffer: Buffer) {
    this.length = buffer.length / ENTRY_BYTES;
    this.view = new DataView(buffer.buffer, buffer.byteOffset, buffer.length);
  }

  /** Decodes one entry at a time, so that only those that pass `predicate` stay in memory. */
  filter(predicate: (entry: SearchEntry) => boolean, limit = Infinity): SearchEntry[] {
    const entries: SearchEntry[] = [];
    for (let index = 0; index < this.length && entries.length < limit; index += 1) {
      const entry = this.readEntry(index);
      if (predicate(entry)) {
        entries.push(entry);
      }
    }
    return entries;
  }

  private readEntry(index: number): SearchEntry {
    return {
      sequence: this.readValue(index, 0),
      suggestedPriceCents: this.readValue(index, 1),
      distanceKm: this.readValue(index, 2),
      durationMinutes: this.readValue(index, 3),
      pickup: { xKm: this.readValue(index, 4), yKm: this.readValue(index, 5) },
      drop: { xKm: this.readValue(index, 6), yKm: this.readValue(index, 7) },
    };
  }

  private readValue(entryIndex: number, columnIndex: number): number {
    return this.view.getFloat64(entryIndex * ENTRY_BYTES + columnIndex * FLOAT_BYTES);
  }
}
