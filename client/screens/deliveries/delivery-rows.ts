import type { Delivery, DeliveryDay, HandoverAction, Invitation } from '@api/types.gen';
import { findParcelEntries, type HandoverEntry } from '@/domain/handover-progress';
import type { BadgeProps } from '@/domain/status-badge';
import { type DeliveryStep, getDeliveryStep } from './delivery-step';

type Group = 'attention' | 'agenda' | 'inTransit' | 'booked' | 'offers' | 'delivered' | 'history';

export const APPEARANCES_BY_STEP: Record<
  DeliveryStep,
  { group: Group } & Pick<BadgeProps, 'tone' | 'icon'>
> = {
  codeRefused: { group: 'attention', tone: 'error', icon: 'alert-circle' },
  disputed: { group: 'attention', tone: 'warning' },
  toAnswer: { group: 'attention', tone: 'warning', icon: 'repeat' },
  missedPickup: { group: 'attention', tone: 'warning', icon: 'clock' },
  codeQueued: { group: 'inTransit', tone: 'warning', icon: 'clock' },
  toDeliver: { group: 'inTransit', tone: 'inTransit', icon: 'truck' },
  toPickUp: { group: 'booked', tone: 'driver', icon: 'map-pin' },
  accepted: { group: 'offers', tone: 'success' },
  pending: { group: 'offers', icon: 'clock' },
  awaitingConfirmation: { group: 'delivered', tone: 'success' },
  toReview: { group: 'history', tone: 'warning', icon: 'star' },
  completed: { group: 'history', tone: 'success' },
  cancelled: { group: 'history' },
  declined: { group: 'history' },
  withdrawn: { group: 'history' },
  expired: { group: 'history' },
};

/** A booking that needs attention, flagged in the agenda at its next stop. */
export interface StopWarning {
  parcelId: string;
  action: HandoverAction;
  step: DeliveryStep;
}

export type DeliveryRow = { key: string } & (
  | { type: 'heading'; group: Group; count: number }
  | { type: 'delivery'; delivery: Delivery; step: DeliveryStep }
  | { type: 'day'; day: DeliveryDay; warnings: StopWarning[] }
  | { type: 'invitations'; invitations: Invitation[] }
);

/** Lays out My deliveries: the agenda, what needs attention, invitations, then the other groups. */
export function listDeliveryRows(
  deliveries: Delivery[],
  days: DeliveryDay[],
  entries: HandoverEntry[],
  invitations: Invitation[],
): DeliveryRow[] {
  // The active and finished lists refresh separately, so an offer can briefly be in both.
  const deliveriesByOfferId = new Map(deliveries.map((delivery) => [delivery.offer.id, delivery]));
  const deliveryRows = [...deliveriesByOfferId].map(([key, delivery]) => {
    const step = getDeliveryStep(delivery, findParcelEntries(entries, delivery.parcel.id));
    return { type: 'delivery', key, delivery, step } as const;
  });

  function listGroupRows(group: Group): DeliveryRow[] {
    const rows = deliveryRows.filter(({ step }) => APPEARANCES_BY_STEP[step].group === group);
    return addHeading(group, rows);
  }

  const warnings = deliveryRows
    .filter(({ step }) => APPEARANCES_BY_STEP[step].group === 'attention')
    .map(({ delivery: { parcel }, step }): StopWarning => ({
      parcelId: parcel.id,
      action: parcel.status === 'booked' ? 'pickup' : 'delivery',
      step,
    }));
  const dayRows = days.map((day): DeliveryRow => ({ type: 'day', key: day.date, day, warnings }));
  const invitationRows: DeliveryRow[] =
    invitations.length > 0 ? [{ type: 'invitations', key: 'invitations', invitations }] : [];
  const otherGroups: Group[] = ['inTransit', 'booked', 'offers', 'delivered', 'history'];
  return [
    ...addHeading('agenda', dayRows),
    ...listGroupRows('attention'),
    ...invitationRows,
    ...otherGroups.flatMap(listGroupRows),
  ];
}

function addHeading(group: Group, rows: DeliveryRow[]): DeliveryRow[] {
  return rows.length === 0
    ? []
    : [{ type: 'heading', key: group, group, count: rows.length }, ...rows];
}
