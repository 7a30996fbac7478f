import type { CalendarDate } from '../../common/calendar.js';
import { roundCoordinates } from '../../common/coordinates.js';
import type { ParcelRow } from '../../database/schema/parcels.js';
import type { UserRow } from '../../database/schema/users.js';
import { toPublicUser } from '../users/users.views.js';
import { getReadableTitle, isReadable, type TitledParcel } from './parcel-access.js';
import type { ViewedParcel } from './parcels.repository.js';
import type { ParcelDetail, ParcelListing, ParcelSummary } from './parcels.schemas.js';
import { getViewerRole, listAllowedActions } from './rules/allowed-actions.js';
import { canCarryItem, countItems } from './rules/item-size.js';
import { formatReference } from './rules/reference.js';
import { CO2_SAVED_PER_DELIVERY_KG } from './rules/transitions.js';
import type { SummaryRow } from './summary-columns.js';

export function toParcelSummary(parcel: SummaryRow): ParcelSummary {
  return {
    id: parcel.id,
    reference: formatReference(parcel),
    version: parcel.version,
    status: parcel.status,
    title: parcel.title,
    photoId: parcel.photoIds[0] ?? null,
    preset: parcel.items.find((item) => item.preset)?.preset ?? null,
    itemCount: countItems(parcel.items),
    sizeClass: parcel.sizeClass,
    weightKg: parcel.weightKg,
    fragile: parcel.fragile,
    urgent: parcel.urgent,
    pickupTown: parcel.pickup.townName,
    dropTown: parcel.drop.townName,
    distanceKm: Math.round(parcel.distanceKm),
    durationMinutes: Math.round(parcel.durationMinutes),
    windowStart: parcel.windowStart,
    windowEnd: parcel.windowEnd,
    suggestedPriceCents: parcel.suggestedPriceCents,
  };
}

/** For a chat, an offer or a ticket, which its user keeps after the listing is taken down. */
export function toReadableSummary(
  parcel: SummaryRow & TitledParcel,
  userId: string,
): ParcelSummary {
  const summary = { ...toParcelSummary(parcel), title: getReadableTitle(parcel, userId) };
  return isReadable(parcel, userId) ? summary : { ...summary, photoId: null };
}

export function toParcelListing(parcel: ParcelRow): ParcelListing {
  return {
    ...toParcelSummary(parcel),
    description: parcel.description,
    photoIds: parcel.photoIds,
    lengthCm: parcel.lengthCm,
    widthCm: parcel.widthCm,
    heightCm: parcel.heightCm,
    volumeM3: parcel.volumeM3,
    items: parcel.items,
    co2SavedKg: CO2_SAVED_PER_DELIVERY_KG,
  };
}

export function toParcelDetail(
  viewedParcel: ViewedParcel,
  viewer: UserRow,
  today: CalendarDate,
): ParcelDetail {
  const { parcel, sender } = viewedParcel;
  return {
    ...toParcelListing(parcel),
    // The response schema keeps only the public fields of each stop.
    pickup: parcel.pickup,
    drop: parcel.drop,
    pickupPosition: roundCoordinates(parcel.pickup),
    dropPosition: roundCoordinates(parcel.drop),
    sender: toPublicUser(sender),
    viewerRole: getViewerRole(parcel, viewer.id),
    isSenderBlocked: viewedParcel.relationship.isCounterpartBlocked,
    fitsVehicle: viewer.vehicle && canCarryItem(viewer.vehicle, parcel),
    allowedActions: listAllowedActions(viewedParcel, today),
  };
}
