import { DrizzleQueryError } from 'drizzle-orm';

/** Describes `error` for the log. Drizzle's own message lists query parameters, which are private. */
export function describeError(error: unknown): string {
  if (error instanceof DrizzleQueryError) {
    return `Query failed: ${error.query}\n${describeError(error.cause)}`;
  }
  return error instanceof Error ? (error.stack ?? error.message) : String(error);
}
