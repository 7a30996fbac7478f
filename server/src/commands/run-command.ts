import { DrizzleQueryError } from 'drizzle-orm';

/** Runs an entry point. A failure prints its message, without a stack, and exits with status 1. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    const cause = error instanceof DrizzleQueryError ? error.cause : error;
    console.error(cause instanceof Error && cause.message ? cause.message : cause);
    process.exit(1);
  }
}
