import { groupBy } from '../../../common/arrays.js';
import type { CalendarDate } from '../../../common/calendar.js';
import { ALERT_CELL_SIZE_KM, getCellId } from '../../../database/grid.js';
import type { AlertRow } from '../../../database/schema/alerts.js';
import type { ParcelRow } from '../../../database/schema/parcels.js';
import type { Vehicle } from '../../../database/schema/users.js';
import type { ParcelSize } from '../../parcels/rules/item-size.js';
import type { Corridor, ParcelEnds } from '../../search/corridor-rule.js';
import { matchesAlert } from '../alert-rule.js';
import { getSummarizedDay } from '../driving-days.js';

/** A parcel that can be picked up on the day that the summary is about. */
export interface AvailableParcel
  extends ParcelEnds, ParcelSize, Pick<ParcelRow, 'id' | 'senderId' | 'suggestedPriceCents'> {
  windowStart: CalendarDate;
  /** When it was published, or last edited or held during a summary. */
  changedAt: Date;
}

export interface SummaryAlert extends Corridor, Pick<AlertRow, 'cellIds' | 'lastSummaryAt'> {
  vehicle: Vehicle | null;
}

/** Parcels by the cell of their pickup, then by the cell of their drop-off. */
export type ParcelGrid = Map<number, Map<number, AvailableParcel[]>>;

/** An in-memory search index, since a query for each of 100,000 alerts would take too long. */
export function createParcelGrid(parcels: AvailableParcel[]): ParcelGrid {
  const groupByCell = (
    group: AvailableParcel[],
    end: keyof ParcelEnds,
  ): Map<number, AvailableParcel[]> =>
    groupBy(group, (parcel) => getCellId(parcel[end].xKm, parcel[end].yKm, ALERT_CELL_SIZE_KM));
  const grid: ParcelGrid = new Map();
  for (const [pickupCellId, group] of groupByCell(parcels, 'pickup')) {
    grid.set(pickupCellId, groupByCell(group, 'drop'));
  }
  return grid;
}

export function listMatchingParcels(grid: ParcelGrid, alert: SummaryAlert): AvailableParcel[] {
  const cellIds = new Set(alert.cellIds);
  const matches: AvailableParcel[] = [];
  for (const pickupCellId of cellIds) {
    grid.get(pickupCellId)?.forEach((parcels, dropCellId) => {
      if (cellIds.has(dropCellId)) {
        matches.push(...parcels.filter((parcel) => matchesAlert(alert, parcel)));
      }
    });
  }
  return matches;
}

/**
 * Removes the parcels that the last summary of `alert` counted. A window has no gap, so a parcel that
 * is available tomorrow was available on every earlier day since its window started.
 */
export function removeSummarizedParcels(
  parcels: AvailableParcel[],
  alert: SummaryAlert,
): AvailableParcel[] {
  const { lastSummaryAt } = alert;
  if (!lastSummaryAt) {
    return parcels;
  }
  const summarizedDay = getSummarizedDay(lastSummaryAt);
  return parcels.filter(
    (parcel) =>
      parcel.changedAt.getTime() >= lastSummaryAt.getTime() ||
      parcel.windowStart > summarizedDay ||
      !matchesAlert(alert, parcel),
  );
}
