import { integer, pgTable } from 'drizzle-orm/pg-core';

/** The years whose statements have been queued for e-mailing. */
export const statementMailings = pgTable('statement_mailings', {
  year: integer().primaryKey(),
});
