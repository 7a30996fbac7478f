import type { Shipment } from '@api/types.gen';
import type { IllustrationName } from '@/components/artwork/Illustration';
import { isPickupMissed } from '@/domain/missed-pickup';
import { hasDispute } from '@/domain/parcel-history';
import type { Translate } from '@/i18n/translate';
import type { Formatters } from '@/lib/formatters';

type ShipmentFacts = Pick<
  Shipment,
  'status' | 'pickupTown' | 'dropTown' | 'pickupDate' | 'completionDeadlineAt' | 'events'
>;

export interface ShipmentHeadline {
  title: string;
  message: string | null;
  illustration?: IllustrationName;
}

/** What the sender reads first: where the parcel is, and what happens next. */
export function getShipmentHeadline(
  shipment: ShipmentFacts,
  driverName: string,
  t: Translate,
  { formatDate, formatDateTime }: Formatters,
): ShipmentHeadline {
  const { pickupTown, dropTown, pickupDate, completionDeadlineAt } = shipment;
  if (shipment.status !== 'disputed' && hasDispute(shipment)) {
    return { title: t('shipment.headline.disputeSettled'), message: null };
  }
  switch (shipment.status) {
    case 'draft':
    case 'published':
      return { title: t('shipment.offers.emptyTitle'), message: t('shipment.offers.emptyMessage') };
    case 'booked':
      if (pickupDate && isPickupMissed(shipment)) {
        return {
          title: t('schedule.missed.title'),
          message: t('schedule.missed.planned', { appointment: formatDate(pickupDate) }),
        };
      }
      return {
        title: t('shipment.headline.booked', { name: driverName }),
        message:
          pickupDate &&
          t('shipment.headline.pickupPlan', { town: pickupTown, date: formatDate(pickupDate) }),
      };
    case 'picked_up':
      return {
        title: t('shipment.headline.pickedUp', { name: driverName }),
        message: t('shipment.headline.onItsWay', { town: dropTown }),
      };
    case 'delivered':
      return {
        illustration: 'delivered',
        title: t('shipment.headline.delivered'),
        message:
          completionDeadlineAt &&
          t('shipment.headline.confirmBy', { deadline: formatDateTime(completionDeadlineAt) }),
      };
    case 'disputed':
      return { title: t('common.statuses.disputed'), message: null };
    case 'completed':
    case 'paid_out':
      return {
        illustration: 'delivered',
        title: t('shipment.headline.completed'),
        message: t('shipment.headline.thanks'),
      };
    case 'cancelled': {
      const cancellation = shipment.events.at(-1);
      return {
        title: t('shipment.headline.cancelled'),
        message: cancellation ? t(`shipment.headline.cancelledBy.${cancellation.actorRole}`) : null,
      };
    }
  }
}
