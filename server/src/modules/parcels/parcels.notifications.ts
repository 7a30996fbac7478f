import type { Notification } from '../notifications/notification.js';

type NotificationAddress = Pick<Notification, 'userId' | 'group' | 'path'>;

/** Addresses a status notification to the sender; it opens the shipment. */
export function addressSender(parcel: { id: string; senderId: string }): NotificationAddress {
  return { userId: parcel.senderId, group: 'deliveries', path: `shipments/${parcel.id}` };
}

/** Addresses a status notification to the booked driver; it opens the route sheet. */
export function addressDriver(parcel: { id: string; driverId: string }): NotificationAddress {
  return { userId: parcel.driverId, group: 'deliveries', path: `route-sheets/${parcel.id}` };
}
