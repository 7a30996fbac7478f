/** What the policy needs to know about a user and the counterpart whom they want to reach. */
export interface Relationship {
  isUserSuspended: boolean;
  /** The counterpart has blocked the user. */
  isUserBlocked: boolean;
  isCounterpartSuspended: boolean;
  /** The user has blocked the counterpart. */
  isCounterpartBlocked: boolean;
  isCounterpartDeleted: boolean;
}

export type InteractionRestriction =
  'user_deleted' | 'user_blocked' | 'account_suspended' | 'counterpart_suspended';

/**
 * Returns why the user cannot start anything with the counterpart (an offer, a chat, a booking), or
 * null when they can. `canInteractWith` is the same policy as an SQL predicate.
 */
export function findInteractionRestriction(
  relationship: Relationship,
): InteractionRestriction | null {
  if (relationship.isCounterpartDeleted) {
    return 'user_deleted';
  }
  if (relationship.isUserBlocked || relationship.isCounterpartBlocked) {
    return 'user_blocked';
  }
  if (relationship.isUserSuspended) {
    return 'account_suspended';
  }
  return relationship.isCounterpartSuspended ? 'counterpart_suspended' : null;
}
