import { Injectable } from '@nestjs/common';

import { type CalendarDate, toCalendarDate } from '../../common/calendar.js';
import { Clock } from '../../common/clock.js';
import { measureDistanceKm } from '../../common/coordinates.js';
import { ApiError, type ErrorBody } from '../../common/errors/api-error.js';
import { createValidationError } from '../../common/errors/validation-error.js';
import type { ParcelRow } from '../../database/schema/parcels.js';
import type { UserRow } from '../../database/schema/users.js';
import { OffersService } from '../offers/offers.service.js';
import type { BookedParcel } from '../parcels/parcel-access.js';
import { projectSearchPosition } from '../search/corridor.js';
import { SearchService } from '../search/search.service.js';
import { planTrip, type Trip } from './trip-planner.js';
import { TripsRepository } from './trips.repository.js';
import type {
  DeliveryDay,
  OfferOutcome,
  TripForm,
  TripOffersForm,
  TripPlan,
} from './trips.schemas.js';
import { toDeliveryDay, toTripPlan } from './trips.views.js';

@Injectable()
export class TripsService {
  constructor(
    private readonly repository: TripsRepository,
    private readonly search: SearchService,
    private readonly offers: OffersService,
    private readonly clock: Clock,
  ) {}

  async planTrip(driver: UserRow, form: TripForm): Promise<TripPlan> {
    if (!driver.vehicle) {
      throw new ApiError('vehicle_missing', `User ${driver.id} has no vehicle.`);
    }
    if (form.date < toCalendarDate(this.clock.now())) {
      throw createValidationError([{ field: 'date', code: 'date_in_past' }]);
    }
    const trip = {
      origin: projectSearchPosition(form.origin),
      destination: projectSearchPosition(form.destination),
      maxDetourKm: form.maxDetourKm,
      vehicle: driver.vehicle,
    };
    const candidates = await this.findCandidates(driver.id, form, computeReachKm(trip));
    return toTripPlan(planTrip(trip, candidates));
  }

  /** Each offer has a transaction of its own, so a refusal rolls back no other. */
  async sendOffers(driverId: string, { offers }: TripOffersForm): Promise<OfferOutcome[]> {
    const outcomes: OfferOutcome[] = [];
    for (const { parcelId, ...form } of offers) {
      const refusal = await this.offers
        .createOffer(driverId, parcelId, form)
        .then(() => null, toRefusal);
      outcomes.push({ parcelId, refusal });
    }
    return outcomes;
  }

  async listDeliveryDays(driverId: string): Promise<DeliveryDay[]> {
    const today = toCalendarDate(this.clock.now());
    const parcels = await this.repository.listUndeliveredParcels(driverId);
    const dates = new Set(parcels.map((parcel) => getDueDate(parcel, today)));
    return [...dates].sort().map((date) =>
      toDeliveryDay(
        date,
        parcels.filter((parcel) => getDueDate(parcel, today) === date),
      ),
    );
  }

  private async findCandidates(
    driverId: string,
    { origin, destination, date, excludedParcelIds }: TripForm,
    corridorKm: number,
  ): Promise<ParcelRow[]> {
    const parcels = await this.search.listParcelsAlongRoute(driverId, {
      waypoints: [origin, destination],
      corridorKm,
      date,
      maxDetourMinutes: Infinity,
    });
    const unofferableIds = await this.repository.listUnofferableIds(
      driverId,
      parcels.map(({ id }) => id),
    );
    const skippedIds = new Set([...excludedParcelIds, ...unofferableIds]);
    return parcels.filter((parcel) => !skippedIds.has(parcel.id));
  }
}

/** The points within the detour limit form an ellipse around the route; this is its half-width. */
function computeReachKm({ origin, destination, maxDetourKm }: Trip): number {
  const lengthKm = measureDistanceKm(origin, destination);
  return Math.sqrt((lengthKm + maxDetourKm) ** 2 - lengthKm ** 2) / 2;
}

/** A parcel that is on board or overdue is today's work, whatever date was agreed. */
function getDueDate({ status, pickupDate }: BookedParcel, today: CalendarDate): CalendarDate {
  return status === 'booked' && pickupDate > today ? pickupDate : today;
}

function toRefusal(error: unknown): ErrorBody {
  if (error instanceof ApiError) {
    return error.body;
  }
  throw error;
}
