import { screen } from '@testing-library/react-native';

import {
  cancelParcel,
  createBookedParcel,
  createCompletedParcel,
  createDeliveredParcel,
  createOfferedParcel,
  createPickedUpParcel,
} from '../support/api';
import { chooseMenuAction, pressControl, typeText } from '../support/interactions';
import { openShipment } from '../support/shipment-interactions';
import { launchAppAt } from '../support/test-phone';

type ParcelFactory = () => ReturnType<typeof createOfferedParcel>;
type Link = [controlNames: string[], expectedText: string | RegExp, createParcel: ParcelFactory];

async function createCancelledParcel() {
  const parcel = await createOfferedParcel();
  await cancelParcel(parcel.sender, parcel);
  return parcel;
}

async function pressControls(names: string[]) {
  for (const name of names) {
    await pressControl(name);
  }
}

it.each<Link>([
  [['Decline the offer from Karim B.', 'Decline'], 'Earlier offers', createOfferedParcel],
  [['Post again'], 'When can it travel?', createCancelledParcel],
  [['Report a problem'], 'Send report', createPickedUpParcel],
])('leads from a shipment through %j to "%s"', async (controlNames, expectedText, createParcel) => {
  await openShipment(await createParcel());

  await pressControls(controlNames);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it.each<Link>([
  [['Message'], 'Camille R.', createOfferedParcel],
  [['Open route sheet', 'Rate the sender'], 'Publish review', createCompletedParcel],
  [
    ['Open route sheet', 'More actions', 'Cancel this delivery'],
    'My trip is cancelled',
    createBookedParcel,
  ],
])('leads from a parcel through %j to "%s"', async (controlNames, expectedText, createParcel) => {
  const { driver, parcelId } = await createParcel();
  launchAppAt(driver, `hayon://parcels/${parcelId}`);

  await pressControls(controlNames);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it("returns from a chat's banner to the shipment that opened the chat", async () => {
  await openShipment(await createBookedParcel());
  await pressControl('Message Karim B.');

  await pressControls(['Two-seat sofa', 'Back']);

  expect(await screen.findByLabelText('Parcels')).toBeOnTheScreen();
});

it('returns to the shipment after a problem is reported from the help form', async () => {
  await openShipment(await createDeliveredParcel());
  await chooseMenuAction('Get help');
  await pressControl('Damage', 'radio');
  await pressControl('Report a problem');
  await pressControl('The item is damaged', 'radio');
  await typeText('What happened', 'The left armrest is torn.');

  await pressControls(['Send report', 'Report it']);

  expect(await screen.findByText('Your shipment')).toBeOnTheScreen();
});
