import pg from 'pg';

const DEADLOCK_SQLSTATE = '40P01';
const LOCK_TIMEOUT_SQLSTATE = '55P03';

export function isDeadlock(error: unknown): boolean {
  return getSqlState(error) === DEADLOCK_SQLSTATE;
}

export function isLockTimeout(error: unknown): boolean {
  return getSqlState(error) === LOCK_TIMEOUT_SQLSTATE;
}

/** Drizzle wraps the driver's error. */
function getSqlState(error: unknown): string | undefined {
  const cause = error instanceof Error ? error.cause : undefined;
  return cause instanceof pg.DatabaseError ? cause.code : undefined;
}
