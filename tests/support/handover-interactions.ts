import { screen } from '@testing-library/react-native';

import type { HandoverAction } from '@api/types.gen';
import type { TestBooking } from './api';
import { openParcelsView, pressControl, typeText } from './interactions';
import { launchAppAt } from './test-phone';

const LABELS = {
  pickup: { field: 'Pickup code', button: 'Picked up' },
  delivery: { field: 'Delivery code', button: 'Delivered' },
};

/** Opens a card of My deliveries: the route sheet of a booking, or the parcel of an offer. */
export async function openDelivery(title = 'Two-seat sofa') {
  await openParcelsView('My deliveries');
  await pressControl(title);
}

export function launchRouteSheet({ driver, parcelId }: TestBooking) {
  return launchAppAt(driver, `hayon://route-sheets/${parcelId}`);
}

export async function submitCode(action: HandoverAction, code: string) {
  await typeText(LABELS[action].field, code);
  await screen.findByDisplayValue(code);
  await pressControl(LABELS[action].button);
}

/** From a route sheet, opens Code entry, takes a photo and submits `code`. */
export async function enterHandover(action: HandoverAction, code: string) {
  await pressControl(LABELS[action].button);
  await pressControl('Take a photo');
  await submitCode(action, code);
}
