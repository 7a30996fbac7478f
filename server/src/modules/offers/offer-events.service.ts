import { Injectable } from '@nestjs/common';

import { splitIntoBatches } from '../../common/arrays.js';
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
import { OffersRepository, type StatusDetails } from './offers.repository.js';
import { PriceProposalEventsService } from './price-proposal-events.service.js';

/** Building the statements for many more at once would delay other requests. */
const OFFERS_PER_BATCH = 50;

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
    details?: Partial<StatusDetails>,
  ): Promise<OfferRow> {
    const changedOffer = getOnlyRow(
      await this.applyEventToOffers(type, [{ offer, parcel }], details),
    );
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
    subjects: OfferWithParcel[],
    details?: Partial<StatusDetails>,
  ): Promise<OfferRow[]> {
    const changedOffers: OfferRow[] = [];
    for (const batch of splitIntoBatches(subjects, OFFERS_PER_BATCH)) {
      changedOffers.push(...(await this.applyEventToBatch(type, batch, details)));
    }
    return changedOffers;
  }

  async publishEvents(events: OfferEvent[]): Promise<void> {
    await this.eventListeners.emitEvents(events);
    await this.notifications.sendNotifications(events.flatMap(createOfferNotifications));
    await this.realtime.publishChanges(
      events.map(({ offer, parcel }) => ({
        change: { resource: 'parcel', id: parcel.id },
        userIds: [parcel.senderId, offer.driverId],
      })),
    );
  }

  /** Tells `driverIds` that they can offer on `parcel` again. */
  async announceReopening(parcel: ParcelRow, driverIds: string[]): Promise<void> {
    await this.notifications.sendNotifications(
      driverIds.map((driverId) => createReopeningNotification(driverId, parcel)),
    );
    await this.realtime.publishChange({ resource: 'parcel', id: parcel.id }, driverIds);
  }

  /** Apart from open price proposals, the number of statements does not depend on `subjects`. */
  private async applyEventToBatch(
    type: OfferEventType,
    subjects: OfferWithParcel[],
    details?: Partial<StatusDetails>,
  ): Promise<OfferRow[]> {
    const columns = {
      status: STATUS_BY_OFFER_EVENT[type],
      paymentDeadlineAt: null,
      declinedForOfferId: null,
      ...details,
    };
    const events: OfferEvent[] = [];
    for (const subject of subjects) {
      const offer = await this.proposalEvents.closeOpenProposal(subject, 'lapsed');
      events.push({ type, offer: { ...offer, ...columns }, parcel: subject.parcel });
    }
    await this.repository.updateStatuses(
      subjects.map(({ offer }) => offer.id),
      columns,
    );
    await this.publishEvents(events);
    return events.map(({ offer }) => offer);
  }
}
