import type { ConversationRow } from '../../database/schema/chat.js';
import type { ParcelRow } from '../../database/schema/parcels.js';
import { IN_PROGRESS_STATUSES } from '../parcels/rules/transitions.js';
import { findInteractionRestriction, type Relationship } from '../users/interaction-policy.js';

/** Each is also the error code of a message that it refuses. */
export const CHAT_RESTRICTIONS = ['user_deleted', 'user_blocked', 'account_suspended'] as const;
type ChatRestriction = (typeof CHAT_RESTRICTIONS)[number];

export interface RestrictionContext extends Relationship {
  conversation: Pick<ConversationRow, 'driverId'>;
  parcel: Pick<ParcelRow, 'status' | 'driverId'>;
}

/** Returns why the viewer cannot write in a conversation, or null when they can. */
export function findChatRestriction(context: RestrictionContext): ChatRestriction | null {
  const { conversation, parcel } = context;
  const restriction = findInteractionRestriction(context);
  const isBookingInProgress =
    parcel.driverId === conversation.driverId && IN_PROGRESS_STATUSES.includes(parcel.status);
  // Despite a block or a suspension, the two still have to hand the item over.
  if (isBookingInProgress && restriction !== 'user_deleted') {
    return null;
  }
  // A suspension is private, and its user can still read.
  return restriction === 'counterpart_suspended' ? null : restriction;
}
