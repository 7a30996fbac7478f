import { screen } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';

import { editParcel } from '@api/sdk.gen';
import { addCalendarDays, getToday } from '@/lib/calendar';
import {
  createOfferedParcel,
  createPublishedParcel,
  getShipment,
  resetServerClock,
  setServerClock,
} from '../support/api';
import { chooseMenuAction, pressControl, typeText } from '../support/interactions';
import { advanceToPriceStep } from '../support/posting-interactions';
import { openShipment } from '../support/shipment-interactions';

afterEach(resetServerClock);

async function editOfferedParcel() {
  const parcel = await createOfferedParcel();
  await openShipment(parcel);
  await chooseMenuAction('Edit parcel');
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

it('proposes the coming week for a parcel whose dates have passed', async () => {
  const yesterday = addCalendarDays(getToday(), -1);
  await setServerClock(subDays(new Date(), 2));
  const parcel = await createPublishedParcel({
    form: { windowStart: yesterday, windowEnd: yesterday },
  });
  await resetServerClock();

  await openShipment(parcel);
  await pressControl('Choose new dates');
  await pressControl('Save');
  await screen.findByText('Changes saved');
  expect(await getShipment(parcel)).toMatchObject({
    windowStart: getToday(),
    windowEnd: addCalendarDays(getToday(), 6),
  });
});

describe('when another device has changed the parcel', () => {
  async function saveStaleEdit() {
    const parcel = await createPublishedParcel();
    const { sender, path, form } = parcel;
    await openShipment(parcel);
    await chooseMenuAction('Edit parcel');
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
