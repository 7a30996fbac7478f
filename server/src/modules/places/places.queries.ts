import { eq, type SQL, sql } from 'drizzle-orm';

import { selectJsonRows } from '../../database/json-rows.js';
import {
  type PreparedQuery,
  prepareQuery,
  UNNAMED_STATEMENT,
} from '../../database/prepared-query.js';
import { places, placeWords } from '../../database/schema/places.js';

export type PlaceRow = Omit<typeof places.$inferSelect, 'words' | 'isBundledEstimate'>;

/**
 * Selects the union of several lists of places. The placeholder with a list's name is the `tsquery`
 * that its places match, or null for an empty list. `<name>Terms` has the queries that order them.
 */
export type CandidateQuery = PreparedQuery<{ rows: PlaceRow[] }[]>;

/** Rows that each list hands to the ranking. */
const CANDIDATE_LIMIT = 25;
const POSTCODE_CANDIDATE_LIMIT = 3;

const PLACE_COLUMNS = {
  id: places.id,
  communeCode: places.communeCode,
  streetName: places.streetName,
  localityName: places.localityName,
  townName: places.townName,
  isNameShared: places.isNameShared,
  postcodes: places.postcodes,
  population: places.population,
  latitude: places.latitude,
  longitude: places.longitude,
  isApproximate: places.isApproximate,
};
const IS_TOWN = sql`${places.streetName} is null`;
const LARGEST_FIRST = sql`${places.population} desc`;

export const FIND_PLACE = prepareQuery('find_place', (executor) =>
  executor
    .select(PLACE_COLUMNS)
    .from(places)
    .where(eq(places.id, sql.placeholder('id'))),
);

export const COUNT_PLACES_BY_WORD = prepareQuery('count_places_by_word', (executor) => {
  const { word, placeCount } = placeWords;
  const prefix = sql`${sql.placeholder('prefix')}::text`;
  // The subquery stops the planner from estimating each of the thousand or so words separately.
  const words = sql`(select string_to_array(${sql.placeholder('words')}, ' '))::text[]`;
  // Unlike `like`, a range uses the index in a plan that is made once. `{` follows `z`.
  const hasPrefix = sql`${word} ~>=~ (select ${prefix}) and ${word} ~<~ (select ${prefix} || '{')`;
  return executor.select({ word: sql<string>`word`, count: sql<number>`count` }).from(sql`(
    select ${word}, ${placeCount} from ${placeWords}
    where ${word} = any(${words}) and ${word} <> ${prefix}
    union all
    select ${prefix}, sum(${placeCount})::integer from ${placeWords}
    where ${hasPrefix} having count(*) > 0
  ) as word_counts (word, count)`);
});

export const FIND_TOWNS = prepareCandidateQuery('find_towns', [
  selectTownsByLastTerm('atEnd'),
  selectTownsByLastTerm('beforeStreet'),
  selectTownsByExactWords('exactWords'),
  selectCandidates('postcodes', IS_TOWN, LARGEST_FIRST, POSTCODE_CANDIDATE_LIMIT),
]);

export const FIND_STREETS = prepareCandidateQuery(UNNAMED_STATEMENT, [
  selectStreets('inCommunes', sql`${places.communeCode} = any(${sql.placeholder('communeCodes')})`),
  selectStreets('anywhere', sql`${places.population} >= ${sql.placeholder('minPopulation')}`),
]);

/** Orders by how many terms match, counted from the last. */
function selectTownsByLastTerm(listName: string): SQL {
  const lastUnmatchedIndex = sql`(
    select coalesce(max(index), 0) from ${selectTerms(listName)} where not ${places.words} @@ query)`;
  return selectCandidates(listName, IS_TOWN, sql`${lastUnmatchedIndex}, ${LARGEST_FIRST}`);
}

/** Orders by the number of words in a town's name that are not typed. */
function selectTownsByExactWords(listName: string): SQL {
  const nameWordCount = sql`length(${places.words}) - cardinality(${places.postcodes})`;
  const order = sql`${nameWordCount} - ${countMatchedTerms(listName)}, ${LARGEST_FIRST}`;
  return selectCandidates(listName, IS_TOWN, order);
}

function selectStreets(listName: string, townCondition: SQL): SQL {
  return selectCandidates(
    listName,
    sql`${places.streetName} is not null and ${townCondition}`,
    sql`${countMatchedTerms(listName)} desc, ${LARGEST_FIRST}, length(${places.words}), ${places.id}`,
  );
}

function selectCandidates(
  listName: string,
  condition: SQL,
  order: SQL,
  limit = CANDIDATE_LIMIT,
): SQL {
  return sql`(select * from ${places}
    where ${condition} and ${places.words} @@ ${sql.placeholder(listName)}::tsquery
    order by ${order} limit ${sql.raw(String(limit))})`;
}

function selectTerms(listName: string): SQL {
  const queries = sql.placeholder(`${listName}Terms`);
  return sql`unnest(${queries}::tsquery[]) with ordinality as term (query, index)`;
}

function countMatchedTerms(listName: string): SQL {
  return sql`(select count(*) from ${selectTerms(listName)} where ${places.words} @@ query)`;
}

function prepareCandidateQuery(name: string, lists: SQL[]): CandidateQuery {
  const source = sql`(${sql.join(lists, sql` union `)}) as ${places}`;
  return prepareQuery(name, (executor) =>
    selectJsonRows<PlaceRow>(executor, PLACE_COLUMNS, source),
  );
}
