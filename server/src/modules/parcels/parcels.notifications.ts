import type { Notification } from '../notifications/notification.js';
import { formatReference } from './rules/reference.js';

type Recipient = Pick<Notification, 'userId' | 'group' | 'path' | 'parcelReference'>;

/** Addresses a status notification to the sender; it opens the shipment. */
export function getSenderRecipient(parcel: {
  id: string;
  sequence: number;
  senderId: string;
}): Recipient {
  return {
    userId: parcel.senderId,
    group: 'deliveries',
    path: `shipments/${parcel.id}`,
    parcelReference: formatReference(parcel),
  };
}

/** Addresses a status notification to the booked driver; it opens the route sheet. */
export function getDriverRecipient(parcel: {
  id: string;
  sequence: number;
  driverId: string;
}): Recipient {
  return {
    userId: parcel.driverId,
    group: 'deliveries',
    path: `route-sheets/${parcel.id}`,
    parcelReference: formatReference(parcel),
  };
}
