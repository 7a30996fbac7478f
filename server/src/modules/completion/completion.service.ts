import { Injectable } from '@nestjs/common';
import { addHours } from 'date-fns';

import { Database } from '../../database/database.js';
import { DeadlinesService } from '../jobs/deadlines.service.js';
import { NotificationsService } from '../notifications/notifications.service.js';
import { assertBooking, assertRole } from '../parcels/parcel-access.js';
import { ParcelCommandsService } from '../parcels/parcel-commands.service.js';
import { ParcelStatusService, type TransitionCause } from '../parcels/parcel-status.service.js';
import { ParcelsRepository } from '../parcels/parcels.repository.js';
import { CO2_SAVED_PER_DELIVERY_KG, COMPLETED_STATUSES } from '../parcels/rules/transitions.js';
import { PaymentsService } from '../payments/payments.service.js';
import { isQuietTime } from '../reminders/reminder-times.js';
import { UsersRepository } from '../users/users.repository.js';
import {
  createCompletionNotifications,
  createReminderNotification,
} from './completion.notifications.js';
import { CompletionRepository } from './completion.repository.js';

/** Leaves the sender time to act, even when the reminder waits for the morning. */
const REMINDER_LEAD_HOURS = 24;

@Injectable()
export class CompletionService {
  constructor(
    private readonly parcels: ParcelsRepository,
    private readonly parcelCommands: ParcelCommandsService,
    private readonly parcelStatus: ParcelStatusService,
    private readonly payments: PaymentsService,
    private readonly users: UsersRepository,
    private readonly notifications: NotificationsService,
    private readonly database: Database,
    repository: CompletionRepository,
    deadlines: DeadlinesService,
  ) {
    // In this order, a parcel already past its deadline completes without a reminder.
    deadlines.registerDeadline({
      name: 'complete_unconfirmed_delivery',
      findOverdueIds: (now) => repository.findIdsDueBy(now),
      processOverdue: (parcelId) => this.completeUnconfirmedDelivery(parcelId),
    });
    deadlines.registerDeadline({
      name: 'remind_sender_to_confirm',
      findOverdueIds: async (now) =>
        isQuietTime(now)
          ? []
          : repository.findUnremindedIdsDueBy(addHours(now, REMINDER_LEAD_HOURS)),
      processOverdue: (parcelId) => this.remindSender(parcelId),
    });
  }

  confirmDelivery(senderId: string, parcelId: string): Promise<void> {
    return this.database.runInTransaction(async () => {
      const parcel = await this.parcels.lockParcel(parcelId);
      assertRole(parcel, senderId, 'sender');
      if (!COMPLETED_STATUSES.includes(parcel.status)) {
        await this.completeParcel(parcelId, { actorRole: 'sender', actorId: senderId });
      }
    });
  }

  /** Pays the driver the agreed price, less `refundCents`, which an agent returns to the sender. */
  async completeParcel(parcelId: string, cause: TransitionCause, refundCents = 0): Promise<void> {
    const parcel = await this.parcelStatus.transitionParcel(parcelId, {
      ...cause,
      status: 'completed',
    });
    assertBooking(parcel);
    await this.payments.releaseEscrow(parcelId, {
      refundCents,
      driverCredit: {
        kind: 'earning',
        userId: parcel.driverId,
        amountCents: parcel.agreedPriceCents - refundCents,
      },
    });
    await this.users.recordCompletedDelivery(parcel, CO2_SAVED_PER_DELIVERY_KG);
    // An agent's decision has its own notification, with the reason.
    if (cause.actorRole !== 'agent') {
      await this.notifications.sendNotifications(
        createCompletionNotifications(parcel).filter(({ userId }) => userId !== cause.actorId),
      );
    }
  }

  private completeUnconfirmedDelivery(parcelId: string): Promise<void> {
    return this.database.runInTransaction(async () => {
      if ((await this.parcels.lockParcel(parcelId)).status === 'delivered') {
        await this.completeParcel(parcelId, { actorRole: 'system' });
      }
    });
  }

  private remindSender(parcelId: string): Promise<void> {
    return this.database.runInTransaction(async () => {
      const parcel = await this.parcels.lockParcel(parcelId);
      if (parcel.status === 'delivered' && !parcel.isCompletionReminderSent) {
        await this.parcelCommands.markCompletionReminderSent(parcelId);
        await this.notifications.sendNotifications([createReminderNotification(parcel)]);
      }
    });
  }
}
