import type { ConversationRow } from '../../database/schema/chat.js';
import type { ParcelRow } from '../../database/schema/parcels.js';
import { IN_PROGRESS_STATUSES } from '../parcels/rules/transitions.js';

/** Each is also the error code of a message that it refuses. */
export const CHAT_RESTRICTIONS = ['user_deleted', 'user_blocked', 'account_suspended'] as const;
type ChatRestriction = (typeof CHAT_RESTRICTIONS)[number];

export interface RestrictionContext {
  conversation: Pick<ConversationRow, 'driverId'>;
  parcel: Pick<ParcelRow, 'status' | 'driverId'>;
  isViewerSuspended: boolean;
  isViewerBlocked: boolean;
  isCounterpartBlocked: boolean;
  isCounterpartDeleted: boolean;
}

/** Returns why the viewer cannot write in a conversation, or null when they can. */
export function findChatRestriction(context: RestrictionContext): ChatRestriction | null {
  const { conversation, parcel } = context;
  if (context.isCounterpartDeleted) {
    return 'user_deleted';
  }
  // Whatever else has happened, the two still have to hand the item over.
  if (parcel.driverId === conversation.driverId && IN_PROGRESS_STATUSES.includes(parcel.status)) {
    return null;
  }
  if (context.isViewerBlocked || context.isCounterpartBlocked) {
    return 'user_blocked';
  }
  return context.isViewerSuspended ? 'account_suspended' : null;
}
