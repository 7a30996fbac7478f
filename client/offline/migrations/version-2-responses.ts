import type * as Api from '@api/types.gen';
import type * as V1 from './version-1-responses';

// Each function gives a neutral value to the fields that version 1 did not store. The first
// refetch replaces them.

const DAY_ONLY_SCHEDULE = { pickupSlot: null, deliveryDate: null, deliverySlot: null };

export function upgradeAccount(account: V1.Account): Api.Account {
  return { ...account, ...upgradeUser(account), profileVersion: 1 };
}

export function upgradeRouteSheet(sheet: V1.RouteSheet): Api.RouteSheet {
  const { access } = sheet;
  return {
    ...sheet,
    ...upgradeParcelSummary(sheet),
    ...toSingleItem(sheet),
    ...DAY_ONLY_SCHEDULE,
    sender: upgradeUser(sheet.sender),
    access: access && {
      ...access,
      pickup: upgradeStop(access.pickup),
      drop: upgradeStop(access.drop),
    },
    events: sheet.events.map(upgradeEvent),
  };
}

export function upgradeShipment(shipment: V1.Shipment): Api.Shipment {
  return {
    ...shipment,
    ...upgradeShipmentSummary(shipment),
    ...toSingleItem(shipment),
    copyParcelId: null,
    pickup: upgradeStop(shipment.pickup),
    drop: upgradeStop(shipment.drop),
    booking: shipment.booking && upgradeBooking(shipment.booking),
    events: shipment.events.map(upgradeEvent),
  };
}

export function upgradeShipmentSummary(shipment: V1.ShipmentSummary): Api.ShipmentSummary {
  return {
    ...shipment,
    ...upgradeParcelSummary(shipment),
    ...DAY_ONLY_SCHEDULE,
    hasProposalToAnswer: false,
  };
}

export function upgradeDelivery(delivery: V1.Delivery): Api.Delivery {
  return {
    ...delivery,
    offer: upgradeOffer(delivery.offer),
    earningCents: delivery.offer.priceCents,
    schedule: { ...DAY_ONLY_SCHEDULE, pickupDate: delivery.offer.pickupDate },
    hasProposalToAnswer: false,
    parcel: upgradeParcelSummary(delivery.parcel),
  };
}

function upgradeBooking(booking: V1.Booking): Api.Booking {
  return { ...booking, driver: upgradeUser(booking.driver), vehicle: null };
}

function upgradeParcelSummary(parcel: V1.ParcelSummary): Api.ParcelSummary {
  return {
    ...parcel,
    reference: '',
    version: 1,
    preset: null,
    itemCount: 1,
    // 60 km/h along the straight line that version 1 measured.
    durationMinutes: parcel.distanceKm,
  };
}

function upgradeOffer(offer: V1.Offer): Api.Offer {
  return {
    ...offer,
    ...DAY_ONLY_SCHEDULE,
    version: 1,
    priceProposal: null,
    remainingProposalCount: 0,
  };
}

function upgradeStop(stop: V1.PrivateStop): Api.PrivateStop {
  return { ...stop, hours: [] };
}

function upgradeUser(user: V1.PublicUser): Api.PublicUser {
  return { ...user, hasProBadge: false, isIdentityVerified: false };
}

function upgradeEvent(event: V1.ParcelEvent): Api.ParcelEvent {
  return { ...event, occurredAt: event.createdAt, reasonCode: null };
}

function toSingleItem(
  parcel: V1.Shipment | V1.RouteSheet,
): Pick<Api.Shipment, 'items' | 'volumeM3'> {
  const { title, lengthCm, widthCm, heightCm, weightKg } = parcel;
  return {
    items: [{ name: title, preset: null, lengthCm, widthCm, heightCm, weightKg, quantity: 1 }],
    volumeM3: (lengthCm * widthCm * heightCm) / 1_000_000,
  };
}
