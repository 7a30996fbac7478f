import { randomUUID } from 'node:crypto';

import { Injectable, type OnModuleInit } from '@nestjs/common';

import { Clock } from '../../common/clock.js';
import { conversationEventEnum, type EventDetails } from '../../database/schema/chat.js';
import type { ProposalStatus } from '../../database/schema/proposals.js';
import { OfferEventsService } from '../offers/offer-events.service.js';
import { PriceProposalEventsService } from '../offers/price-proposal-events.service.js';
import { hasBooking } from '../parcels/parcel-access.js';
import { ParcelStatusService } from '../parcels/parcel-status.service.js';
import { ParcelsRepository } from '../parcels/parcels.repository.js';
import { getSchedule } from '../parcels/rules/schedule.js';
import { getRecipientId } from '../scheduling/proposal-rules.js';
import { ScheduleEventsService } from '../scheduling/schedule-events.service.js';
import { scheduleProposalSchema } from '../scheduling/scheduling.schemas.js';
import { ConversationEventsRepository, type NewEvent } from './conversation-events.repository.js';
import { MessagesService } from './messages.service.js';

type EventContent = Omit<NewEvent, 'messageId'>;

/** Writes each change of an offer, a proposal or a booking into the conversation of its driver. */
@Injectable()
export class ConversationEventsService implements OnModuleInit {
  constructor(
    private readonly repository: ConversationEventsRepository,
    private readonly messages: MessagesService,
    private readonly offerEvents: OfferEventsService,
    private readonly priceEvents: PriceProposalEventsService,
    private readonly scheduleEvents: ScheduleEventsService,
    private readonly parcels: ParcelsRepository,
    private readonly parcelStatus: ParcelStatusService,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.offerEvents.eventListeners.addBatchListener((events) =>
      this.appendEvents(
        events.map(({ type, offer, parcel }): EventContent => ({
          parcel,
          driverId: offer.driverId,
          event: type === 'updated' ? 'offer_updated' : `offer_${offer.status}`,
          priceCents: offer.priceCents,
          details: { schedule: getSchedule(offer) },
        })),
      ),
    );
    this.priceEvents.proposalListeners.addListener(({ proposal, offer, parcel }) =>
      this.appendProposalEvent(proposal.status, offer.driverId, {
        parcel,
        driverId: offer.driverId,
        event: `price_proposal_${proposal.status}`,
        priceCents: proposal.priceCents,
        details: { priceProposal: proposal, schedule: getSchedule(offer) },
      }),
    );
    this.scheduleEvents.proposalListeners.addListener(({ proposal, parcel }) =>
      this.appendProposalEvent(proposal.status, getRecipientId(proposal, parcel), {
        parcel,
        driverId: parcel.driverId,
        event: `schedule_proposal_${proposal.status}`,
        priceCents: parcel.agreedPriceCents,
        details: { scheduleProposal: scheduleProposalSchema.parse(proposal) },
      }),
    );
    this.parcelStatus.transitionListeners.addListener(async ({ parcel, event: { deviceTime } }) => {
      // `paid_out` has no event: it concerns only the driver.
      const event = conversationEventEnum.enumValues.find((value) => value === parcel.status);
      if (event && hasBooking(parcel)) {
        await this.appendEvents([
          {
            parcel,
            driverId: parcel.driverId,
            event,
            priceCents: parcel.agreedPriceCents,
            details: deviceTime ? await this.getHandoverDetails(parcel.id) : undefined,
          },
        ]);
      }
    });
  }

  private async getHandoverDetails(parcelId: string): Promise<EventDetails> {
    const events = await this.parcels.listEvents(parcelId);
    return { occurredAt: events.at(-1)?.occurredAt.toISOString() };
  }

  /** A proposal is unread until `recipientId` has seen it in the chat, or it is no longer open. */
  private async appendProposalEvent(
    status: ProposalStatus,
    recipientId: string,
    content: EventContent,
  ): Promise<void> {
    if (status === 'open') {
      await this.appendEvents([{ ...content, recipientId }]);
    } else {
      await this.appendEvents([content]);
      await this.repository.markEventsRead({ ...content, recipientId }, this.clock.now());
    }
  }

  private async appendEvents(contents: EventContent[]): Promise<void> {
    const events = contents.map((content) => ({ ...content, messageId: randomUUID() }));
    await this.repository.insertEvents(events, this.clock.now());
    await this.messages.publishMessages(
      events.map(({ messageId, parcel, driverId }) => ({
        messageId,
        userIds: [parcel.senderId, driverId],
      })),
    );
  }
}
