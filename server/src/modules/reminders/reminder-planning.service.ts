import { Injectable, type OnModuleInit } from '@nestjs/common';

import { Clock } from '../../common/clock.js';
import type { ParcelRow } from '../../database/schema/parcels.js';
import { OfferEventsService } from '../offers/offer-events.service.js';
import { type BookedParcel, hasBooking } from '../parcels/parcel-access.js';
import { ParcelStatusService } from '../parcels/parcel-status.service.js';
import { PostingService } from '../parcels/posting.service.js';
import { ScheduleEventsService } from '../scheduling/schedule-events.service.js';
import { getEveningBefore, getMorningAfter, getNoOfferDeadline } from './reminder-times.js';
import { RemindersRepository } from './reminders.repository.js';

/** Keeps a parcel's reminders consistent with its status and dates, under its row lock. */
@Injectable()
export class ReminderPlanningService implements OnModuleInit {
  constructor(
    private readonly repository: RemindersRepository,
    private readonly parcelStatus: ParcelStatusService,
    private readonly posting: PostingService,
    private readonly offerEvents: OfferEventsService,
    private readonly scheduleEvents: ScheduleEventsService,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.parcelStatus.transitionListeners.addListener(({ parcel }) =>
      parcel.status === 'published'
        ? this.planListingReminders(parcel)
        : this.replaceReminders(parcel),
    );
    this.posting.termsChangeListeners.addListener(({ id, windowEnd }) =>
      this.repository.upsertReminders(id, { listing_lapsed: getMorningAfter(windowEnd) }),
    );
    this.offerEvents.eventListeners.addListener(async ({ type, parcel }) => {
      if (type === 'created') {
        await this.repository.deleteReminders(parcel.id, ['no_offer']);
      }
    });
    this.scheduleEvents.proposalListeners.addListener(async ({ proposal, parcel }) => {
      if (proposal.status === 'accepted') {
        await this.replaceReminders(parcel);
      }
    });
  }

  private planListingReminders({ id, createdAt, windowEnd }: ParcelRow): Promise<void> {
    return this.repository.upsertReminders(id, {
      no_offer: getNoOfferDeadline(createdAt),
      listing_lapsed: getMorningAfter(windowEnd),
    });
  }

  private async replaceReminders(parcel: ParcelRow): Promise<void> {
    await this.repository.deleteReminders(parcel.id);
    if (parcel.status === 'booked' && hasBooking(parcel)) {
      await this.planPickupReminders(parcel);
    }
  }

  /** A pickup that is agreed after its `reminderTime` needs no reminder. */
  private planPickupReminders({ id, pickupDate }: BookedParcel): Promise<void> {
    const reminderTime = getEveningBefore(pickupDate);
    return this.repository.upsertReminders(id, {
      pickup_eve: reminderTime > this.clock.now() ? reminderTime : undefined,
      missed_pickup: getMorningAfter(pickupDate),
    });
  }
}
