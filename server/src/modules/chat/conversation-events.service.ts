import { Injectable, type OnModuleInit } from '@nestjs/common';

import { type ConversationEvent, conversationEventEnum } from '../../database/schema/chat.js';
import type { ParcelRow } from '../../database/schema/parcels.js';
import { OfferEventsService } from '../offers/offer-events.service.js';
import { hasBooking } from '../parcels/parcel-access.js';
import { ParcelStatusService } from '../parcels/parcel-status.service.js';
import { ConversationsRepository } from './conversations.repository.js';
import { MessagesService } from './messages.service.js';

/** Writes each change of an offer or a booking into the conversation of its driver. */
@Injectable()
export class ConversationEventsService implements OnModuleInit {
  constructor(
    private readonly conversations: ConversationsRepository,
    private readonly messages: MessagesService,
    private readonly offerEvents: OfferEventsService,
    private readonly parcelStatus: ParcelStatusService,
  ) {}

  onModuleInit(): void {
    this.offerEvents.eventListeners.addListener(({ offer, parcel }) =>
      this.appendEvent(parcel, offer.driverId, {
        event: `offer_${offer.status}`,
        priceCents: offer.priceCents,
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
    content: { event: ConversationEvent; priceCents: number },
  ): Promise<void> {
    const conversation = await this.conversations.upsertConversation(parcel, driverId);
    await this.messages.appendMessage(conversation, content);
  }
}
