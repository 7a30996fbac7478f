import { Injectable } from '@nestjs/common';

import { toCalendarDate } from '../../common/calendar.js';
import { Clock } from '../../common/clock.js';
import { projectCoordinates } from '../../common/coordinates.js';
import type { ParcelRow } from '../../database/schema/parcels.js';
import { canCarryItem } from '../parcels/rules/item-size.js';
import { getParcelEnds } from '../search/corridor.js';
import { isAlongCorridor } from '../search/corridor-rule.js';
import { DetoursService } from '../search/detours.service.js';
import { toPublicUser } from '../users/users.views.js';
import type { MatchingDriver, PublicTrip } from './invitations.schemas.js';
import { MatchingDriversRepository, type VisibleAlert } from './matching-drivers.repository.js';

/** Of each kind: those who go this way, and those who have delivered for the sender. */
const MAX_DRIVER_COUNT = 20;
/** The newest alerts fill the list on a busy route. More are read when too few of them match. */
const CANDIDATE_LIMITS = [200, 2000];
const MIN_MATCH_COUNT = 5;
/** Each match costs a detour. */
const MAX_MATCH_COUNT = 60;

@Injectable()
export class MatchingDriversService {
  constructor(
    private readonly repository: MatchingDriversRepository,
    private readonly detours: DetoursService,
    private readonly clock: Clock,
  ) {}

  /** Lists who can be invited to `parcel`, or has been: known drivers first, then by detour. */
  async listDrivers(parcel: ParcelRow, invitedDriverIds: string[]): Promise<MatchingDriver[]> {
    const tripsByDriverId = await this.findMatchingTrips(parcel);
    const pastDriverIds = await this.repository.listPastDriverIds(
      parcel.senderId,
      MAX_DRIVER_COUNT,
    );
    const drivers = await this.repository.listReachableDrivers(parcel, [
      ...[...tripsByDriverId.keys()].slice(0, MAX_DRIVER_COUNT),
      ...pastDriverIds,
      ...invitedDriverIds,
    ]);
    return drivers
      .map((driver) => ({
        driver: toPublicUser(driver),
        trip: tripsByDriverId.get(driver.id) ?? null,
        hasDeliveredBefore: pastDriverIds.includes(driver.id),
        isInvited: invitedDriverIds.includes(driver.id),
      }))
      .sort(
        (first, second) =>
          Number(second.hasDeliveredBefore) - Number(first.hasDeliveredBefore) ||
          compareTrips(first, second),
      );
  }

  /** Returns the best visible trip of each driver whose vehicle fits, shortest detour first. */
  private async findMatchingTrips(parcel: ParcelRow): Promise<Map<string, PublicTrip>> {
    const alerts = await this.listMatchingAlerts(parcel);
    const computeDetour = this.detours.createParcelCalculator(getParcelEnds(parcel));
    const matches = alerts.map(({ userId, publicRoute, weekdays, date }) => {
      // A detour from the alert's own positions or stops would let a sender locate them.
      const { origin, destination, leg } = publicRoute;
      const straightLine = [origin, destination].map(projectCoordinates);
      const detour = leg && computeDetour({ straightLine, legs: [leg] });
      const trip = {
        originTown: origin.label,
        destinationTown: destination.label,
        weekdays,
        date,
        detourMinutes: detour && Math.round(detour.durationMinutes),
      };
      return { userId, trip };
    });

    const tripsByDriverId = new Map<string, PublicTrip>();
    for (const { userId, trip } of matches.sort(compareTrips)) {
      tripsByDriverId.set(userId, tripsByDriverId.get(userId) ?? trip);
    }
    return tripsByDriverId;
  }

  private async listMatchingAlerts(parcel: ParcelRow): Promise<VisibleAlert[]> {
    const today = toCalendarDate(this.clock.now());
    const ends = getParcelEnds(parcel);
    let alerts: VisibleAlert[] = [];
    for (const limit of CANDIDATE_LIMITS) {
      const candidates = await this.repository.listCandidateAlerts(parcel, today, limit);
      alerts = candidates.filter(
        (alert) =>
          alert.vehicle && canCarryItem(alert.vehicle, parcel) && isAlongCorridor(alert, ends),
      );
      if (alerts.length >= MIN_MATCH_COUNT || candidates.length < limit) {
        break;
      }
    }
    return alerts.slice(0, MAX_MATCH_COUNT);
  }
}

/** An unknown detour comes last. */
function compareTrips(
  first: Pick<MatchingDriver, 'trip'>,
  second: Pick<MatchingDriver, 'trip'>,
): number {
  return (
    (first.trip?.detourMinutes ?? Number.MAX_SAFE_INTEGER) -
    (second.trip?.detourMinutes ?? Number.MAX_SAFE_INTEGER)
  );
}
