import { act, fireEvent, screen } from '@testing-library/react-native';

import { getShipment, listShipments } from '@api/sdk.gen';
import { createUser, type TestUser } from '../support/api';
import { pressControl, typeText } from '../support/interactions';
import {
  advanceToPriceStep,
  fillItemStep,
  openWizard,
  pickAddresses,
} from '../support/posting-interactions';
import { launchApp } from '../support/test-phone';

async function startPosting() {
  const sender = await createUser();
  const phone = launchApp(sender);
  await openWizard();
  return { sender, phone };
}

async function getPublishedShipment({ client }: TestUser) {
  await screen.findByText('Your parcel is published');
  const [summary] = (await listShipments({ client })).data.items;
  return (await getShipment({ client, path: { parcelId: summary!.id } })).data;
}

async function publishWithPickupContact(phoneNumber: string) {
  await fillItemStep();
  await pickAddresses();
  fireEvent.press(screen.getAllByText('Add a contact or instructions')[0]!);
  await typeText('Contact name', 'Odile');
  await typeText('Contact phone', phoneNumber);
  await advanceToPriceStep();
  await pressControl('Publish');
}

it('stays on a step that has an invalid field', async () => {
  await startPosting();
  await pressControl('Sofa');
  await typeText('Length', '301');
  await pressControl('Next');
  expect(await screen.findByText('At most 300.')).toBeOnTheScreen();
});

it('clears the errors of the fields that a preset fills in', async () => {
  await startPosting();
  await pressControl('Next');
  await screen.findAllByText('Please fill this in.');
  await pressControl('Bike');
  await screen.findByText('Size L');
  expect(screen.queryAllByText('Please fill this in.')).toHaveLength(0);
});

it('keeps a typed title when a preset is chosen', async () => {
  await startPosting();
  await typeText('Title', 'Peugeot racer');
  await pressControl('Bike');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Peugeot racer');
});

it("returns to the previous step on Android's back button", async () => {
  const { phone } = await startPosting();
  await fillItemStep();
  await screen.findByText('Step 2 of 4');
  act(() => phone.pressBackButton());
  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Sofa');
});

it('publishes a contact at its own end only', async () => {
  const { sender } = await startPosting();
  await publishWithPickupContact('06.39.98.44.55');
  expect(await getPublishedShipment(sender)).toMatchObject({
    pickup: { contactName: 'Odile', contactPhone: '+33639984455' },
    drop: { contactName: null, contactPhone: null },
  });
});

it('returns to the step of a field that the server refuses', async () => {
  await startPosting();
  await publishWithPickupContact('06 39');
  expect(await screen.findByText(/^Enter a phone number/)).toBeOnTheScreen();
});

it('blocks publishing offline and keeps the form for a retry', async () => {
  const { sender, phone } = await startPosting();
  await fillItemStep();
  await pickAddresses();
  await advanceToPriceStep();
  phone.setAirplaneMode(true);
  await typeText('Suggested price', '62,50');
  await pressControl('Publish');
  expect(await screen.findByRole('button', { name: /You're offline/ })).toBeOnTheScreen();

  phone.setAirplaneMode(false);
  await pressControl('Publish');
  expect(await getPublishedShipment(sender)).toMatchObject({
    title: 'Sofa',
    suggestedPriceCents: 6250,
  });
});
