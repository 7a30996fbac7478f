import { Injectable } from '@nestjs/common';

import { toCalendarDate } from '../../common/calendar.js';
import { Clock } from '../../common/clock.js';
import { projectCoordinates } from '../../common/coordinates.js';
import type { ParcelRow } from '../../database/schema/parcels.js';
import { matchesAlert } from '../alerts/alert-rule.js';
import { collectMatches } from '../alerts/collect-matches.js';
import { getParcelEnds } from '../search/corridor.js';
import { DetoursService } from '../search/detours.service.js';
import { toPublicUser } from '../users/users.views.js';
import type { MatchingDriver, PublicTrip } from './invitations.schemas.js';
import { MatchingDriversRepository, type VisibleAlert } from './matching-drivers.repository.js';

/** Of each kind: those who go this way, and those who have delivered for the sender. */
const MAX_DRIVER_COUNT = 20;
/** More alerts are read until there are this many drivers, as many as a parcel can invite. */
const MIN_DRIVER_COUNT = 10;
const INITIAL_CANDIDATE_LIMIT = 80;

@Injectable()
export class MatchingDriversService {
  constructor(
    private readonly repository: MatchingDriversRepository,
    private readonly detours: DetoursService,
    private readonly clock: Clock,
  ) {}

  /** Lists who can be invited to `parcel`, or has been: known drivers first, then by detour. */
  async listDrivers(parcel: ParcelRow, invitedDriverIds: string[]): Promise<MatchingDriver[]> {
    const [tripsByDriverId, pastDriverIds] = await Promise.all([
      this.findMatchingTrips(parcel),
      this.repository.listPastDriverIds(parcel.senderId, MAX_DRIVER_COUNT),
    ]);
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

  /** Also true of a matching driver whom other alerts have displaced from `listDrivers`. */
  async canInviteDriver(parcel: ParcelRow, driverId: string): Promise<boolean> {
    const pastDriverIds = await this.repository.listPastDriverIds(
      parcel.senderId,
      MAX_DRIVER_COUNT,
    );
    const rows = pastDriverIds.includes(driverId)
      ? await this.repository.listReachableDrivers(parcel, [driverId])
      : await this.listMatchingAlerts(parcel, driverId);
    return rows.length > 0;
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

  private listMatchingAlerts(parcel: ParcelRow, driverId?: string): Promise<VisibleAlert[]> {
    const today = toCalendarDate(this.clock.now());
    const matchedParcel = { ...parcel, ...getParcelEnds(parcel) };
    return collectMatches({
      minDriverCount: MIN_DRIVER_COUNT,
      initialLimit: INITIAL_CANDIDATE_LIMIT,
      listCandidates: (limit) =>
        this.repository.listCandidateAlerts(parcel, today, { limit, driverId }),
      isMatch: (alert) => alert.vehicle !== null && matchesAlert(alert, matchedParcel),
    });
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
