import { Injectable } from '@nestjs/common';

import type { CalendarDate } from '../../common/calendar.js';
import { Clock } from '../../common/clock.js';
import { assertBooking, assertParty } from '../parcels/parcel-access.js';
import { ParcelsRepository } from '../parcels/parcels.repository.js';
import { getSchedule } from '../parcels/rules/schedule.js';
import { InteractionPolicyService } from '../users/interaction-policy.service.js';
import { findFreeCancellationEnd, RESCHEDULABLE_STATUSES } from './proposal-rules.js';
import { buildScheduleOptions } from './schedule-options.js';
import { ScheduleProposalsRepository } from './schedule-proposals.repository.js';
import type { BookingSchedule, ScheduleOptions } from './scheduling.schemas.js';

/** Reads a parcel's agreed schedule, and the ones that it could have. */
@Injectable()
export class SchedulesService {
  constructor(
    private readonly proposals: ScheduleProposalsRepository,
    private readonly parcels: ParcelsRepository,
    private readonly policy: InteractionPolicyService,
    private readonly clock: Clock,
  ) {}

  async getScheduleOptions(
    userId: string,
    parcelId: string,
    includedDate?: CalendarDate,
  ): Promise<ScheduleOptions> {
    const parcel = await this.parcels.getParcel(parcelId);
    if (parcel.status === 'published') {
      await this.policy.assertCanInteract(userId, parcel.senderId, 'parcel_unavailable');
    } else {
      assertParty(parcel, userId);
    }
    const events = await this.parcels.listEvents(parcelId);
    return buildScheduleOptions({ ...parcel, events }, this.clock.now(), includedDate);
  }

  async getBookingSchedule(userId: string, parcelId: string): Promise<BookingSchedule> {
    const parcel = await this.parcels.getParcel(parcelId);
    assertParty(parcel, userId);
    assertBooking(parcel);
    const openProposal = (await this.proposals.findOpenProposal(parcelId)) ?? null;
    const now = this.clock.now();
    return {
      schedule: getSchedule(parcel),
      isPickedUp: parcel.status === 'picked_up',
      canPropose: RESCHEDULABLE_STATUSES.includes(parcel.status) && !openProposal,
      openProposal,
      freeCancellationEndsAt: findFreeCancellationEnd(parcel.pickupDate, now),
      proposedFreeCancellationEndsAt:
        openProposal && findFreeCancellationEnd(openProposal.schedule.pickupDate, now),
    };
  }
}
