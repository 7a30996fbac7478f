import type { CalendarDate } from '../../../common/calendar.js';
import type { ParcelRow, ParcelStatus } from '../../../database/schema/parcels.js';
import type { InteractionRestriction } from '../../users/interaction-policy.js';
import { canTransition, COMPLETED_STATUSES, TRACKABLE_STATUSES } from './transitions.js';
import { isOpenForOffers } from './window.js';

export const PARCEL_ACTIONS = [
  'offer',
  'withdraw_offer',
  'message',
  'edit',
  'choose_new_dates',
  'pay',
  'share_tracking',
  'pick_up',
  'deliver',
  'confirm',
  'report_problem',
  'cancel',
  'review',
  'post_again',
] as const;
type ParcelAction = (typeof PARCEL_ACTIONS)[number];

export const PARTY_ROLES = ['sender', 'driver'] as const;
export type PartyRole = (typeof PARTY_ROLES)[number];

export const VIEWER_ROLES = [...PARTY_ROLES, 'visitor'] as const;
type ViewerRole = (typeof VIEWER_ROLES)[number];

export interface ActionContext {
  parcel: Pick<
    ParcelRow,
    'status' | 'senderId' | 'driverId' | 'windowEnd' | 'isSenderSuspended' | 'copyParcelId'
  >;
  viewerId: string;
  hasAcceptedOffer: boolean;
  /** The viewer's own offer is pending or accepted. */
  hasOwnOffer: boolean;
  /** The viewer has reviewed the parcel, or the other party is deleted. */
  isReviewClosed: boolean;
  /** Why the viewer cannot interact with the sender. */
  restriction: InteractionRestriction | null;
}

export function getViewerRole(
  parcel: Pick<ParcelRow, 'senderId' | 'driverId'>,
  userId: string,
): ViewerRole {
  if (userId === parcel.senderId) {
    return 'sender';
  }
  return userId === parcel.driverId ? 'driver' : 'visitor';
}

/** Lists what the viewer can do now. The app shows exactly these actions. */
export function listAllowedActions(context: ActionContext, today: CalendarDate): ParcelAction[] {
  const { parcel, hasAcceptedOffer, hasOwnOffer, isReviewClosed } = context;
  const { status } = parcel;
  const role = getViewerRole(parcel, context.viewerId);
  const isSender = role === 'sender';
  const isVisitor = role === 'visitor';
  const isOpen = isOpenForOffers(parcel, today) && context.restriction !== 'user_blocked';
  const isEditable = isSender && status === 'published' && !hasAcceptedOffer;
  const canMoveTo = (nextStatus: ParcelStatus): boolean =>
    !isVisitor && canTransition(status, nextStatus, role);

  const isAllowed: Record<ParcelAction, boolean> = {
    offer: isVisitor && isOpen && !hasAcceptedOffer && !hasOwnOffer,
    withdraw_offer: status === 'published' && hasOwnOffer,
    message: isVisitor ? isOpen : parcel.driverId !== null,
    edit: isEditable && isOpen,
    choose_new_dates: isEditable && parcel.windowEnd < today,
    pay: canMoveTo('booked') && hasAcceptedOffer,
    share_tracking: isSender && TRACKABLE_STATUSES.includes(status),
    pick_up: canMoveTo('picked_up'),
    deliver: canMoveTo('delivered'),
    confirm: canMoveTo('completed'),
    report_problem: canMoveTo('disputed'),
    cancel: canMoveTo('cancelled'),
    review: !isVisitor && COMPLETED_STATUSES.includes(status) && !isReviewClosed,
    post_again: isSender && status === 'cancelled' && !parcel.copyParcelId,
  };
  return PARCEL_ACTIONS.filter((action) => isAllowed[action]);
}
