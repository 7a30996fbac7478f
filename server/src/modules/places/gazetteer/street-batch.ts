import { getNameWords } from '../place-words.js';
import type { AddressRow } from './address-file.js';
import { buildStreetId } from './bundled-places.js';

/** The totals of the addresses that share a street and a postcode. */
export interface StreetTotals {
  id: string;
  townId: string;
  streetName: string;
  postcode: string | null;
  words: string[];
  latitudeSum: number;
  longitudeSum: number;
  positionCount: number;
}

/** Sums addresses by street, so that PostgreSQL receives about a tenth of the file's rows. */
export class StreetBatch {
  private readonly totalsByKey = new Map<string, StreetTotals>();

  get size(): number {
    return this.totalsByKey.size;
  }

  /** Returns false for an address whose street has no searchable name. */
  addAddress(townId: string, { streetName, postcode, position }: AddressRow): boolean {
    const words = getNameWords(streetName);
    if (words.length === 0) {
      return false;
    }

    const key = [townId, postcode, streetName].join(';');
    const totals = this.totalsByKey.get(key) ?? {
      id: buildStreetId(townId, words),
      townId,
      streetName,
      postcode,
      words,
      latitudeSum: 0,
      longitudeSum: 0,
      positionCount: 0,
    };
    if (position) {
      totals.latitudeSum += position.latitude;
      totals.longitudeSum += position.longitude;
      totals.positionCount += 1;
    }
    this.totalsByKey.set(key, totals);
    return true;
  }

  /** Returns the totals and empties the batch. */
  drainTotals(): StreetTotals[] {
    const totals = [...this.totalsByKey.values()];
    this.totalsByKey.clear();
    return totals;
  }
}
