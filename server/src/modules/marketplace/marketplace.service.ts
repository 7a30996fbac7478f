import departments from '@etalab/decoupage-administratif/data/departements.json' with { type: 'json' };
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { subHours } from 'date-fns';

import {
  addCalendarDays,
  type CalendarDate,
  countCalendarDays,
  toCalendarDate,
} from '../../common/calendar.js';
import { Clock } from '../../common/clock.js';
import { createValidationError } from '../../common/errors/validation-error.js';
import { DeadlinesService } from '../jobs/deadlines.service.js';
import { summarizeDays } from './figures.js';
import { MarketplaceRepository } from './marketplace.repository.js';
import type { Marketplace, MarketplaceQuery } from './marketplace.schemas.js';

/** By then, each transaction that began before midnight has committed. */
const STORAGE_DELAY_HOURS = 1;
/** Keeps each statement well within the query timeout, at a million parcels a year. */
const DAYS_PER_BATCH = 5;

@Injectable()
export class MarketplaceService implements OnModuleInit {
  constructor(
    private readonly repository: MarketplaceRepository,
    private readonly deadlines: DeadlinesService,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.deadlines.registerBatchDeadline({
      name: 'store_marketplace_days',
      batchSize: DAYS_PER_BATCH,
      findOverdueIds: (now) => this.listDatesToStore(now),
      processBatch: (dates) => this.storeDays(dates),
    });
  }

  async getMarketplace(range: MarketplaceQuery): Promise<Marketplace> {
    const now = this.clock.now();
    const today = toCalendarDate(now);
    if (range.endDate > today) {
      throw createValidationError([{ field: 'endDate', code: 'date_too_far' }]);
    }
    const liveStartDate = (await this.repository.findFirstUnstoredDate()) ?? today;
    const [days, routes] = await Promise.all([
      this.repository.listDays(range.endDate, liveStartDate),
      this.repository.listRoutesWithoutOffers(range, liveStartDate, now),
    ]);
    return {
      ...summarizeDays(days, range),
      noOfferCount: routes[0]?.totalCount ?? 0,
      noOfferRoutes: routes.map(({ pickupDepartment, dropDepartment, parcelCount }) => ({
        pickupDepartment: formatDepartment(pickupDepartment),
        dropDepartment: formatDepartment(dropDepartment),
        parcelCount,
      })),
    };
  }

  private async listDatesToStore(now: Date): Promise<CalendarDate[]> {
    const openDate = toCalendarDate(subHours(now, STORAGE_DELAY_HOURS));
    const startDate = (await this.repository.findFirstUnstoredDate()) ?? openDate;
    const dayCount = Math.max(0, countCalendarDays(startDate, openDate) - 1);
    return Array.from({ length: dayCount }, (_, index) => addCalendarDays(startDate, index));
  }

  /** Starts at the first day that is not stored, so that a failed batch leaves no gap. */
  private async storeDays(dates: CalendarDate[]): Promise<void> {
    const startDate = await this.repository.findFirstUnstoredDate();
    const endDate = dates.at(-1);
    if (startDate && endDate && startDate <= endDate) {
      await this.repository.storeDays({ startDate, endDate }, this.clock.now());
    }
  }
}

function formatDepartment(code: string): string {
  const name = departments.find((department) => department.code === code)?.nom;
  return name ? `${name} (${code})` : code;
}
