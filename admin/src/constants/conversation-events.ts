import type { ConversationEvent } from '@api/types.gen';
import { PARCEL_STATUS_LABELS } from './parcels';

export const EVENT_LABELS: Record<ConversationEvent, string> = {
  ...PARCEL_STATUS_LABELS,
  offer_pending: 'Offer made',
  offer_updated: 'Offer changed',
  offer_accepted: 'Offer accepted',
  offer_declined: 'Offer declined',
  offer_withdrawn: 'Offer withdrawn',
  offer_expired: 'Offer expired',
  price_proposal_open: 'Price proposed by the sender',
  price_proposal_accepted: 'Proposed price accepted',
  price_proposal_declined: 'Proposed price declined',
  price_proposal_withdrawn: 'Proposed price withdrawn',
  price_proposal_lapsed: 'Proposed price lapsed',
  schedule_proposal_open: 'New date proposed',
  schedule_proposal_accepted: 'New date accepted',
  schedule_proposal_declined: 'New date declined',
  schedule_proposal_withdrawn: 'New date withdrawn',
  schedule_proposal_lapsed: 'New date lapsed',
};
