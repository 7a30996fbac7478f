import { isDeepStrictEqual } from 'node:util';

import { Injectable } from '@nestjs/common';

import { ApiError, createNotFoundError } from '../../common/errors/api-error.js';
import { Database, getOnlyRow } from '../../database/database.js';
import type { AlertRow } from '../../database/schema/alerts.js';
import { createCorridor, roundDistanceKm } from '../search/corridor.js';
import { SearchService } from '../search/search.service.js';
import { UsersService } from '../users/users.service.js';
import { type AlertColumns, AlertsRepository } from './alerts.repository.js';
import type { Alert, AlertForm } from './alerts.schemas.js';

const MAX_ALERT_COUNT = 20;
const TRIP_FIELDS = ['origin', 'destination', 'corridorKm', 'weekdays'] as const;

@Injectable()
export class AlertsService {
  constructor(
    private readonly repository: AlertsRepository,
    private readonly search: SearchService,
    private readonly users: UsersService,
    private readonly database: Database,
  ) {}

  async listAlerts(userId: string): Promise<Alert[]> {
    return this.toAlerts(userId, await this.repository.listAlerts(userId));
  }

  /** Saving a trip again returns its existing alert, which resumes if it was paused. */
  async createAlert(userId: string, form: AlertForm): Promise<Alert> {
    const columns = toColumns(form);
    return this.database.runInTransaction(async () => {
      await this.users.lockExistingUser(userId);
      const existingAlerts = await this.repository.listAlerts(userId);
      const duplicate = existingAlerts.find((alert) =>
        TRIP_FIELDS.every((field) => isDeepStrictEqual(alert[field], form[field])),
      );
      if (duplicate) {
        return this.updateAlert(userId, duplicate.id, form);
      }
      if (existingAlerts.length >= MAX_ALERT_COUNT) {
        throw new ApiError(
          'alert_limit_reached',
          `User ${userId} already has ${MAX_ALERT_COUNT} alerts.`,
        );
      }
      return this.toAlert(await this.repository.insertAlert(userId, columns));
    });
  }

  async updateAlert(userId: string, alertId: string, form: AlertForm): Promise<Alert> {
    const alert = await this.repository.updateAlert(userId, alertId, toColumns(form));
    if (!alert) {
      throw createNotFoundError('Alert', alertId);
    }
    return this.toAlert(alert);
  }

  async deleteAlert(userId: string, alertId: string): Promise<void> {
    if (!(await this.repository.deleteAlert(userId, alertId))) {
      throw createNotFoundError('Alert', alertId);
    }
  }

  private async toAlert(row: AlertRow): Promise<Alert> {
    return getOnlyRow(await this.toAlerts(row.userId, [row]));
  }

  private async toAlerts(userId: string, rows: AlertRow[]): Promise<Alert[]> {
    const matchCounts = await this.search.countParcelsAlongRoutes(userId, rows);
    return rows.map((row, index) => ({
      id: row.id,
      origin: row.origin,
      destination: row.destination,
      corridorKm: row.corridorKm,
      weekdays: row.weekdays,
      active: row.active,
      effectiveCorridorKm: roundDistanceKm(row.effectiveCorridorKm),
      matchCount: matchCounts[index] ?? 0,
    }));
  }
}

function toColumns(form: AlertForm): AlertColumns {
  return { ...form, ...createCorridor(form.origin, form.destination, form.corridorKm) };
}
