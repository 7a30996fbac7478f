import { and, eq, getTableColumns, gte, isNotNull, isNull, type SQL, sql } from 'drizzle-orm';

import { selectJsonRows } from '../../database/json-rows.js';
import {
  type PreparedQuery,
  prepareQuery,
  UNNAMED_STATEMENT,
} from '../../database/prepared-query.js';
import { LARGE_TOWN_MIN_POPULATION, places, placeWords } from '../../database/schema/places.js';

export type PlaceRow = typeof places.$inferSelect;

/** Selects the best places among those that match the placeholder `query`, a `tsquery`. */
export type CandidateQuery = PreparedQuery<{ rows: PlaceRow[] }[]>;

/** Rows that each query hands to the ranking. */
const CANDIDATE_LIMIT = 25;
const POSTCODE_CANDIDATE_LIMIT = 3;

const IS_MATCH = sql`${places.words} @@ ${sql.placeholder('query')}::tsquery`;
/** The placeholder `termQueries` orders the candidates. */
const TERMS = sql`unnest(${sql.placeholder('termQueries')}::tsquery[]) with ordinality as term (query, index)`;
const MATCHED_TERM_COUNT = sql`(select count(*) from ${TERMS} where ${places.words} @@ query)`;
const LARGEST_FIRST = sql`${places.population} desc`;

export const FIND_PLACE = prepareQuery('find_place', (executor) =>
  executor
    .select()
    .from(places)
    .where(eq(places.id, sql.placeholder('id'))),
);

export const COUNT_PLACES_BY_WORD = prepareQuery(UNNAMED_STATEMENT, (executor) => {
  const { word, placeCount } = placeWords;
  const prefix = sql`${sql.placeholder('prefix')}::text`;
  // The subquery stops the planner from estimating each of the thousand or so words separately.
  const words = sql`(select string_to_array(${sql.placeholder('words')}, ' '))::text[]`;
  return executor.select({ word: sql<string>`word`, count: sql<number>`count` }).from(sql`(
    select ${word}, ${placeCount} from ${placeWords}
    where ${word} = any(${words}) and ${word} <> ${prefix}
    union all
    select ${prefix}, sum(${placeCount})::integer from ${placeWords}
    where ${word} like ${prefix} || '%'
    having count(*) > 0
  ) as word_counts (word, count)`);
});

export const FIND_TOWNS_BY_LAST_TERM = prepareTownQuery(
  'find_towns_by_last_term',
  sql`(select coalesce(max(index), 0) from ${TERMS} where not ${places.words} @@ query), ${LARGEST_FIRST}`,
);

/** Orders by the number of words in a town's name that are not typed. */
export const FIND_TOWNS_BY_EXACT_WORDS = prepareTownQuery(
  'find_towns_by_exact_words',
  sql`length(${places.words}) - cardinality(${places.postcodes}) - ${MATCHED_TERM_COUNT}, ${LARGEST_FIRST}`,
);

export const FIND_TOWNS_BY_POSTCODE = prepareTownQuery(
  'find_towns_by_postcode',
  LARGEST_FIRST,
  POSTCODE_CANDIDATE_LIMIT,
);

export const FIND_STREETS = prepareStreetQuery();

export const FIND_STREETS_IN_LARGE_TOWNS = prepareStreetQuery(
  gte(places.population, LARGE_TOWN_MIN_POPULATION),
);

export const FIND_STREETS_IN_COMMUNES = prepareStreetQuery(
  sql`${places.communeCode} = any(${sql.placeholder('communeCodes')})`,
);

function prepareTownQuery(name: string, order: SQL, limit = CANDIDATE_LIMIT): CandidateQuery {
  const source = sql`${places} where ${isNull(places.streetName)} and ${IS_MATCH}
    order by ${order} limit ${limit}`;
  return prepareCandidateQuery(name, source);
}

function prepareStreetQuery(townCondition?: SQL): CandidateQuery {
  const source = sql`${places} where ${and(isNotNull(places.streetName), townCondition, IS_MATCH)}
    order by ${MATCHED_TERM_COUNT} desc, ${LARGEST_FIRST}, length(${places.words}), ${places.id}
    limit ${CANDIDATE_LIMIT}`;
  return prepareCandidateQuery(UNNAMED_STATEMENT, source);
}

function prepareCandidateQuery(name: string, source: SQL): CandidateQuery {
  return prepareQuery(name, (executor) =>
    selectJsonRows<PlaceRow>(executor, getTableColumns(places), source),
  );
}
