import type * as Api from '@api/types.gen';

// The fields that version 1 stored. Never add one: a new required field of the API must fail to
// compile in `version-2-responses.ts` until it has a value there.

export type PublicUser = Pick<
  Api.PublicUser,
  | 'id'
  | 'displayName'
  | 'photoId'
  | 'accountType'
  | 'vehicleType'
  | 'ratingAvg'
  | 'ratingCount'
  | 'deliveryCount'
  | 'shipmentCount'
  | 'co2SavedKg'
  | 'createdAt'
>;

type Vehicle = Pick<Api.Vehicle, 'type' | 'maxLengthCm' | 'maxVolumeM3' | 'maxLoadKg'>;

export type Account = PublicUser &
  Pick<
    Api.Account,
    'email' | 'phone' | 'companyId' | 'locale' | 'isAgent' | 'isSuspended' | 'isProfileComplete'
  > & { vehicle: Vehicle | null };

export type ParcelSummary = Pick<
  Api.ParcelSummary,
  | 'id'
  | 'status'
  | 'title'
  | 'photoId'
  | 'sizeClass'
  | 'weightKg'
  | 'fragile'
  | 'urgent'
  | 'pickupTown'
  | 'dropTown'
  | 'distanceKm'
  | 'windowStart'
  | 'windowEnd'
  | 'suggestedPriceCents'
>;

export type PrivateStop = Pick<
  Api.PrivateStop,
  | 'townName'
  | 'floor'
  | 'hasLift'
  | 'hasCarryingHelp'
  | 'placeId'
  | 'postcode'
  | 'addressLine'
  | 'latitude'
  | 'longitude'
  | 'isApproximate'
  | 'contactName'
  | 'contactPhone'
  | 'instructions'
>;

export type ParcelEvent = Pick<
  Api.ParcelEvent,
  'status' | 'actorRole' | 'reason' | 'photoId' | 'createdAt'
>;

type ParcelDetails = Pick<
  Api.Shipment,
  'description' | 'photoIds' | 'lengthCm' | 'widthCm' | 'heightCm' | 'co2SavedKg'
> & { events: ParcelEvent[] };

type Stops = { pickup: PrivateStop; drop: PrivateStop };

type RouteAccess = Stops & Pick<Api.RouteAccess, 'senderPhone' | 'pickupCode'>;

export type RouteSheet = ParcelSummary &
  ParcelDetails &
  Pick<
    Api.RouteSheet,
    | 'agreedPriceCents'
    | 'pickupDate'
    | 'codeLockedUntil'
    | 'isCodeBlocked'
    | 'completionDeadlineAt'
    | 'allowedActions'
  > & { sender: PublicUser; access: RouteAccess | null };

export type ShipmentSummary = ParcelSummary &
  Pick<
    Api.ShipmentSummary,
    | 'pendingOfferCount'
    | 'agreedPriceCents'
    | 'pickupDate'
    | 'completionDeadlineAt'
    | 'allowedActions'
  >;

type Quote = Pick<
  Api.Quote,
  'priceCents' | 'serviceFeeCents' | 'coverFeeCents' | 'coverLevelCents' | 'totalCents'
>;

export type Booking = Pick<Api.Booking, 'driverPhone' | 'pickupCode' | 'deliveryCode'> & {
  driver: PublicUser;
  quote: Quote;
};

export type Shipment = ShipmentSummary &
  ParcelDetails &
  Stops & { coverLevelCents: number; booking: Booking | null };

export type Offer = Pick<
  Api.Offer,
  'id' | 'parcelId' | 'status' | 'priceCents' | 'pickupDate' | 'paymentDeadlineAt' | 'createdAt'
>;

export type Delivery = Pick<Api.Delivery, 'isBooked' | 'canReview'> & {
  offer: Offer;
  parcel: ParcelSummary;
};
