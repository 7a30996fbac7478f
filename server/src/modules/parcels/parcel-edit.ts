import type { ParcelItem } from '../../database/schema/parcel-items.js';
import { MEASUREMENT_NAMES, type ParcelValues, parseParcelValues } from './parcel-form.js';
import type { ParcelEdit, StopForm } from './parcel-form.schemas.js';
import { countItems, measureItems } from './rules/item-size.js';

/** A client of release 1.0 sends no items, hours or pins, so `edit` keeps those that it omits. */
export function parseEditedValues(edit: ParcelEdit, current: ParcelValues): ParcelValues {
  const values = parseParcelValues({
    ...edit,
    pickup: mergeStop(edit.pickup, current.pickup),
    drop: mergeStop(edit.drop, current.drop),
  });
  return edit.items ? values : { ...values, items: mergeItems(values, current) };
}

/** The pin and the hours of a stop do not apply to another place. */
function mergeStop(edit: ParcelEdit['pickup'], current: StopForm): StopForm {
  const defaults = edit.placeId === current.placeId ? current : { pin: null, hours: [] };
  const { pin = defaults.pin, hours = defaults.hours } = edit;
  return { ...edit, pin, hours };
}

/** `edited.items` is the single item that the request's dimensions and weight describe. */
function mergeItems(edited: ParcelValues, current: ParcelValues): ParcelItem[] {
  const [firstItem] = current.items;
  if (firstItem && countItems(current.items) === 1) {
    const isNamedAfterTitle = firstItem.name === current.title;
    const name = isNamedAfterTitle ? edited.title : firstItem.name;
    return edited.items.map((item) => ({ ...item, name, preset: firstItem.preset }));
  }
  // New totals cannot be divided among several items.
  const editedSize = measureItems(edited.items);
  const currentSize = measureItems(current.items);
  const hasSameTotals = MEASUREMENT_NAMES.every((name) => editedSize[name] === currentSize[name]);
  return hasSameTotals ? current.items : edited.items;
}
