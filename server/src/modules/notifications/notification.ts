import type { Locale } from '../../common/locale.js';
import type { NotificationGroup } from '../../database/schema/notifications.js';

/** The app's deep links, without the scheme. */
export type AppPath =
  | `parcels/${string}`
  | `shipments/${string}`
  | `route-sheets/${string}`
  | `conversations/${string}`
  | `tickets/${string}`
  | 'alerts'
  | 'support'
  | 'wallet';

/** A file that is generated when its e-mail is sent. */
export interface AttachmentReference {
  sourceName: string;
  fileId: string;
}

/** Each module builds its own in a `*.notifications.ts` file. */
export interface Notification {
  userId: string;
  group: NotificationGroup;
  path: AppPath;
  texts: Record<Locale, { title: string; body: string }>;
  /** Printed in the e-mail. */
  parcelReference?: string;
  /** E-mails record bookings and money, so muting a group does not stop them. */
  isEmailed?: boolean;
  attachment?: AttachmentReference;
  /** Skips the banner and the push, for the record of something that the user has just done. */
  isEmailOnly?: boolean;
  /** Skips the banner, for an event that an open app already shows. */
  isPushOnly?: boolean;
}
