import { Injectable } from '@nestjs/common';

import { type CalendarDate, toCalendarDate } from '../../common/calendar.js';
import { Clock } from '../../common/clock.js';
import { ApiError } from '../../common/errors/api-error.js';
import { createValidationError } from '../../common/errors/validation-error.js';
import type { HandoverAction } from '../../database/schema/handovers.js';
import type { ParcelRow } from '../../database/schema/parcels.js';
import type { UserRow, Vehicle } from '../../database/schema/users.js';
import { isDoorOpen, listOpenSlots } from '../parcels/rules/door-hours.js';
import type { RoadLegMatrix } from '../routing/leg-matrix.js';
import { RoutingService } from '../routing/routing.service.js';
import { MAX_CORRIDOR_KM } from '../search/search.schemas.js';
import { SearchService } from '../search/search.service.js';
import { addBookings } from './rules/booked-trip.js';
import {
  computeTimetable,
  createHandoverStop,
  createWaypointStop,
  END_BY_ACTION,
  type Itinerary,
  sumLoads,
  type TripStop,
} from './rules/itinerary.js';
import { parseTimeOfDay, toMinuteOfDay, toPeriod } from './rules/time-of-day.js';
import type { Candidate } from './rules/trip-plan.js';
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
    const { itinerary } = bookedTrip;
    legs.restrictToDetours(
      itinerary.stops.map((stop) => stop.pointIndex),
      maxDetourMinutes,
    );
    const plan = planTrip(
      {
        itinerary,
        timetable: computeTimetable(itinerary),
        capacity: { volumeM3: vehicle.maxVolumeM3, weightKg: vehicle.maxLoadKg },
        maxDetourMinutes,
        maxDetourKm,
      },
      parcels.map((parcel) => createCandidate(legs, parcel, date)),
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
    return parcels.filter(
      ({ id, pickup, drop }) =>
        !skippedIds.has(id) && isDoorOpen(pickup.hours, date) && isDoorOpen(drop.hours, date),
    );
  }
}

function createCandidate(
  legs: RoadLegMatrix,
  parcel: ParcelRow,
  date: CalendarDate,
): Candidate<ParcelRow> {
  const createStop = (action: HandoverAction): TripStop<ParcelRow> => {
    const openSlots = listOpenSlots(parcel[END_BY_ACTION[action]].hours, date);
    return createHandoverStop(legs, { parcel, action }, openSlots.map(toPeriod));
  };
  const [pickup, delivery] = [createStop('pickup'), createStop('delivery')];
  const { distanceKm, durationMinutes } = parcel;
  legs.setLeg(pickup.pointIndex, delivery.pointIndex, { distanceKm, durationMinutes });
  return { parcel, stops: [pickup, delivery] };
}
