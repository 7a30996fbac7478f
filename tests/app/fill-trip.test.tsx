import { screen } from '@testing-library/react-native';

import { acceptOffer, editParcel, listDeliveries } from '@api/sdk.gen';
import { createFormatters } from '@/lib/formatters';
import { createAlert } from '../support/alerts';
import {
  createBookedParcel,
  createOfferedParcel,
  createPublishedParcel,
  createUser,
  PLACE_IDS,
  type TestUser,
} from '../support/api';
import { enterHandover } from '../support/handover-interactions';
import {
  openParcelsView,
  openTab,
  pickDate,
  pressControl,
  typeText,
} from '../support/interactions';
import { dropNextReply } from '../support/phone-network';
import { launchApp } from '../support/test-phone';

/** Holds two of the test parcels, at 0.72 m³ each. */
const ESTATE_CAR = { type: 'estate', maxLengthCm: 190, maxVolumeM3: 1.5, maxLoadKg: 350 } as const;

/** Tomorrow, which is the default day of a trip. */
const TRIP_WINDOW = { windowStart: '2027-03-09', windowEnd: '2027-03-09' };

async function openFillTrip(driver: TestUser, alertChanges: { date?: string } = {}) {
  await createAlert(driver, ['Lyon', 'Paris'], alertChanges);
  launchApp(driver);
  await openTab('Alerts');
  await pressControl(/^Actions for Lyon/);
  await pressControl('Fill my trip');
}

async function planTripAmongThreeParcels() {
  const buildOptions = (title: string, suggestedPriceCents: number) => ({
    form: { title, suggestedPriceCents, ...TRIP_WINDOW },
  });
  const dresser = await createOfferedParcel(buildOptions('Oak dresser', 9000));
  await createPublishedParcel(buildOptions('Armchair', 7000));
  await createPublishedParcel(buildOptions('Bookcase', 3000));
  const driver = await createUser({ vehicle: ESTATE_CAR });
  await openFillTrip(driver);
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

it('offers the price that the driver typed', async () => {
  const { driver } = await planTripAmongThreeParcels();
  await pressControl(/^Change your price for Armchair/);
  await typeText('Your price', '82,50');
  await pressControl('Use this price');
  await screen.findByText('82.50 €');

  await pressControl('Send 2 offers');

  await screen.findByText('2 offers sent');
  const { items } = (await listDeliveries({ client: driver.client })).data;
  expect(items.map(({ offer }) => offer.priceCents).sort()).toEqual([8250, 9000]);
});

it('offers to deliver the next morning when the trip arrives late', async () => {
  const drop = { placeId: PLACE_IDS.paris, addressLine: '48 rue de Charonne' };
  await createPublishedParcel({ form: { drop } });
  const driver = await createUser({ vehicle: ESTATE_CAR });
  await openFillTrip(driver);
  await pickDate('Day of the trip', '2027-03-12');
  await pressControl(/^Leaving at/);
  await pressControl('18:00', 'radio');
  await pressControl('Plan my trip');

  await pressControl('Send 1 offer');

  await screen.findByText('1 offer sent');
  const { items } = (await listDeliveries({ client: driver.client })).data;
  expect(items).toMatchObject([
    {
      offer: { pickupDate: '2027-03-12', deliveryDate: '2027-03-13', deliverySlot: 'morning' },
    },
  ]);
});

it('reports the offers as sent when the reply is lost', async () => {
  await planTripAmongThreeParcels();
  dropNextReply(/^POST .*trips\/offers$/);

  await pressControl('Send 2 offers');

  expect(await screen.findByText('2 offers sent')).toBeOnTheScreen();
});

it('shows what changed in a planned parcel, instead of sending the offers', async () => {
  const { dresser } = await planTripAmongThreeParcels();
  const { sender, path, form } = dresser;
  await editParcel({ client: sender.client, path, body: { ...form, weightKg: 95 } });

  await pressControl('Send 2 offers');

  await screen.findByText(/Oak dresser.*no offer was sent/);
  expect(screen.getByLabelText(/Weight.*38.*95/)).toBeOnTheScreen();
});

it('warns about an offer that is pending for the same day', async () => {
  const driver = await createUser({ vehicle: ESTATE_CAR });
  await createOfferedParcel({ driver, form: TRIP_WINDOW });
  await openFillTrip(driver);

  await pressControl('Plan my trip');

  expect(await screen.findByText(/^You have an offer pending for that day/)).toBeOnTheScreen();
});

it('starts on the date of its route', async () => {
  await openFillTrip(await createUser({ vehicle: ESTATE_CAR }), { date: '2027-03-17' });

  const expectedDay = createFormatters('en').formatDate('2027-03-17');
  expect(
    await screen.findByRole('button', { name: `Day of the trip: ${expectedDay}` }),
  ).toBeOnTheScreen();
});

it("names the day's next stop after a handover, also when it is another parcel's", async () => {
  const { driver, codes } = await createBookedParcel({
    form: {
      title: 'Road bike',
      pickup: { placeId: PLACE_IDS.lyon, addressLine: '22 rue Mercière' },
      drop: { placeId: PLACE_IDS.paris, addressLine: '48 rue de Charonne' },
    },
  });
  await createBookedParcel({ driver });
  launchApp(driver);
  await openParcelsView('My deliveries');
  await pressControl(/Pick up · Road bike/);

  await enterHandover('pickup', codes.pickup);

  await screen.findByRole('heading', { name: /^Next stop/ });
  expect(screen.getByText('Pick up · Two-seat sofa')).toBeOnTheScreen();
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
