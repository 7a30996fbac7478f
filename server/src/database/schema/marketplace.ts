import { bigint, date, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

const createCentsColumn = () => bigint({ mode: 'number' }).notNull();

/** The totals of a day that is over. They can be deleted: a deadline computes them again. */
export const marketplaceDays = pgTable('marketplace_days', {
  date: date().primaryKey(),
  publishedCount: integer().notNull(),
  bookedCount: integer().notNull(),
  disputeCount: integer().notNull(),
  /** The parcels that got their first offer, for each range of `FIRST_OFFER_LIMITS_MINUTES`. */
  firstOfferCounts: integer().array().notNull(),
  feeCents: createCentsColumn(),
  escrowChangeCents: createCentsColumn(),
  owedChangeCents: createCentsColumn(),
});
export type MarketplaceDayRow = typeof marketplaceDays.$inferSelect;

/** For each row of `marketplace_days`, the parcels that reached 48 hours without an offer. */
export const marketplaceRoutes = pgTable(
  'marketplace_routes',
  {
    date: date()
      .notNull()
      .references(() => marketplaceDays.date, { onDelete: 'cascade' }),
    pickupDepartment: text().notNull(),
    dropDepartment: text().notNull(),
    parcelCount: integer().notNull(),
  },
  (table) => [
    primaryKey({
      name: 'marketplace_routes_pk',
      columns: [table.date, table.pickupDepartment, table.dropDepartment],
    }),
  ],
);
