import { type Column, or, type SQL, sql } from 'drizzle-orm';

/**
 * Lowercases `text`, removes its accents and ligatures, straightens its apostrophes and turns its
 * hyphens into spaces. A query must use this expression for the search indexes to apply.
 */
export function foldText(text: Column | SQL): SQL {
  const unaccented = sql`regexp_replace(normalize(${text}, NFD), '[\\u0300-\\u036f]', '', 'g')`;
  const folded = sql`replace(lower(translate(${unaccented}, 'Œ’-', 'œ'' ')), 'œ', 'oe')`;
  // Most values are ASCII, for which this branch gives the same result several times as fast.
  const isAscii = sql`octet_length(${text}) = length(${text})`;
  return sql`(case when ${isAscii} then lower(replace(${text}, '-', ' ')) else ${folded} end)`;
}

/** Whether one of `columns` contains `text`, once both are folded. `%` and `_` are plain characters. */
export function containsText(columns: Column[], text: string): SQL | undefined {
  // One or two letters match only at the start, where a trigram index can still find them.
  const prefix = /^[\p{Letter}\d]{1,2}$/u.test(text) ? '' : '%';
  const pattern = `${prefix}${text.replace(/[\\%_]/g, '\\$&')}%`;
  return or(...columns.map((column) => sql`${foldText(column)} like ${foldText(sql`${pattern}`)}`));
}

/** The key of a GIN index that serves `containsText` on `column`. */
export function buildTrigramKey(column: Column): SQL {
  return sql`${foldText(column)} gin_trgm_ops`;
}
