import type { Notification } from '../notifications/notification.js';

type Recipient = Pick<Notification, 'userId' | 'group' | 'path'>;

/** Addresses a status notification to the sender; it opens the shipment. */
export function getSenderRecipient(parcel: { id: string; senderId: string }): Recipient {
  return { userId: parcel.senderId, group: 'deliveries', path: `shipments/${parcel.id}` };
}

/** Addresses a status notification to the booked driver; it opens the route sheet. */
export function getDriverRecipient(parcel: { id: string; driverId: string }): Recipient {
  return { userId: parcel.driverId, group: 'deliveries', path: `route-sheets/${parcel.id}` };
}
