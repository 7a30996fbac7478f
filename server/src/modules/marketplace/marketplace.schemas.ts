import { z } from 'zod';

import { countCalendarDays } from '../../common/calendar.js';
import { calendarDateSchema } from '../../common/field-schemas.js';

const MAX_PERIOD_DAY_COUNT = 5 * 366;

export const marketplaceQuerySchema = z
  .object({ startDate: calendarDateSchema, endDate: calendarDateSchema })
  .refine(({ startDate, endDate }) => startDate <= endDate, {
    path: ['endDate'],
    error: 'window_reversed',
  })
  .refine(
    ({ startDate, endDate }) => countCalendarDays(startDate, endDate) <= MAX_PERIOD_DAY_COUNT,
    { path: ['endDate'], error: 'date_too_far' },
  );
export type MarketplaceQuery = z.output<typeof marketplaceQuerySchema>;

export const earningsQuerySchema = z.object({
  year: z.coerce.number().pipe(z.int().min(2000).max(2999)),
});
export type EarningsQuery = z.output<typeof earningsQuerySchema>;

const figuresSchema = z
  .object({
    startDate: calendarDateSchema,
    endDate: calendarDateSchema,
    publishedCount: z.int(),
    bookedCount: z.int(),
    disputeCount: z.int(),
    feeCents: z.int().describe('Service and cover fees that left escrow for the platform.'),
    escrowCents: z.int().describe('The balance at the end of `endDate`.'),
    owedCents: z.int().describe('Wallets, payouts and refunds to pay, at the end of `endDate`.'),
  })
  .meta({ id: 'MarketplaceFigures' });
export type MarketplaceFigures = z.input<typeof figuresSchema>;

const routeCountSchema = z
  .object({ pickupDepartment: z.string(), dropDepartment: z.string(), parcelCount: z.int() })
  .meta({ id: 'RouteCount' });

export const marketplaceSchema = z
  .object({
    totals: figuresSchema,
    interval: z.enum(['day', 'week', 'month']),
    series: z.array(figuresSchema).describe('One entry for each `interval` of the period.'),
    firstOffers: z
      .array(z.object({ maxMinutes: z.int().nullable(), parcelCount: z.int() }))
      .describe('Parcels by the time from publishing to their first offer, shortest first.'),
    noOfferCount: z.int().describe('Parcels that reached 48 hours without an offer.'),
    noOfferRoutes: z.array(routeCountSchema),
  })
  .meta({ id: 'Marketplace' });
export type Marketplace = z.input<typeof marketplaceSchema>;
