import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { editParcel, listSavedAddresses } from '@api/sdk.gen';
import {
  createOfferedParcel,
  createPublishedParcel,
  getShipment,
  resetServerClock,
  setServerClock,
  type TestParcel,
} from '../support/api';
import { chooseMenuAction, pressControl, typeText } from '../support/interactions';
import { advanceToPriceStep } from '../support/posting-interactions';
import { openShipment } from '../support/shipment-interactions';

async function openEditForm(parcel: TestParcel) {
  await openShipment(parcel);
  await chooseMenuAction('Edit parcel');
}

async function editOfferedParcel() {
  const parcel = await createOfferedParcel();
  await openEditForm(parcel);
  await screen.findByText('What are you sending?');
  return parcel;
}

it('asks before saving a change that expires a pending offer', async () => {
  const parcel = await editOfferedParcel();
  await typeText('Length', '210');
  await pressControl('Save');
  await screen.findByText('End your pending offer?');
  await pressControl('Save anyway');
  await screen.findByText('Changes saved');
  expect(await getShipment(parcel)).toMatchObject({ lengthCm: 210, pendingOfferCount: 0 });
});

it('keeps a pending offer when only the price changes', async () => {
  const parcel = await editOfferedParcel();
  await pressControl('Next');
  await screen.findByText('Where is it going?');
  await advanceToPriceStep();
  await pressControl('Raise the price');
  await pressControl('Save changes');
  await screen.findByText('Changes saved');
  expect(await getShipment(parcel)).toMatchObject({
    suggestedPriceCents: 6500,
    pendingOfferCount: 1,
  });
});

it('saves an address from an edit, without asking to end the pending offer', async () => {
  const { sender } = await editOfferedParcel();
  await pressControl('Next');
  const [pickupSwitch] = await screen.findAllByLabelText('Save this address for next time');
  fireEvent(pickupSwitch!, 'valueChange', true);
  await pressControl('Save');
  await waitFor(async () =>
    expect((await listSavedAddresses({ client: sender.client })).data.items).toHaveLength(1),
  );
});

describe('an edit that a restart interrupted', () => {
  async function interruptEdit() {
    const parcel = await createPublishedParcel();
    await openEditForm(parcel);
    await typeText('Weight', '45');
    await screen.findByText(/45\skg/);
    screen.unmount();
    return parcel;
  }

  async function reopenEdit(parcel: TestParcel) {
    await openEditForm(parcel);
    await screen.findByText('We kept what you had typed.');
  }

  it('is restored when the form opens again', async () => {
    await reopenEdit(await interruptEdit());
    expect(screen.getByLabelText('Weight')).toHaveDisplayValue('45');
  });

  it('is replaced by the published values when the sender discards it', async () => {
    await reopenEdit(await interruptEdit());
    await pressControl(/Discard these changes/);
    expect(await screen.findByDisplayValue('38')).toBeOnTheScreen();
  });

  it('is deleted when the sender leaves without saving', async () => {
    await reopenEdit(await interruptEdit());
    await pressControl('Close');
    await pressControl('Leave');
    await chooseMenuAction('Edit parcel');
    expect(await screen.findByDisplayValue('38')).toBeOnTheScreen();
  });

  it('conflicts with a change that another device has made since', async () => {
    const parcel = await interruptEdit();
    const body = { ...parcel.form, title: 'Green sofa' };
    await editParcel({ client: parcel.sender.client, path: parcel.path, body });
    await reopenEdit(parcel);
    await pressControl('Save');
    expect(await screen.findByText('Title: Two-seat sofa → Green sofa')).toBeOnTheScreen();
  });
});

it('proposes the coming week for a parcel whose dates have passed', async () => {
  await setServerClock('2027-03-06T09:00:00+01:00');
  const parcel = await createPublishedParcel({
    form: { windowStart: '2027-03-07', windowEnd: '2027-03-07' },
  });
  await resetServerClock();

  await openShipment(parcel);
  await pressControl('Choose new dates');
  await pressControl('Save');
  await screen.findByText('Changes saved');
  expect(await getShipment(parcel)).toMatchObject({
    windowStart: '2027-03-08',
    windowEnd: '2027-03-14',
  });
});

describe('when another device has changed the parcel', () => {
  async function saveStaleEdit() {
    const parcel = await createPublishedParcel();
    const { sender, path, form } = parcel;
    await openEditForm(parcel);
    await typeText('Weight', '45');
    await editParcel({ client: sender.client, path, body: { ...form, title: 'Green sofa' } });
    await pressControl('Save');
    await screen.findByText(/^This parcel was changed on another device/);
    return parcel;
  }

  it('shows the change instead of saving', async () => {
    await saveStaleEdit();
    expect(screen.getByText('Title: Two-seat sofa → Green sofa')).toBeOnTheScreen();
  });

  it('saves what was typed on the second attempt', async () => {
    const parcel = await saveStaleEdit();
    await pressControl('Save');
    await screen.findByText('Changes saved');
    expect((await getShipment(parcel)).weightKg).toBe(45);
  });
});
