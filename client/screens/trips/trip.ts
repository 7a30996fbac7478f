import type { CalendarDate, OfferOutcome, ParcelSummary } from '@api/types.gen';
import type { NamedPosition } from '@/constants/routes';

export interface Trip {
  origin: NamedPosition;
  destination: NamedPosition;
  date: CalendarDate;
  maxDetourKm: number;
}

export interface ParcelOutcome extends Pick<OfferOutcome, 'refusal'> {
  parcel: ParcelSummary;
}
