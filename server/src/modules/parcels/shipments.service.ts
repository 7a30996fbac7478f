import { Injectable } from '@nestjs/common';

import { type CalendarDate, toCalendarDate } from '../../common/calendar.js';
import { Clock } from '../../common/clock.js';
import { type Page, toPage } from '../../common/pagination.js';
import { PaymentsService } from '../payments/payments.service.js';
import { UsersRepository } from '../users/users.repository.js';
import { toPublicUser } from '../users/users.views.js';
import { assertRole, type BookedParcel, hasBooking } from './parcel-access.js';
import { ParcelsRepository, type ViewedParcel } from './parcels.repository.js';
import { toParcelListing, toParcelSummary } from './parcels.views.js';
import { listAllowedActions } from './rules/allowed-actions.js';
import { IN_PROGRESS_STATUSES, TRACKABLE_STATUSES } from './rules/transitions.js';
import type { Shipment, ShipmentQuery, ShipmentSummary } from './shipments.schemas.js';

/** Parcels as their sender sees them. */
@Injectable()
export class ShipmentsService {
  constructor(
    private readonly parcels: ParcelsRepository,
    private readonly users: UsersRepository,
    private readonly payments: PaymentsService,
    private readonly clock: Clock,
  ) {}

  async listShipments(senderId: string, query: ShipmentQuery): Promise<Page<ShipmentSummary>> {
    const today = toCalendarDate(this.clock.now());
    const rows = await this.parcels.listSentParcels(senderId, query);
    return toPage(rows, query, (row) => toShipmentSummary(row, today));
  }

  async getShipment(senderId: string, parcelId: string): Promise<Shipment> {
    const viewedParcel = await this.parcels.getViewedParcel(parcelId, senderId);
    const { parcel } = viewedParcel;
    assertRole(parcel, senderId, 'sender');
    return {
      ...toParcelListing(parcel),
      ...toShipmentSummary(viewedParcel, toCalendarDate(this.clock.now())),
      pickup: parcel.pickup,
      drop: parcel.drop,
      coverLevelCents: parcel.coverLevelCents,
      copyParcelId: parcel.copyParcelId,
      booking: hasBooking(parcel) ? await this.getBooking(parcel) : null,
      events: await this.parcels.listEvents(parcelId),
    };
  }

  private async getBooking(parcel: BookedParcel): Promise<Shipment['booking']> {
    const driver = await this.users.getUser(parcel.driverId);
    return {
      driver: toPublicUser(driver),
      driverPhone: IN_PROGRESS_STATUSES.includes(parcel.status) ? driver.phone : null,
      vehicle: TRACKABLE_STATUSES.includes(parcel.status) ? driver.vehicle : null,
      quote: await this.payments.getPaidQuote(parcel),
      pickupCode: parcel.pickupCode,
      deliveryCode: parcel.deliveryCode,
    };
  }
}

function toShipmentSummary(viewedParcel: ViewedParcel, today: CalendarDate): ShipmentSummary {
  const { parcel, pendingOfferCount } = viewedParcel;
  return {
    ...toParcelSummary(parcel),
    pendingOfferCount,
    agreedPriceCents: parcel.agreedPriceCents,
    pickupDate: parcel.pickupDate,
    pickupSlot: parcel.pickupSlot,
    deliveryDate: parcel.deliveryDate,
    deliverySlot: parcel.deliverySlot,
    hasProposalToAnswer: viewedParcel.hasProposalToAnswer,
    completionDeadlineAt: parcel.completionDeadlineAt,
    allowedActions: listAllowedActions(viewedParcel, today),
  };
}
