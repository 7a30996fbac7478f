import { type SQL, sql } from 'drizzle-orm';

import {
  type PreparedQuery,
  prepareQuery,
  UNNAMED_STATEMENT,
} from '../../database/prepared-query.js';
import { parcels, selectPickupPoint } from '../../database/schema/parcels.js';
import { MAX_RESULT_COUNT } from './ranking.js';
import { RESULT_VALUES } from './result-rows.js';
import { FILTER_TYPES, passesFilters } from './search-conditions.js';

export type ResultQuery = PreparedQuery<{ rows: unknown[][] }[]>;

export const PACKED_ENTRIES = sql<Buffer>`coalesce(string_agg(${parcels.searchEntry}, ''), '')`;

/** One more row than a response holds tells that it is truncated. */
const NEARBY_LIMIT = sql.raw(String(MAX_RESULT_COUNT + 1));
const CENTER = sql`point(${sql.placeholder('xKm')}, ${sql.placeholder('yKm')})`;
const PICKUP_DISTANCE_KM = sql`${selectPickupPoint(parcels)} <-> ${CENTER}`;

export const LIST_CANDIDATES = prepareCandidateQuery('list_search_candidates', false);
export const LIST_FITTING_CANDIDATES = prepareCandidateQuery('list_fitting_candidates', true);

export const LIST_RESULT_ROWS = prepareResultQuery(
  'list_search_results',
  sql`${sql.placeholder('sequences')}`,
);

/**
 * Reads `parcels_pickup_index` outwards from the centre. The planner expects few rows in any circle,
 * and would sort them all in a generic plan, or if a subquery did not hide the limit.
 */
export const LIST_NEAREST_ROWS = prepareResultQuery(
  UNNAMED_STATEMENT,
  sql`array(
    select sequence from (
      select ${parcels.sequence}, ${PICKUP_DISTANCE_KM} as distance_km from ${parcels}
      where ${selectPickupPoint(parcels)} <@ circle(${CENTER}, ${sql.placeholder('radiusKm')})
        and ${passesFilters(sql.placeholder, true)}
      order by ${PICKUP_DISTANCE_KM} fetch first (select ${NEARBY_LIMIT}) rows with ties
    ) as nearest order by distance_km, sequence desc limit ${NEARBY_LIMIT})`,
);

export const LIST_BEST_PAID_ROWS = prepareBestPaidQuery(false);
export const LIST_BEST_PAID_FITTING_ROWS = prepareBestPaidQuery(true);

/**
 * Selects, for each object of the JSON array `searches`, the packed parcels with both ends in its
 * `cellIds`. It reads the pickup cells in that order, up to `limit` parcels unless that is null.
 */
function prepareCandidateQuery(
  name: string,
  hasVehicle: boolean,
): PreparedQuery<{ entries: Buffer }[]> {
  const filterColumns = Object.entries(FILTER_TYPES).map(([key, type]) => `"${key}" ${type}`);
  const searches = sql`rows from (json_to_recordset(${sql.placeholder('searches')}) as (
    "cellIds" integer[], "minCellId" integer, "maxCellId" integer, "limit" integer,
    ${sql.raw(filterColumns.join())})) with ordinality as search`;
  // `is true` keeps the drop-off's cell a hash lookup, and `offset 0` the pickup's an index lookup.
  // As joins, they could cost a descent for each pair of cells, or a scan of the whole index.
  const cellEntries = sql`
    select ${parcels.searchEntry} from ${parcels}
    where ${parcels.pickupCellId} = cell_id
      and ${parcels.dropCellId} between search."minCellId" and search."maxCellId"
      and (${parcels.dropCellId} in (select unnest(search."cellIds"))) is true
      and ${passesFilters((key) => sql`search.${sql.identifier(key)}`, hasVehicle)}
    offset 0`;
  return prepareQuery(name, (executor) =>
    executor.select({ entries: sql<Buffer>`entries` }).from(sql`${searches}, lateral (
      select ${PACKED_ENTRIES} as entries from (
        select search_entry from unnest(search."cellIds") as cell_id, lateral (${cellEntries}) as cell
        limit search."limit"
      ) as ${parcels}
    ) as candidates order by search.ordinality`),
  );
}

/** The planner chooses between the search index, unless `cellIds` is null, and the price index. */
function prepareBestPaidQuery(hasVehicle: boolean): ResultQuery {
  const cellIds = sql`${sql.placeholder('cellIds')}::integer[]`;
  return prepareResultQuery(
    UNNAMED_STATEMENT,
    sql`array(
      select ${parcels.sequence} from ${parcels}
      where (${cellIds} is null or ${parcels.pickupCellId} = any(${cellIds}))
        and ${PICKUP_DISTANCE_KM} <= ${sql.placeholder('radiusKm')}
        and ${passesFilters(sql.placeholder, hasVehicle)}
      order by ${parcels.suggestedPriceCents} desc, ${PICKUP_DISTANCE_KM}, ${parcels.sequence} desc
      limit ${NEARBY_LIMIT})`,
  );
}

function prepareResultQuery(name: string, sequences: SQL): ResultQuery {
  return prepareQuery(name, (executor) =>
    executor
      .select({ rows: sql<unknown[][]>`coalesce(json_agg(${RESULT_VALUES}), '[]')` })
      .from(parcels)
      .where(sql`${parcels.sequence} = any(${sequences})`),
  );
}
