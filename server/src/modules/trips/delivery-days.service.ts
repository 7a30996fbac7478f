import { Injectable } from '@nestjs/common';

import { listAdjacentPairs } from '../../common/arrays.js';
import { type CalendarDate, toCalendarDate } from '../../common/calendar.js';
import { Clock } from '../../common/clock.js';
import { sumLegs } from '../routing/network/link-cost.js';
import { RoutingService } from '../routing/routing.service.js';
import { type Booking, findAgreedSlot } from './rules/booking-days.js';
import { listDayStops } from './rules/day-stops.js';
import { END_BY_ACTION, getPublicPosition } from './rules/itinerary.js';
import { TripsRepository } from './trips.repository.js';
import type { DeliveryDay, DeliveryDayPage } from './trips.schemas.js';
import { sumAgreedPrices, toTripStop } from './trips.views.js';

@Injectable()
export class DeliveryDaysService {
  constructor(
    private readonly repository: TripsRepository,
    private readonly routing: RoutingService,
    private readonly clock: Clock,
  ) {}

  async listDeliveryDays(driverId: string): Promise<DeliveryDayPage> {
    const now = this.clock.now();
    const { bookings, isTruncated } = await this.repository.listBookings(
      driverId,
      toCalendarDate(now),
    );
    const dates = bookings.flatMap(({ pickup, delivery }) =>
      pickup.doneAt ? [delivery.dueDate] : [pickup.dueDate, delivery.dueDate],
    );
    return {
      items: [...new Set(dates)].sort().map((date) => this.buildDay(bookings, date, now)),
      nextCursor: null,
      isTruncated,
    };
  }

  private buildDay(bookings: Booking[], date: CalendarDate, now: Date): DeliveryDay {
    const legs = this.routing.createLegMatrix();
    const stops = listDayStops(legs, bookings, date, now);
    const pointIndexes = stops.map((stop) => legs.addPoint(getPublicPosition(stop)));
    const { distanceKm } = sumLegs(
      listAdjacentPairs(pointIndexes).map((pair) => legs.getLeg(...pair)),
    );
    const deliveries = bookings.filter(({ delivery }) => delivery.dueDate === date);
    return {
      date,
      earningsCents: sumAgreedPrices(deliveries.map(({ parcel }) => parcel)),
      distanceKm: Math.round(distanceKm),
      path: legs.tracePath(pointIndexes),
      stops: stops.map((stop) => {
        const { parcel, action, isDone } = stop;
        // A parcel can complete on the day of its delivery, which ends access to its addresses.
        const isInProgress = parcel.status === 'booked' || parcel.status === 'picked_up';
        return {
          ...toTripStop(stop),
          slot: findAgreedSlot(parcel, action, date),
          addressLine: isInProgress ? parcel[END_BY_ACTION[action]].addressLine : '',
          isDone,
        };
      }),
    };
  }
}
