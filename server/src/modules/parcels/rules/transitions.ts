import type { ActorRole, ParcelStatus } from '../../../database/schema/parcels.js';

export const CO2_SAVED_PER_DELIVERY_KG = 25;
/** How long the sender has to confirm a delivery or report a problem. */
export const CONFIRMATION_HOURS = 48;

/** A driver is booked and the payment is in escrow. */
export const IN_PROGRESS_STATUSES: ParcelStatus[] = [
  'booked',
  'picked_up',
  'delivered',
  'disputed',
];
/** Tracking links work from the booking until the delivery. */
export const TRACKABLE_STATUSES: ParcelStatus[] = ['booked', 'picked_up'];
export const COMPLETED_STATUSES: ParcelStatus[] = ['completed', 'paid_out'];
export const FINISHED_STATUSES: ParcelStatus[] = [...COMPLETED_STATUSES, 'cancelled'];

/** Who may move a parcel from one status to another. `system` is a deadline or a payment outcome. */
const TRANSITIONS: Record<ParcelStatus, Partial<Record<ParcelStatus, ActorRole[]>>> = {
  draft: { published: ['sender'] },
  published: { booked: ['sender'], cancelled: ['sender', 'agent'] },
  booked: { picked_up: ['driver', 'agent'], cancelled: ['sender', 'driver', 'agent', 'system'] },
  picked_up: { delivered: ['driver', 'agent'], disputed: ['sender', 'agent'] },
  delivered: { completed: ['sender', 'system'], disputed: ['sender'] },
  disputed: { completed: ['agent'], cancelled: ['agent'] },
  completed: { paid_out: ['system'] },
  paid_out: {},
  cancelled: {},
};

export function canTransition(from: ParcelStatus, to: ParcelStatus, role: ActorRole): boolean {
  return TRANSITIONS[from][to]?.includes(role) ?? false;
}
