import { type SQL, sql } from 'drizzle-orm';

import {
  type DateRange,
  getRangeBounds,
  isInRange,
  selectDate,
} from '../../database/date-range.js';
import type { LedgerAccount, LedgerEntryKind } from '../../database/schema/ledger.js';

/*
 * Each figure counts events on the day that they happen, so a day's totals never change once it is
 * over. The same queries fill the marketplace tables and compute the days that are not stored yet.
 *
 * They look up other tables in scalar subqueries, which always use an index. Given a join or
 * `not exists`, PostgreSQL can choose to hash a whole table for the rows of one busy day.
 */

export const FIRST_OFFER_LIMITS_MINUTES = [15, 60, 3 * 60, 12 * 60, 24 * 60, 48 * 60];
const NO_OFFER_DELAY = sql`interval '48 hours'`;
const FEE_KINDS: LedgerEntryKind[] = ['fees', 'service_fee', 'cover_fee'];
const OWED_ACCOUNTS: LedgerAccount[] = ['wallet', 'payouts_due', 'refunds_due'];

/** Selects the columns of `marketplace_days`, in order. */
export function selectDays(range: DateRange): SQL {
  const publishedAt = sql`(select created_at from parcels where id = offers.parcel_id)`;
  return sql`
    with events as (
      select ${selectDate(sql`created_at`)} as date,
             count(*) filter (where status = 'published') as published_count,
             count(*) filter (where status = 'booked') as booked_count,
             count(*) filter (where status = 'disputed') as dispute_count
      from parcel_events where ${isInRange(sql`created_at`, range)} group by 1
    ), first_offers as materialized (
      select ${selectDate(sql`offers.created_at`)} as date,
             width_bucket(extract(epoch from offers.created_at - ${publishedAt}) / 60,
                          ${sql.param(FIRST_OFFER_LIMITS_MINUTES)}::numeric[]) as bucket,
             count(*)::integer as parcel_count
      from offers
      where ${isInRange(sql`offers.created_at`, range)} and sequence = (
        select min(sequence) from offers as others where others.parcel_id = offers.parcel_id)
      group by 1, 2
    ), money as (
      select ${selectDate(sql`created_at`)} as date,
             sum(amount_cents) filter (where kind in ${FEE_KINDS}) as fee_cents,
             ${sumChange(['escrow'])} as escrow_change_cents,
             ${sumChange(OWED_ACCOUNTS)} as owed_change_cents
      from ledger_entries where ${isInRange(sql`created_at`, range)} group by 1
    ), days as (
      select generate_series(${range.startDate}::timestamp, ${range.endDate}, '1 day')::date as date
    )
    select date, coalesce(published_count, 0), coalesce(booked_count, 0), coalesce(dispute_count, 0),
           array(select coalesce(parcel_count, 0)
                 from generate_series(0, ${FIRST_OFFER_LIMITS_MINUTES.length}::integer) as index
                 left join first_offers on first_offers.date = days.date and bucket = index
                 order by index),
           coalesce(fee_cents, 0), coalesce(escrow_change_cents, 0), coalesce(owed_change_cents, 0)
    from days left join events using (date) left join money using (date)`;
}

/** Selects the columns of `marketplace_routes`, in order, as they stand at `now`. */
export function selectRoutes(range: DateRange, now: Date): SQL {
  const dueAt = sql`parcels.created_at + ${NO_OFFER_DELAY}`;
  const [start, end] = getRangeBounds(range);
  return sql`
    select ${selectDate(dueAt)}, ${selectDepartment('pickup')}, ${selectDepartment('drop')},
           count(*)::integer
    from parcels
    where parcels.created_at >= ${start}::timestamptz - ${NO_OFFER_DELAY}
      and parcels.created_at < ${end < now ? end : now}::timestamptz - ${NO_OFFER_DELAY}
      and (select count(*) from offers where parcel_id = parcels.id and created_at <= ${dueAt}) = 0
      and (select count(*) from parcel_events
           where parcel_id = parcels.id and status = 'cancelled' and created_at <= ${dueAt}) = 0
    group by 1, 2, 3`;
}

function selectDepartment(end: 'pickup' | 'drop'): SQL {
  return sql`coalesce((
    select left(commune_code, 2) from places
    where places.id = parcels.${sql.identifier(end)} ->> 'placeId'), 'Unknown')`;
}

function sumChange(accounts: LedgerAccount[]): SQL {
  return sql`sum(amount_cents * ((target_account in ${accounts})::integer - (source_account in ${accounts})::integer))`;
}
