import { type Column, type SQL, sql } from 'drizzle-orm';

import type { Coordinates } from '../../../common/coordinates.js';
import { formatTownLabel } from '../place-label.js';
import type { PlaceRow } from '../places.queries.js';

/** A town whose position or label a new version of the bundled gazetteer has changed. */
export interface TownCorrection extends Coordinates {
  label: string;
  townName: string;
  previousLatitude: number;
  previousLongitude: number;
}

export function listTownCorrections(
  previousTowns: PlaceRow[],
  towns: PlaceRow[],
): TownCorrection[] {
  const townsById = new Map(towns.map((town) => [town.id, town]));
  return previousTowns.flatMap((previous) => {
    const town = townsById.get(previous.id) ?? previous;
    const { latitude, longitude } = town;
    const label = formatTownLabel(town);
    const isUnchanged =
      latitude === previous.latitude &&
      longitude === previous.longitude &&
      label === formatTownLabel(previous);
    if (isUnchanged) {
      return [];
    }
    return {
      label,
      latitude,
      longitude,
      townName: previous.townName,
      previousLatitude: previous.latitude,
      previousLongitude: previous.longitude,
    };
  });
}

/**
 * The clauses of an `update` that applies `corrections` to a JSON `column` holding a position and,
 * under `labelKey`, a town's label. Several towns can share a point, so both must match.
 */
export function buildCorrectionClauses(
  corrections: TownCorrection[],
  column: Column,
  labelKey: string,
): { value: SQL; source: SQL; condition: SQL } {
  return {
    value: sql`${column} || jsonb_build_object(${labelKey}::text, correction.label,
      'latitude', correction.latitude, 'longitude', correction.longitude)`,
    source: sql`json_to_recordset(${JSON.stringify(corrections)}) as correction (
      label text, latitude float8, longitude float8,
      "townName" text, "previousLatitude" float8, "previousLongitude" float8)`,
    condition: sql`split_part(${column} ->> ${labelKey}::text, ' (', 1) = correction."townName"
      and (${column} ->> 'latitude')::float8 = correction."previousLatitude"
      and (${column} ->> 'longitude')::float8 = correction."previousLongitude"`,
  };
}
