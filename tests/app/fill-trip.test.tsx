import { screen } from '@testing-library/react-native';

import { acceptOffer, listDeliveries } from '@api/sdk.gen';
import { addCalendarDays, getToday } from '@/lib/calendar';
import { createAlert } from '../support/alerts';
import {
  createOfferedParcel,
  createPublishedParcel,
  createUser,
  type TestUser,
} from '../support/api';
import { openTab, pickDate, pressControl } from '../support/interactions';
import { launchApp } from '../support/test-phone';

/** Holds two of the test parcels, at 0.72 m³ each. */
const ESTATE_CAR = { type: 'estate', maxLengthCm: 190, maxVolumeM3: 1.5, maxLoadKg: 350 } as const;

/** A plan draws on every open parcel, so each test travels on a day of its own. */
let nextDayOffset = 200;

async function openFillTrip(driver: TestUser) {
  await createAlert(driver, ['Lyon', 'Paris']);
  launchApp(driver);
  await openTab('Alerts');
  await pressControl(/^Actions for Lyon/);
  await pressControl('Fill my trip');
}

async function planTripAmongThreeParcels() {
  const date = addCalendarDays(getToday(), nextDayOffset++);
  const buildOptions = (title: string, suggestedPriceCents: number) => ({
    form: { title, suggestedPriceCents, windowStart: date, windowEnd: date },
  });
  const dresser = await createOfferedParcel(buildOptions('Oak dresser', 9000));
  await createPublishedParcel(buildOptions('Armchair', 7000));
  await createPublishedParcel(buildOptions('Bookcase', 3000));
  const driver = await createUser({ vehicle: ESTATE_CAR });
  await openFillTrip(driver);
  await pickDate('Day of the trip', date);
  await pressControl('Plan my trip');
  await screen.findByText('Send 2 offers');
  return { driver, dresser };
}

it('offers on the best-paid parcels that fit together, in one tap', async () => {
  const { driver } = await planTripAmongThreeParcels();

  await pressControl('Send 2 offers');

  await screen.findByText('2 offers sent');
  const { items } = (await listDeliveries({ client: driver.client })).data;
  expect(items.map(({ parcel }) => parcel.title).sort()).toEqual(['Armchair', 'Oak dresser']);
});

it('replans when a parcel is removed', async () => {
  await planTripAmongThreeParcels();

  await pressControl('Remove Oak dresser');

  expect(await screen.findByText('Pick up · Bookcase')).toBeOnTheScreen();
  expect(screen.queryByText('Pick up · Oak dresser')).toBeNull();
});

it('says why one offer was not sent', async () => {
  const { dresser } = await planTripAmongThreeParcels();
  await acceptOffer({ client: dresser.sender.client, path: { offerId: dresser.offerId } });

  await pressControl('Send 2 offers');

  await screen.findByText('1 offer sent');
  expect(screen.getByText(/has just been accepted/)).toBeOnTheScreen();
});

it('goes back from the plan to the form', async () => {
  await planTripAmongThreeParcels();

  await pressControl('Back');

  expect(await screen.findByText('Plan my trip')).toBeOnTheScreen();
});

it('asks for a vehicle first', async () => {
  await openFillTrip(await createUser());

  expect(await screen.findByRole('button', { name: 'Add my vehicle' })).toBeOnTheScreen();
});
