import {
  eachDayOfInterval,
  eachMonthOfInterval,
  eachWeekOfInterval,
  formatISO,
  type Interval,
  parseISO,
} from 'date-fns';

import { sumBy } from '../../common/arrays.js';
import { addCalendarDays, countCalendarDays } from '../../common/calendar.js';
import type { DateRange } from '../../database/date-range.js';
import type { MarketplaceDayRow } from '../../database/schema/marketplace.js';
import { FIRST_OFFER_LIMITS_MINUTES } from './day-queries.js';
import type { Marketplace, MarketplaceFigures } from './marketplace.schemas.js';

type IntervalName = Marketplace['interval'];

const MAX_DAILY_DAY_COUNT = 45;
const MAX_WEEKLY_DAY_COUNT = 190;

const START_LISTERS: Record<IntervalName, (period: Interval<Date>) => Date[]> = {
  day: eachDayOfInterval,
  week: (period) => eachWeekOfInterval(period, { weekStartsOn: 1 }),
  month: eachMonthOfInterval,
};

/** `days` holds every day up to the end of `range`. */
export function summarizeDays(
  days: MarketplaceDayRow[],
  range: DateRange,
): Omit<Marketplace, 'noOfferCount' | 'noOfferRoutes'> {
  const interval = selectInterval(range);
  const rangeDays = days.filter((day) => day.date >= range.startDate);
  return {
    totals: computeFigures(days, range),
    interval,
    series: splitRange(range, interval).map((part) => computeFigures(days, part)),
    firstOffers: [...FIRST_OFFER_LIMITS_MINUTES, null].map((maxMinutes, index) => ({
      maxMinutes,
      parcelCount: sumBy(rangeDays, (day) => day.firstOfferCounts[index] ?? 0),
    })),
  };
}

function computeFigures(days: MarketplaceDayRow[], range: DateRange): MarketplaceFigures {
  const elapsedDays = days.filter((day) => day.date <= range.endDate);
  const rangeDays = elapsedDays.filter((day) => day.date >= range.startDate);
  return {
    ...range,
    publishedCount: sumBy(rangeDays, (day) => day.publishedCount),
    bookedCount: sumBy(rangeDays, (day) => day.bookedCount),
    disputeCount: sumBy(rangeDays, (day) => day.disputeCount),
    feeCents: sumBy(rangeDays, (day) => day.feeCents),
    escrowCents: sumBy(elapsedDays, (day) => day.escrowChangeCents),
    owedCents: sumBy(elapsedDays, (day) => day.owedChangeCents),
  };
}

function selectInterval({ startDate, endDate }: DateRange): IntervalName {
  const dayCount = countCalendarDays(startDate, endDate);
  if (dayCount <= MAX_DAILY_DAY_COUNT) {
    return 'day';
  }
  return dayCount <= MAX_WEEKLY_DAY_COUNT ? 'week' : 'month';
}

/** The first and last parts can be shorter than `interval`. */
function splitRange({ startDate, endDate }: DateRange, interval: IntervalName): DateRange[] {
  const laterStartDates = START_LISTERS[interval]({
    start: parseISO(startDate),
    end: parseISO(endDate),
  })
    .slice(1)
    .map((start) => formatISO(start, { representation: 'date' }));
  return [startDate, ...laterStartDates].map((partStartDate, index) => {
    const nextStartDate = laterStartDates[index];
    return {
      startDate: partStartDate,
      endDate: nextStartDate ? addCalendarDays(nextStartDate, -1) : endDate,
    };
  });
}
