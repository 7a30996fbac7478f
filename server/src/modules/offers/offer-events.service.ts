import { Injectable } from '@nestjs/common';

import { toCalendarDate } from '../../common/calendar.js';
import { Clock } from '../../common/clock.js';
import { Listeners } from '../../common/listeners.js';
import type { OfferRow } from '../../database/schema/offers.js';
import { NotificationsService } from '../notifications/notifications.service.js';
import { ParcelsRepository } from '../parcels/parcels.repository.js';
import { isOpenForOffers } from '../parcels/rules/window.js';
import { RealtimeService } from '../realtime/realtime.service.js';
import { type OfferEvent, type OfferWithParcel, STATUS_BY_OFFER_EVENT } from './offer-event.js';
import { createOfferNotifications, createReopeningNotification } from './offers.notifications.js';
import { type OfferColumns, OffersRepository } from './offers.repository.js';

/** Changes an offer's status and tells those concerned. Callers hold the parcel's row lock. */
@Injectable()
export class OfferEventsService {
  readonly eventListeners = new Listeners<OfferEvent>();

  constructor(
    private readonly repository: OffersRepository,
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
    changes: Partial<OfferColumns> = {},
  ): Promise<OfferRow> {
    const changedOffer = await this.repository.updateOffer(offer.id, {
      status: STATUS_BY_OFFER_EVENT[type],
      paymentDeadlineAt: null,
      ...changes,
    });
    await this.publishEvent({ type, offer: changedOffer, parcel });

    const isParcelReopened =
      offer.status === 'accepted' && isOpenForOffers(parcel, toCalendarDate(this.clock.now()));
    if (isParcelReopened) {
      await this.notifyDeclinedDrivers({ offer, parcel });
    }
    return changedOffer;
  }

  async publishEvent(event: OfferEvent): Promise<void> {
    const { offer, parcel } = event;
    await this.eventListeners.emitEvent(event);
    await this.notifications.sendNotifications(createOfferNotifications(event));
    await this.realtime.publishChange({ resource: 'parcel', id: parcel.id }, [
      parcel.senderId,
      offer.driverId,
    ]);
  }

  /** Tells the drivers who were declined for `offer` that they can offer again. */
  private async notifyDeclinedDrivers({ offer, parcel }: OfferWithParcel): Promise<void> {
    const driverIds = (await this.repository.listOffersDeclinedFor(offer)).map(
      ({ driverId }) => driverId,
    );
    await this.notifications.sendNotifications(
      driverIds.map((driverId) => createReopeningNotification(driverId, parcel)),
    );
    await this.realtime.publishChange({ resource: 'parcel', id: parcel.id }, driverIds);
  }
}
