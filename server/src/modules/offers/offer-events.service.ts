import { Injectable } from '@nestjs/common';

import { toCalendarDate } from '../../common/calendar.js';
import { Clock } from '../../common/clock.js';
import { Listeners } from '../../common/listeners.js';
import { getOnlyRow } from '../../database/database.js';
import type { OfferRow } from '../../database/schema/offers.js';
import type { ParcelRow } from '../../database/schema/parcels.js';
import { NotificationsService } from '../notifications/notifications.service.js';
import { ParcelsRepository } from '../parcels/parcels.repository.js';
import { isOpenForOffers } from '../parcels/rules/window.js';
import { RealtimeService } from '../realtime/realtime.service.js';
import {
  type OfferEvent,
  type OfferEventType,
  type OfferWithParcel,
  STATUS_BY_OFFER_EVENT,
} from './offer-event.js';
import { createOfferNotifications, createReopeningNotification } from './offers.notifications.js';
import { type OfferColumns, OffersRepository } from './offers.repository.js';
import { PriceProposalEventsService } from './price-proposal-events.service.js';

/** Changes an offer's status and notifies its parties. Callers hold the parcel's row lock. */
@Injectable()
export class OfferEventsService {
  readonly eventListeners = new Listeners<OfferEvent>();

  constructor(
    private readonly repository: OffersRepository,
    private readonly proposalEvents: PriceProposalEventsService,
    private readonly parcels: ParcelsRepository,
    private readonly notifications: NotificationsService,
    private readonly realtime: RealtimeService,
    private readonly clock: Clock,
  ) {}

  /** Locks the offer's parcel, then reads the offer again: it may have changed during the wait. */
  async lockOffer(offerId: string): Promise<OfferWithParcel> {
    const { parcelId } = await this.repository.getOffer(offerId);
    const parcel = await this.parcels.lockParcel(parcelId);
    return { parcel, offer: await this.repository.getOffer(offerId) };
  }

  async applyEvent(
    { type, offer, parcel }: OfferEvent,
    changes?: Partial<OfferColumns>,
  ): Promise<OfferRow> {
    const changedOffer = getOnlyRow(await this.applyEventToOffers(type, [offer], parcel, changes));
    const isParcelReopened =
      offer.status === 'accepted' && isOpenForOffers(parcel, toCalendarDate(this.clock.now()));
    if (isParcelReopened) {
      await this.announceReopening(
        parcel,
        await this.repository.listDeclinedDriverIds({ offer, parcel }),
      );
    }
    return changedOffer;
  }

  async applyEventToOffers(
    type: OfferEventType,
    offers: OfferRow[],
    parcel: ParcelRow,
    changes?: Partial<OfferColumns>,
  ): Promise<OfferRow[]> {
    if (offers.length === 0) {
      return [];
    }
    for (const offer of offers) {
      await this.proposalEvents.closeOpenProposal({ offer, parcel }, 'lapsed');
    }
    const changedOffers = await this.repository.updateOffers(
      offers.map(({ id }) => id),
      { status: STATUS_BY_OFFER_EVENT[type], paymentDeadlineAt: null, ...changes },
    );
    await this.publishEvents(type, changedOffers, parcel);
    return changedOffers;
  }

  async publishEvents(type: OfferEventType, offers: OfferRow[], parcel: ParcelRow): Promise<void> {
    const events = offers.map((offer) => ({ type, offer, parcel }));
    for (const event of events) {
      await this.eventListeners.emitEvent(event);
    }
    await this.notifications.sendNotifications(events.flatMap(createOfferNotifications));
    await this.realtime.publishChange({ resource: 'parcel', id: parcel.id }, [
      parcel.senderId,
      ...offers.map(({ driverId }) => driverId),
    ]);
  }

  /** Tells `driverIds` that they can offer on `parcel` again. */
  async announceReopening(parcel: ParcelRow, driverIds: string[]): Promise<void> {
    await this.notifications.sendNotifications(
      driverIds.map((driverId) => createReopeningNotification(driverId, parcel)),
    );
    await this.realtime.publishChange({ resource: 'parcel', id: parcel.id }, driverIds);
  }
}
