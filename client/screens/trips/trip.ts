import type { CalendarDate, OfferOutcome, ParcelSummary, RouteEnd } from '@api/types.gen';

export interface Trip {
  origin: RouteEnd;
  stops: RouteEnd[];
  destination: RouteEnd;
  date: CalendarDate;
  /** `HH:mm`. */
  departureTime: string;
  maxDetourMinutes: number;
}

/** The prices that the driver has typed, in cents, by parcel id. */
export type EditedPrices = Record<string, number>;

export interface ParcelOutcome extends Pick<OfferOutcome, 'refusal'> {
  parcel: ParcelSummary;
  priceCents: number;
}

export function getOfferPriceCents(parcel: ParcelSummary, prices: EditedPrices): number {
  return prices[parcel.id] ?? parcel.suggestedPriceCents;
}

export function reverseTrip(trip: Trip): Trip {
  return {
    ...trip,
    origin: trip.destination,
    stops: [...trip.stops].reverse(),
    destination: trip.origin,
  };
}
