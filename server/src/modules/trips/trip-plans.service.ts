import { Injectable } from '@nestjs/common';

import { toCalendarDate } from '../../common/calendar.js';
import { Clock } from '../../common/clock.js';
import { ApiError } from '../../common/errors/api-error.js';
import { createValidationError } from '../../common/errors/validation-error.js';
import type { ParcelRow } from '../../database/schema/parcels.js';
import type { UserRow, Vehicle } from '../../database/schema/users.js';
import { RoutingService } from '../routing/routing.service.js';
import { MAX_CORRIDOR_KM } from '../search/search.schemas.js';
import { SearchService } from '../search/search.service.js';
import { addBookings } from './rules/booked-trip.js';
import { listCandidates } from './rules/candidates.js';
import {
  computeTimetable,
  createWaypointStop,
  type Itinerary,
  sumLoads,
} from './rules/itinerary.js';
import { addNextMorning } from './rules/next-morning.js';
import { parseTimeOfDay, toMinuteOfDay } from './rules/time-of-day.js';
import { planTrip } from './rules/trip-planner.js';
import { TripsRepository } from './trips.repository.js';
import { MAX_DETOUR_MINUTES, type TripForm, type TripPlan } from './trips.schemas.js';
import { toTripPlan } from './trips.views.js';

@Injectable()
export class TripPlansService {
  constructor(
    private readonly repository: TripsRepository,
    private readonly search: SearchService,
    private readonly routing: RoutingService,
    private readonly clock: Clock,
  ) {}

  async planTrip({ id: driverId, vehicle }: UserRow, form: TripForm): Promise<TripPlan> {
    const today = toCalendarDate(this.clock.now());
    if (!vehicle) {
      throw new ApiError('vehicle_missing', `User ${driverId} has no vehicle.`);
    }
    if (form.date < today) {
      throw createValidationError([{ field: 'date', code: 'date_in_past' }]);
    }
    const { date, maxDetourMinutes = MAX_DETOUR_MINUTES, maxDetourKm = Infinity } = form;
    const [parcels, { bookings }, pendingOfferCount] = await Promise.all([
      this.findOpenParcels(driverId, vehicle, { ...form, maxDetourMinutes }),
      this.repository.listBookings(driverId, today),
      this.repository.countOpenOffers(driverId, date),
    ]);

    const legs = this.routing.createLegMatrix();
    const earliestMinute = date === today ? toMinuteOfDay(this.clock.now()) : 0;
    const waypoints: Itinerary<ParcelRow> = {
      legs,
      stops: [form.origin, ...form.stops, form.destination].map((position) =>
        createWaypointStop(legs, position),
      ),
      hasFixedStart: true,
      hasFixedEnd: true,
      departureMinute: Math.max(parseTimeOfDay(form.departureTime), earliestMinute),
      initialLoad: sumLoads([]),
    };
    const bookedTrip = addBookings(waypoints, bookings, date);
    const itinerary = addNextMorning(bookedTrip.itinerary);
    legs.restrictToDetours(
      itinerary.stops.map((stop) => stop.pointIndex),
      maxDetourMinutes,
    );
    const plan = await planTrip(
      {
        itinerary,
        timetable: computeTimetable(itinerary),
        capacity: { volumeM3: vehicle.maxVolumeM3, weightKg: vehicle.maxLoadKg },
        maxDetourMinutes,
        maxDetourKm,
      },
      listCandidates(legs, parcels, date),
    );
    const path = legs.tracePath(plan.itinerary.stops.map((stop) => stop.pointIndex));
    return { ...toTripPlan({ plan, bookedTrip, waypoints, date }), path, pendingOfferCount };
  }

  private async findOpenParcels(
    driverId: string,
    vehicle: Vehicle,
    form: TripForm & { maxDetourMinutes: number },
  ): Promise<ParcelRow[]> {
    const { date, maxDetourMinutes } = form;
    const parcels = await this.search.listParcelsAlongRoute(driverId, {
      waypoints: [form.origin, ...form.stops, form.destination],
      // Each kilometre away from the route takes at least a minute, there and back.
      corridorKm: Math.min(MAX_CORRIDOR_KM, maxDetourMinutes, form.maxDetourKm ?? Infinity),
      maxDetourMinutes,
      date,
      vehicle,
    });
    const unofferableIds = await this.repository.listUnofferableIds(
      driverId,
      parcels.map((parcel) => parcel.id),
    );
    const skippedIds = new Set([...form.excludedParcelIds, ...unofferableIds]);
    return parcels.filter(({ id }) => !skippedIds.has(id));
  }
}
