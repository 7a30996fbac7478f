import { sql } from 'drizzle-orm';
import {
  boolean,
  customType,
  doublePrecision,
  index,
  integer,
  pgTable,
  text,
} from 'drizzle-orm/pg-core';

export const LARGE_TOWN_MIN_POPULATION = 20_000;

const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });

/** The gazetteer. A row is a street or, when `streetName` is null, a town, a district or a locality. */
export const places = pgTable(
  'places',
  {
    /** A town's INSEE code (`71270`), followed for a street by its name (`71270-rue-carnot`). */
    id: text().primaryKey(),
    /** INSEE code of the commune that contains the place: that of Paris for all its districts. */
    communeCode: text().notNull(),
    streetName: text(),
    /** A named part of the town that is not a commune, such as La Défense in Puteaux. */
    localityName: text(),
    townName: text().notNull(),
    /** Whether another commune has the same `townName`. */
    isNameShared: boolean().notNull().default(false),
    postcodes: text().array().notNull(),
    /** For a street, the population of its commune. */
    population: integer().notNull(),
    latitude: doublePrecision().notNull(),
    longitude: doublePrecision().notNull(),
    isApproximate: boolean().notNull(),
    /** The bundled data only estimates this position, so the town's imported streets replace it. */
    isBundledEstimate: boolean().notNull().default(false),
    /** The normalized words of a street's name, or of a town's name and its postcodes. */
    words: tsvector().notNull(),
  },
  (table) => [
    index('places_commune_code_index').on(table.communeCode),
    index('places_town_words_index')
      .using('gin', table.words)
      .where(sql`${table.streetName} is null`)
      .with({ fastupdate: false }),
    index('places_street_words_index')
      .using('gin', table.words)
      .where(sql`${table.streetName} is not null`)
      .with({ fastupdate: false }),
    index('places_large_town_street_words_index')
      .using('gin', table.words)
      .where(
        sql`${table.streetName} is not null and ${table.population} >= ${sql.raw(String(LARGE_TOWN_MIN_POPULATION))}`,
      )
      .with({ fastupdate: false }),
  ],
);

/** Every word of `places.words`: the dictionary that spelling corrections are checked against. */
export const placeWords = pgTable(
  'place_words',
  {
    word: text().primaryKey(),
    placeCount: integer().notNull(),
  },
  (table) => [index('place_words_prefix_index').on(table.word.op('text_pattern_ops'))],
);

/** The version of the bundled data that is loaded, so that loading it again costs one query. */
export const gazetteerVersions = pgTable('gazetteer_versions', {
  version: text().primaryKey(),
});
