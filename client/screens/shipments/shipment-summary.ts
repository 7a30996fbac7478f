import type { ShipmentSummary } from '@api/types.gen';
import { isPickupMissed } from '@/domain/missed-pickup';
import { type BadgeProps, getStatusBadge } from '@/domain/status-badge';
import type { Translate } from '@/i18n/translate';
import type { Formatters } from '@/lib/formatters';

export type ShipmentState = Pick<
  ShipmentSummary,
  | 'status'
  | 'allowedActions'
  | 'pendingOfferCount'
  | 'pickupDate'
  | 'completionDeadlineAt'
  | 'hasProposalToAnswer'
>;

interface NextAction {
  badge: BadgeProps;
  /** Replaces the card's dates and weight. */
  detail?: string;
}

/** What a card in My shipments tells its sender to do or expect next. */
export function describeNextAction(
  shipment: ShipmentState,
  t: Translate,
  { formatDate, formatTime }: Formatters,
): NextAction {
  const { status, completionDeadlineAt: deadline } = shipment;
  switch (status) {
    case 'draft':
      return { badge: getStatusBadge(status, t) };
    case 'published':
      return describePublishedShipment(shipment, t);
    case 'booked':
      return describeBooking(shipment, t, formatDate);
    case 'picked_up':
      return {
        badge: shipment.hasProposalToAnswer
          ? createWarningBadge(t('shipments.nextActions.answerProposal'))
          : { label: t('shipments.nextActions.keepCode'), tone: 'inTransit', icon: 'key' },
        detail: t('shipments.details.inTransit'),
      };
    case 'delivered':
      return {
        badge: createWarningBadge(t('shipments.nextActions.confirm')),
        detail: deadline
          ? t('shipments.details.confirmBy', {
              day: formatDate(deadline, 'weekday'),
              time: formatTime(deadline),
            })
          : undefined,
      };
    case 'disputed':
      return {
        badge: {
          label: t('shipments.nextActions.awaitDecision'),
          tone: 'warning',
          icon: 'life-buoy',
        },
        detail: t('shipments.details.paymentHeld'),
      };
    case 'completed':
    case 'paid_out':
      return shipment.allowedActions.includes('review')
        ? { badge: { label: t('shipments.nextActions.review'), tone: 'sender', icon: 'star' } }
        : { badge: getStatusBadge(status, t) };
    case 'cancelled':
      return shipment.allowedActions.includes('post_again')
        ? { badge: getStatusBadge(status, t), detail: t('shipments.details.postAgain') }
        : { badge: getStatusBadge(status, t) };
  }
}

function describePublishedShipment(
  { allowedActions, pendingOfferCount }: ShipmentState,
  t: Translate,
): NextAction {
  if (allowedActions.includes('pay')) {
    return { badge: createWarningBadge(t('shipments.nextActions.pay')) };
  }
  if (allowedActions.includes('choose_new_dates')) {
    return {
      badge: createWarningBadge(t('shipments.nextActions.chooseDates')),
      detail: t('shipments.details.datesPassed'),
    };
  }
  if (pendingOfferCount === 0) {
    return { badge: { label: t('shipments.nextActions.noOffer') } };
  }
  const label = t('shipments.nextActions.offers', { count: pendingOfferCount });
  return { badge: { label, tone: 'sender' } };
}

function describeBooking(
  shipment: ShipmentState,
  t: Translate,
  formatDate: Formatters['formatDate'],
): NextAction {
  const { pickupDate, hasProposalToAnswer } = shipment;
  const isMissed = isPickupMissed(shipment);
  const detailKey = isMissed ? 'shipments.details.missedPickup' : 'shipments.details.pickup';
  const detail = pickupDate ? t(detailKey, { day: formatDate(pickupDate) }) : undefined;
  if (hasProposalToAnswer) {
    return { badge: createWarningBadge(t('shipments.nextActions.answerProposal')), detail };
  }
  if (isMissed) {
    return { badge: createWarningBadge(t('shipments.nextActions.missedPickup')), detail };
  }
  return {
    badge: { label: t('shipments.nextActions.prepare'), tone: 'driver', icon: 'package' },
    detail,
  };
}

function createWarningBadge(label: string): BadgeProps {
  return { label, tone: 'warning', icon: 'alert-circle' };
}
