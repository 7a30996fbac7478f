import { Injectable, type OnModuleInit } from '@nestjs/common';

import { getItem } from '../../common/arrays.js';
import { type CalendarDate, toCalendarDate } from '../../common/calendar.js';
import { Clock } from '../../common/clock.js';
import { ApiError, createNotFoundError } from '../../common/errors/api-error.js';
import { createValidationError } from '../../common/errors/validation-error.js';
import { Database, getOnlyRow } from '../../database/database.js';
import type { AlertRow, PublicRoute } from '../../database/schema/alerts.js';
import type { UserRow } from '../../database/schema/users.js';
import { DeadlinesService } from '../jobs/deadlines.service.js';
import { RoutingService } from '../routing/routing.service.js';
import { assertRouteLength } from '../search/corridor.js';
import { RouteSearchService } from '../search/route-search.service.js';
import { UsersService } from '../users/users.service.js';
import { type AlertRoute, computeRouteColumns, listWaypoints } from './alert-routes.js';
import { isSameTrip, resolveAlertSettings, toAlertSettings } from './alert-settings.js';
import { type AlertColumns, AlertsRepository } from './alerts.repository.js';
import type { Alert, AlertForm, AlertSettings } from './alerts.schemas.js';
import { findNextSummaryTime } from './driving-days.js';

const MAX_ALERT_COUNT = 20;

@Injectable()
export class AlertsService implements OnModuleInit {
  constructor(
    private readonly repository: AlertsRepository,
    private readonly routeSearch: RouteSearchService,
    private readonly routing: RoutingService,
    private readonly users: UsersService,
    private readonly deadlines: DeadlinesService,
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.deadlines.registerDeadline({
      name: 'alert_expiry',
      findOverdueIds: (now) => this.repository.listEndedAlertIds(toCalendarDate(now)),
      processOverdue: (alertId) => this.repository.deleteEndedAlert(alertId, this.getToday()),
    });
  }

  async listAlerts(user: UserRow): Promise<Alert[]> {
    return this.toAlerts(user, await this.repository.listAlerts(user.id));
  }

  /** Saving a trip again returns its existing alert, which resumes if it was paused. */
  createAlert(user: UserRow, form: AlertForm): Promise<Alert> {
    return this.database.runInTransaction(async () => {
      const existingAlerts = await this.lockAlerts(user.id);
      const settings = resolveAlertSettings(form);
      const duplicate = existingAlerts.find((alert) => isSameTrip(alert, settings));
      if (duplicate) {
        return this.updateAlert(user, duplicate.id, form);
      }
      if (existingAlerts.length >= MAX_ALERT_COUNT) {
        throw new ApiError(
          'alert_limit_reached',
          `User ${user.id} already has ${MAX_ALERT_COUNT} alerts.`,
        );
      }
      const columns = await this.resolveColumns(settings, null);
      return this.toAlert(user, await this.repository.insertAlert(user.id, columns));
    });
  }

  updateAlert(user: UserRow, alertId: string, form: AlertForm): Promise<Alert> {
    return this.database.runInTransaction(async () => {
      const existingAlerts = await this.lockAlerts(user.id);
      const alert = existingAlerts.find(({ id }) => id === alertId);
      if (!alert) {
        throw createNotFoundError('Alert', alertId);
      }
      const settings = resolveAlertSettings(form, alert);
      const isTripChanged = !isSameTrip(alert, settings);
      if (isTripChanged && existingAlerts.some((other) => isSameTrip(other, settings))) {
        throw new ApiError('alert_exists', `User ${user.id} has another alert for this trip.`);
      }
      const columns = await this.resolveColumns(
        settings,
        isTripChanged ? null : alert.lastSummaryAt,
      );
      await this.repository.updateAlert(alertId, columns);
      return this.toAlert(user, { ...alert, ...columns });
    });
  }

  /** Succeeds when the user has no such alert, as after a first deletion. */
  deleteAlert(userId: string, alertId: string): Promise<void> {
    return this.repository.deleteAlert(userId, alertId);
  }

  /** The user's row lock serializes the changes to their alerts. */
  private async lockAlerts(userId: string): Promise<AlertRow[]> {
    await this.users.lockExistingUser(userId);
    return this.repository.listAlerts(userId);
  }

  /** Checks what the form's schema cannot, and derives the columns that `settings` imply. */
  private async resolveColumns(
    { isVisibleToSenders, ...settings }: AlertSettings,
    lastSummaryAt: Date | null,
  ): Promise<AlertColumns> {
    if (settings.date !== null && settings.date < this.getToday()) {
      throw createValidationError([{ field: 'date', code: 'date_in_past' }]);
    }
    const waypoints = listWaypoints(settings);
    assertRouteLength(waypoints);
    this.routing.assertReachable(waypoints);
    return {
      ...settings,
      ...computeRouteColumns(this.routing, settings),
      networkVersion: this.routing.computeNetworkVersion(),
      publicRoute: isVisibleToSenders ? await this.resolvePublicRoute(settings) : null,
      nextSummaryAt: settings.active ? findNextSummaryTime(settings, this.clock.now()) : null,
      lastSummaryAt,
    };
  }

  private async resolvePublicRoute(route: AlertRoute): Promise<PublicRoute> {
    const origin = await this.repository.getTown(route.origin);
    const destination = await this.repository.getTown(route.destination);
    const leg = route.stops.length === 0 ? this.routing.getLeg(origin, destination) : null;
    return { origin, destination, leg };
  }

  private async toAlert(user: UserRow, row: AlertRow): Promise<Alert> {
    return getOnlyRow(await this.toAlerts(user, [row]));
  }

  private async toAlerts(user: UserRow, rows: AlertRow[]): Promise<Alert[]> {
    const today = this.getToday();
    const matchCounts = await this.routeSearch.countMatches(
      rows.map((row) => {
        const { weekdays, date } = row;
        const vehicle = row.fitsVehicle ? user.vehicle : null;
        return { corridor: row, filters: { viewerId: user.id, today, weekdays, date, vehicle } };
      }),
    );
    return rows.map((row, index) => ({
      ...toAlertSettings(row),
      id: row.id,
      effectiveCorridorKm: row.corridorKm,
      matchCount: getItem(matchCounts, index),
    }));
  }

  private getToday(): CalendarDate {
    return toCalendarDate(this.clock.now());
  }
}
