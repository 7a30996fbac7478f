import { addMinutes, differenceInSeconds } from 'date-fns';

import { ApiError } from '../../common/errors/api-error.js';
import type { CodeLockRow } from '../../database/schema/handovers.js';

const WRONG_ENTRIES_PER_LOCK = 5;
const LOCK_MINUTES = 15;
/** Keeps the chance of guessing a four-digit code at 0.2 %. */
const MAX_WRONG_ENTRIES = 20;

export function addWrongEntry(lock: CodeLockRow, now: Date): CodeLockRow {
  const wrongEntryCount = lock.wrongEntryCount + 1;
  const isLocked = wrongEntryCount % WRONG_ENTRIES_PER_LOCK === 0;
  return { ...lock, wrongEntryCount, lockedUntil: isLocked ? addMinutes(now, LOCK_MINUTES) : null };
}

/** A blocked action stays locked until an agent unlocks it. */
export function isCodeBlocked(lock: CodeLockRow): boolean {
  return lock.wrongEntryCount >= MAX_WRONG_ENTRIES;
}

export function findLockError(lock: CodeLockRow, now: Date): ApiError | undefined {
  const { action, wrongEntryCount, lockedUntil } = lock;
  if (isCodeBlocked(lock)) {
    return new ApiError(
      'handover_blocked',
      `Action ${action} needs an agent after ${wrongEntryCount} wrong codes.`,
    );
  }
  if (lockedUntil && lockedUntil > now) {
    return new ApiError(
      'handover_locked',
      `Action ${action} is locked after ${wrongEntryCount} wrong codes.`,
      {
        retryAfterSeconds: differenceInSeconds(lockedUntil, now, { roundingMethod: 'ceil' }),
      },
    );
  }
  return undefined;
}

export function createWrongCodeError(lock: CodeLockRow, now: Date): ApiError {
  const remainingAttemptCount =
    WRONG_ENTRIES_PER_LOCK - (lock.wrongEntryCount % WRONG_ENTRIES_PER_LOCK);
  return (
    findLockError(lock, now) ??
    new ApiError('wrong_handover_code', `The ${lock.action} code does not match.`, {
      remainingAttemptCount,
    })
  );
}
