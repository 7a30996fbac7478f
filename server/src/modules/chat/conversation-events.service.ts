import { Injectable, type OnModuleInit } from '@nestjs/common';

import {
  type ConversationEvent,
  conversationEventEnum,
  type EventDetails,
} from '../../database/schema/chat.js';
import type { ParcelRow } from '../../database/schema/parcels.js';
import { OfferEventsService } from '../offers/offer-events.service.js';
import { PriceProposalEventsService } from '../offers/price-proposal-events.service.js';
import { hasBooking } from '../parcels/parcel-access.js';
import { ParcelStatusService } from '../parcels/parcel-status.service.js';
import { getSchedule } from '../parcels/rules/schedule.js';
import { ScheduleEventsService } from '../scheduling/schedule-events.service.js';
import { scheduleProposalSchema } from '../scheduling/scheduling.schemas.js';
import { ConversationsRepository } from './conversations.repository.js';
import { MessagesService } from './messages.service.js';

/** Writes each change of an offer, a proposal or a booking into the conversation of its driver. */
@Injectable()
export class ConversationEventsService implements OnModuleInit {
  constructor(
    private readonly conversations: ConversationsRepository,
    private readonly messages: MessagesService,
    private readonly offerEvents: OfferEventsService,
    private readonly priceEvents: PriceProposalEventsService,
    private readonly scheduleEvents: ScheduleEventsService,
    private readonly parcelStatus: ParcelStatusService,
  ) {}

  onModuleInit(): void {
    this.offerEvents.eventListeners.addListener(({ type, offer, parcel }) =>
      this.appendEvent(parcel, offer.driverId, {
        event: type === 'updated' ? 'offer_updated' : `offer_${offer.status}`,
        priceCents: offer.priceCents,
        details: { schedule: getSchedule(offer) },
      }),
    );
    this.priceEvents.proposalListeners.addListener(({ proposal, offer, parcel }) =>
      this.appendEvent(parcel, offer.driverId, {
        event: `price_proposal_${proposal.status}`,
        priceCents: proposal.priceCents,
        details: { priceProposal: proposal, schedule: getSchedule(offer) },
      }),
    );
    this.scheduleEvents.proposalListeners.addListener(({ proposal, parcel }) =>
      this.appendEvent(parcel, parcel.driverId, {
        event: `schedule_proposal_${proposal.status}`,
        priceCents: parcel.agreedPriceCents,
        details: { scheduleProposal: scheduleProposalSchema.parse(proposal) },
      }),
    );
    this.parcelStatus.transitionListeners.addListener(async ({ parcel }) => {
      // `paid_out` has no event: it concerns only the driver.
      const event = conversationEventEnum.enumValues.find((value) => value === parcel.status);
      if (event && hasBooking(parcel)) {
        await this.appendEvent(parcel, parcel.driverId, {
          event,
          priceCents: parcel.agreedPriceCents,
        });
      }
    });
  }

  private async appendEvent(
    parcel: ParcelRow,
    driverId: string,
    content: { event: ConversationEvent; priceCents: number; details?: EventDetails },
  ): Promise<void> {
    const conversation = await this.conversations.upsertConversation(parcel, driverId);
    await this.messages.appendMessage(conversation, content);
  }
}
