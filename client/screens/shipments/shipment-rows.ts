import type { Draft, ParcelStatus, ShipmentSummary } from '@api/types.gen';
import type { Translate } from '@/i18n/translate';
import type { LocalDraft } from '@/offline/local-drafts';

export type ShipmentRow = { key: string } & (
  | { type: 'heading'; title: string }
  | { type: 'shipment'; shipment: ShipmentSummary }
  | { type: 'draft'; draft: Draft | LocalDraft }
);

/** The statuses nearest to the end come first, as they need the sender soonest. */
const ACTIVE_STATUSES: ParcelStatus[] = [
  'delivered',
  'disputed',
  'picked_up',
  'booked',
  'published',
];

export function buildActiveRows(shipments: ShipmentSummary[], t: Translate): ShipmentRow[] {
  return ACTIVE_STATUSES.flatMap((status) => {
    const rows = shipments.filter((shipment) => shipment.status === status).map(toShipmentRow);
    return addHeading(`${t(`common.statuses.${status}`)} · ${rows.length}`, rows);
  });
}

/** A draft that has a copy on the phone shows that copy, which holds the latest changes. */
export function buildDraftRows(
  drafts: Draft[],
  localDrafts: LocalDraft[],
  t: Translate,
): ShipmentRow[] {
  const otherDrafts = drafts.filter((draft) => !localDrafts.some(({ id }) => id === draft.id));
  const rows = [...localDrafts, ...otherDrafts].map((draft): ShipmentRow => ({
    type: 'draft',
    key: `draft-${draft.id}`,
    draft,
  }));
  return addHeading(`${t('shipments.drafts')} · ${rows.length}`, rows);
}

export function buildFinishedRows(shipments: ShipmentSummary[], t: Translate): ShipmentRow[] {
  return addHeading(t('shipments.finished'), shipments.map(toShipmentRow));
}

/** The key includes the status because a parcel is in two lists until both have refreshed. */
function toShipmentRow(shipment: ShipmentSummary): ShipmentRow {
  return { type: 'shipment', key: `${shipment.status}-${shipment.id}`, shipment };
}

function addHeading(title: string, rows: ShipmentRow[]): ShipmentRow[] {
  return rows.length === 0 ? [] : [{ type: 'heading', key: title, title }, ...rows];
}
