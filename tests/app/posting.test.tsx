import { act, fireEvent, screen } from '@testing-library/react-native';

import { PHOTO_URI } from '../support/fake-camera';
import {
  addGalleryPhoto,
  pickDate,
  pickPlace,
  pressControl,
  typeText,
} from '../support/interactions';
import { dropNextReply } from '../support/phone-network';
import { waitForStorageKey } from '../support/phone-storage';
import {
  advanceToPriceStep,
  fillItemStep,
  getPublishedShipment,
  launchWizard,
  openWizard,
  pickAddresses,
} from '../support/posting-interactions';

async function typePickupContact(phoneNumber: string) {
  await fillItemStep();
  await pickAddresses();
  fireEvent.press(screen.getAllByText('Add a contact or instructions')[0]!);
  await typeText('Contact name', 'Odile');
  await typeText('Contact phone', phoneNumber);
}

it('stays on a step that has an invalid field', async () => {
  await launchWizard();
  await pressControl('Sofa');
  await typeText('Length', '301');
  await pressControl('Next');
  expect(await screen.findByText('At most 300.')).toBeOnTheScreen();
});

it('clears the errors of the fields that a preset fills in', async () => {
  await launchWizard();
  await pressControl('Next');
  await screen.findAllByText('Please fill this in.');
  await pressControl('Bike');
  await screen.findByText('Size L');
  expect(screen.queryAllByText('Please fill this in.')).toHaveLength(0);
});

it('keeps nothing on the phone once the form is emptied again', async () => {
  await launchWizard();
  await typeText('Title', 'Piano');
  await screen.findByDisplayValue('Piano');
  await typeText('Title', '');
  await pressControl('Close');
  await pressControl('Send a parcel');
  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('');
  expect(screen.queryByText('We kept what you had typed.')).not.toBeOnTheScreen();
});

it('keeps a typed title when a preset is chosen', async () => {
  await launchWizard();
  await typeText('Title', 'Peugeot racer');
  await pressControl('Bike');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Peugeot racer');
});

it("returns to the previous step on Android's back button", async () => {
  const { phone } = await launchWizard();
  await fillItemStep();
  await screen.findByText('Step 2 of 4');
  act(() => phone.pressBackButton());
  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Sofa');
});

it('publishes a contact at its own end only', async () => {
  const { sender } = await launchWizard();
  await typePickupContact('06.39.98.44.55');
  await advanceToPriceStep();
  await pressControl('Publish');
  expect(await getPublishedShipment(sender)).toMatchObject({
    pickup: { contactName: 'Odile', contactPhone: '+33639984455' },
    drop: { contactName: null, contactPhone: null },
  });
});

it('stays on the addresses when a phone number is invalid', async () => {
  await launchWizard();
  await typePickupContact('06 39');
  await pressControl('Next');
  expect(await screen.findByText(/^Enter a phone number/)).toBeOnTheScreen();
});

it('blocks publishing offline and keeps the form for a retry', async () => {
  const { sender, phone } = await launchWizard();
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

it('reports the publication when its reply is lost', async () => {
  await launchWizard();
  await fillItemStep();
  await pickAddresses();
  await advanceToPriceStep();
  dropNextReply(/^POST \/parcels$/);
  await pressControl('Publish');
  expect(await screen.findByText('Your parcel is published')).toBeOnTheScreen();
});

it('lets the sender set the price after a double tap on Next', async () => {
  const { sender } = await launchWizard();
  await fillItemStep();
  await pickAddresses();
  // The estimate fills in the price, without which the second tap could not publish.
  await screen.findByText(/^Estimate: \d+–\d+\s€\.$/);
  await pressControl('Next');
  await screen.findByText('When can it travel?');
  const nextButton = await screen.findByRole('button', { name: 'Next', disabled: false });
  await act(async () => fireEvent.press(nextButton));
  await act(async () => fireEvent.press(screen.getByLabelText('Publish')));

  await typeText('Suggested price', '42');
  await pressControl('Publish');
  expect((await getPublishedShipment(sender)).suggestedPriceCents).toBe(4200);
});

describe('when the drop-off changes', () => {
  async function changeDropOffToBrest(typedPrice?: string) {
    await launchWizard();
    await fillItemStep();
    await pickAddresses();
    await advanceToPriceStep();
    if (typedPrice) {
      await typeText('Suggested price', typedPrice);
    }
    await pressControl('Back');
    await screen.findByText('When can it travel?');
    await pressControl('Back');
    await pickPlace('Drop-off', '14 Rue de Siam, Brest');
    await advanceToPriceStep();
    await screen.findByText(/^Estimate: \d+–\d+\s€\.$/);
    return Number(screen.getByLabelText('Suggested price').props.value);
  }

  it('moves an untouched price to the new estimate', async () => {
    expect(await changeDropOffToBrest()).toBeGreaterThan(90);
  });

  it('keeps a typed price', async () => {
    expect(await changeDropOffToBrest('42')).toBe(42);
  });
});

it('stays on the addresses when both ends are the same', async () => {
  await launchWizard();
  await fillItemStep();
  await pickPlace('Pickup', '14 Rue Carnot, Mâcon');
  await pickPlace('Drop-off', '14 Rue Carnot, Mâcon');
  await pressControl('Next');
  expect(await screen.findByText('This is also the pickup address.')).toBeOnTheScreen();
});

it('stays on the dates when the first day has passed', async () => {
  await launchWizard();
  await fillItemStep();
  await pickAddresses();
  await pressControl('Next');
  await pickDate('First day', '2027-03-07');
  await pressControl('Next');
  expect(await screen.findByText('This date has passed.')).toBeOnTheScreen();
});

it('keeps the readable photos, and says that one was unreadable', async () => {
  const { phone } = await launchWizard();
  phone.camera.pickedPhotos = { uris: [PHOTO_URI, PHOTO_URI], unreadableCount: 1 };

  await addGalleryPhoto();

  await screen.findByText(/^We couldn't read one photo/);
  expect(screen.getAllByLabelText('Remove photo')).toHaveLength(2);
});

it('adds the photo that was taken while Android destroyed the app', async () => {
  const { phone } = await launchWizard();
  phone.camera.takePhoto = () => new Promise(jest.fn());
  await pressControl('Add photo');
  await pressControl('Take a photo');
  await waitForStorageKey('photo-field-id');

  phone.camera.recoverableUris = [PHOTO_URI];
  phone.restartApp();
  await openWizard();

  expect(await screen.findByLabelText('Remove photo')).toBeOnTheScreen();
});
