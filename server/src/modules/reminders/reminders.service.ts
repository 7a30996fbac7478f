import { Injectable, type OnModuleInit } from '@nestjs/common';

import { type CalendarDate, toCalendarDate } from '../../common/calendar.js';
import { Clock } from '../../common/clock.js';
import { Database } from '../../database/database.js';
import type { ParcelRow } from '../../database/schema/parcels.js';
import type { ReminderKind } from '../../database/schema/reminders.js';
import { DeadlinesService } from '../jobs/deadlines.service.js';
import type { Notification } from '../notifications/notification.js';
import { NotificationsService } from '../notifications/notifications.service.js';
import { hasBooking } from '../parcels/parcel-access.js';
import { ParcelsRepository } from '../parcels/parcels.repository.js';
import { isOpenForOffers } from '../parcels/rules/window.js';
import { createLapseReminder, createNoOfferReminder } from './listing-reminders.notifications.js';
import {
  createMissedPickupReminders,
  createPickupReminders,
} from './pickup-reminders.notifications.js';
import { isQuietTime } from './reminder-times.js';
import { RemindersRepository } from './reminders.repository.js';

const PARCELS_PER_BATCH = 100;

@Injectable()
export class RemindersService implements OnModuleInit {
  constructor(
    private readonly repository: RemindersRepository,
    private readonly parcels: ParcelsRepository,
    private readonly notifications: NotificationsService,
    private readonly deadlines: DeadlinesService,
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.deadlines.registerBatchDeadline({
      name: 'send_reminders',
      batchSize: PARCELS_PER_BATCH,
      findOverdueIds: async (now) =>
        isQuietTime(now) ? [] : this.repository.findParcelIdsWithDueReminder(now),
      processBatch: (parcelIds) => this.sendDueReminders(parcelIds),
    });
  }

  private sendDueReminders(parcelIds: string[]): Promise<void> {
    return this.database.runInTransaction(async () => {
      const parcels = await this.parcels.lockParcels(parcelIds);
      const now = this.clock.now();
      const today = toCalendarDate(now);
      const reminders = await this.repository.claimDueReminders(parcelIds, now);
      await this.notifications.sendNotifications(
        parcels.flatMap((parcel) =>
          reminders
            .filter(({ parcelId }) => parcelId === parcel.id)
            .flatMap(({ kind }) => createNotifications(kind, parcel, today)),
        ),
      );
    });
  }
}

/** Returns none for a reminder that an outage has delayed until it is obsolete. */
function createNotifications(
  kind: ReminderKind,
  parcel: ParcelRow,
  today: CalendarDate,
): Notification[] {
  switch (kind) {
    case 'no_offer':
      return isOpenForOffers(parcel, today) ? [createNoOfferReminder(parcel)] : [];
    case 'listing_lapsed':
      return parcel.isSenderSuspended ? [] : [createLapseReminder(parcel)];
    case 'pickup_eve':
      return hasBooking(parcel) && parcel.pickupDate >= today
        ? createPickupReminders(parcel, today)
        : [];
    case 'missed_pickup':
      return hasBooking(parcel) ? createMissedPickupReminders(parcel) : [];
  }
}
