import { type Column, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import type { Relationship } from './interaction-policy.js';

// The subqueries alias their tables, so that an argument can be a column of the outer `users`.
type UserId = string | SQLWrapper;

/** The columns of a `Relationship`, for a query that passes them to `findInteractionRestriction`. */
export function selectRelationship(
  userId: UserId,
  counterpartId: UserId,
): Record<keyof Relationship, SQL<boolean>> {
  return {
    isUserSuspended: isSuspendedUser(userId),
    isUserBlocked: hasBlock(counterpartId, userId),
    isCounterpartSuspended: isSuspendedUser(counterpartId),
    isCounterpartBlocked: hasBlock(userId, counterpartId),
    isCounterpartDeleted: hasUser(counterpartId, sql`account.deleted_at is not null`),
  };
}

/**
 * Keeps the counterparts for whom `findInteractionRestriction` finds nothing. It ignores a
 * suspension of `userId`, who can still browse. A table that copies the counterpart's suspension
 * passes that column as `isCounterpartInactive`, which saves a join.
 */
export function canInteractWith(
  userId: UserId,
  counterpartId: Column,
  isCounterpartInactive: SQLWrapper = isInactiveUser(counterpartId),
): SQL {
  return sql`(${counterpartId} <> ${userId} and not ${isCounterpartInactive}
    and ${counterpartId} <> all(${selectBlockedCounterpartIds(userId)}))`;
}

/** The users whom `userId` has blocked, and those who have blocked `userId`. */
export function selectBlockedCounterpartIds(userId: UserId): SQL<string[]> {
  return sql`array(
    select block.blocked_id from user_blocks as block where block.blocker_id = ${userId}
    union all
    select block.blocker_id from user_blocks as block where block.blocked_id = ${userId})`;
}

export function isSuspendedUser(userId: UserId): SQL<boolean> {
  return hasUser(userId, sql`account.suspended_at is not null`);
}

function isInactiveUser(userId: UserId): SQL<boolean> {
  return hasUser(userId, sql`(account.suspended_at is not null or account.deleted_at is not null)`);
}

function hasUser(userId: UserId, condition: SQL): SQL<boolean> {
  const isMatch = sql`account.id = ${userId} and ${condition}`;
  return sql`exists (select from users as account where ${isMatch})`;
}

function hasBlock(blockerId: UserId, blockedId: UserId): SQL<boolean> {
  const isBlock = sql`block.blocker_id = ${blockerId} and block.blocked_id = ${blockedId}`;
  return sql`exists (select from user_blocks as block where ${isBlock})`;
}
