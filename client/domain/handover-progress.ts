import type {
  ErrorBody,
  HandoverAction,
  HandoverForm,
  ParcelEvent,
  ParcelStatus,
  RouteSheet,
} from '@api/types.gen';

export const HANDOVER_ACTIONS = ['pickup', 'delivery'] as const;
export const STOP_NAMES_BY_ACTION = { pickup: 'pickup', delivery: 'drop' } as const;

const STATUSES_BY_ACTION = { pickup: 'picked_up', delivery: 'delivered' } as const;

export interface QueuedHandover extends Omit<HandoverForm, 'photoId'> {
  parcelId: string;
  parcelTitle: string;
  photoFileName: string;
  /** Set once the photo is uploaded, so that a resend does not upload it again. */
  photoId?: string;
}

export interface HandoverEntry {
  id: string;
  payload: QueuedHandover;
  refusal?: ErrorBody;
}

/** A parcel's entries that are still on the phone: unsent, or refused. */
export type ParcelEntries = Partial<Record<HandoverAction, HandoverEntry>>;

/** The part of `ParcelEntries` that decides what the driver does next. */
export type EntryStates = Partial<Record<HandoverAction, Pick<HandoverEntry, 'refusal'>>>;

/** True from the booking until the delivery. */
export function isAwaitingHandover({ status }: { status: ParcelStatus }): boolean {
  return status === 'booked' || status === 'picked_up';
}

export function findParcelEntries(entries: HandoverEntry[], parcelId: string): ParcelEntries {
  return Object.fromEntries(
    entries
      .filter(({ payload }) => payload.parcelId === parcelId)
      .map((entry) => [entry.payload.action, entry]),
  );
}

/** Returns the server's record of `action`, once it has accepted one. */
export function findHandoverEvent(
  { events }: Pick<RouteSheet, 'events'>,
  action: HandoverAction,
): ParcelEvent | undefined {
  return events.find((event) => event.status === STATUSES_BY_ACTION[action]);
}

/** An unsent entry counts as done, so that a driver with no signal can go on to the delivery. */
export function getNextHandoverAction(
  { allowedActions }: Pick<RouteSheet, 'allowedActions'>,
  entries: EntryStates,
): HandoverAction | undefined {
  const needsEntry = (action: HandoverAction): boolean =>
    !entries[action] || entries[action].refusal !== undefined;
  if (allowedActions.includes('pick_up')) {
    return HANDOVER_ACTIONS.find(needsEntry);
  }
  return allowedActions.includes('deliver') && needsEntry('delivery') ? 'delivery' : undefined;
}

export function isAcceptingCodes({ allowedActions }: Pick<RouteSheet, 'allowedActions'>): boolean {
  return allowedActions.includes('pick_up') || allowedActions.includes('deliver');
}

/** A refused code needs no answer once support has recorded its handover, or its driver has cancelled. */
export function isRefusalObsolete(
  sheet: Pick<RouteSheet, 'events'>,
  action: HandoverAction,
): boolean {
  return (
    findHandoverEvent(sheet, action) !== undefined ||
    sheet.events.some(({ status, actorRole }) => status === 'cancelled' && actorRole === 'driver')
  );
}
