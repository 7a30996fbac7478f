import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { client } from '@api/client.gen';
import { reportProblem } from '@api/sdk.gen';
import type { HandoverForm } from '@api/types.gen';
import { createFormatters } from '@/lib/formatters';
import {
  createBookedParcel,
  createPickedUpParcel,
  getShipment,
  setServerClock,
  submitHandover,
  type TestBooking,
} from '../support/api';
import {
  enterHandover,
  launchRouteSheet,
  openDelivery,
  submitCode,
} from '../support/handover-interactions';
import { openParcelsView, pressControl } from '../support/interactions';
import { setPhoneClock } from '../support/phone-clock';
import { readStoredText, waitForStorageKey } from '../support/phone-storage';
import { launchApp } from '../support/test-phone';

let acceptedEntries: HandoverForm[] = [];

client.instance.interceptors.response.use((response) => {
  if (response.config.url?.endsWith('/handovers')) {
    acceptedEntries.push(JSON.parse(response.config.data));
  }
  return response;
});

beforeEach(() => {
  acceptedEntries = [];
});

/** Starts the driver's app with a network, opens nothing, and restarts it with none. */
async function startOffline(...bookings: TestBooking[]) {
  const phone = launchApp(bookings[0]!.driver);
  await waitForStorageKey('listDeliveryDays');
  for (const { parcelId } of bookings) {
    await waitForStorageKey('getRouteSheet', parcelId);
  }
  phone.restartOffline();
  return phone;
}

async function queueHandover(...entry: Parameters<typeof enterHandover>) {
  await enterHandover(...entry);
  await screen.findByRole('heading', { name: 'Saved, not checked yet' });
  await pressControl('Done');
}

describe('after a cold start with no network', () => {
  it('opens a route sheet that was never opened', async () => {
    const booking = await createBookedParcel();
    await startOffline(booking);

    await openDelivery();

    expect(await screen.findByText(booking.codes.pickup)).toBeOnTheScreen();
  });

  it('shows the sender the codes of a shipment that was never opened', async () => {
    const { sender, parcelId, codes } = await createBookedParcel();
    const phone = launchApp(sender);
    await waitForStorageKey('getShipment', parcelId);
    phone.restartOffline();

    await openParcelsView('My shipments');
    await pressControl('Two-seat sofa');

    expect(
      await screen.findByLabelText(new RegExp(`^Delivery code.*${[...codes.delivery].join(' ')}$`)),
    ).toBeOnTheScreen();
  });

  it("lists the day's stops in order", async () => {
    const booking = await createBookedParcel();
    await startOffline(booking);

    await openParcelsView('My deliveries');

    const addresses = await screen.findAllByText(/^\d+ rue/);
    expect(addresses.map((address) => address.props.children)).toEqual([
      '14 rue Carnot',
      '7 rue de Paris',
    ]);
  });
});

describe('handovers queued before a restart', () => {
  async function sendQueueAfterRestart() {
    const booking = await createBookedParcel();
    const phone = await startOffline(booking);
    await openDelivery();
    setPhoneClock('2027-03-08T09:00:00Z');
    await queueHandover('pickup', booking.codes.pickup);
    setPhoneClock('2027-03-08T11:00:00Z');
    await queueHandover('delivery', booking.codes.delivery);
    setPhoneClock('2027-03-08T13:00:00Z');

    phone.restartApp();
    phone.setAirplaneMode(false);

    await waitFor(() => expect(acceptedEntries).toHaveLength(2));
  }

  it('each keep their own photo', async () => {
    await sendQueueAfterRestart();
    expect(acceptedEntries[0]!.photoId).not.toBe(acceptedEntries[1]!.photoId);
  });

  it('each keep the time of their entry', async () => {
    await sendQueueAfterRestart();
    expect(acceptedEntries).toMatchObject([
      { action: 'pickup', deviceTime: expect.stringContaining('T09:') },
      { action: 'delivery', deviceTime: expect.stringContaining('T11:') },
    ]);
  });
});

it('holds a delivery behind a refused pickup until only the code is retyped', async () => {
  const booking = await createBookedParcel();
  const phone = await startOffline(booking);
  await openDelivery();
  await queueHandover('pickup', booking.codes.delivery);
  await queueHandover('delivery', booking.codes.delivery);
  await pressControl('Back');

  phone.setAirplaneMode(false);
  await pressControl('Enter the code again');
  await submitCode('pickup', booking.codes.pickup);

  await waitFor(() => expect(phone.files.size).toBe(0));
  expect((await getShipment(booking)).status).toBe('delivered');
});

it('lets the driver send support a queued delivery of a parcel that is now disputed', async () => {
  const booking = await createPickedUpParcel();
  const phone = await startOffline(booking);
  await openDelivery();
  await queueHandover('delivery', booking.codes.delivery);
  await reportProblem({
    client: booking.sender.client,
    path: booking.path,
    body: { reason: 'lost', description: 'It never arrived at my address.' },
  });

  phone.setAirplaneMode(false);
  fireEvent.press(
    within(await screen.findByLabelText('Delivery code refused')).getByText('See what to do'),
  );
  await pressControl('Send my proof to support');

  expect(
    await screen.findByText(new RegExp(`was given the code ${booking.codes.delivery}`)),
  ).toBeOnTheScreen();
});

it('announces each of two refused codes', async () => {
  const sofa = await createBookedParcel();
  const bike = await createBookedParcel({ driver: sofa.driver, form: { title: 'Road bike' } });
  const phone = await startOffline(sofa, bike);
  await openDelivery();
  await queueHandover('pickup', sofa.codes.delivery);
  await pressControl('Back');
  await openDelivery('Road bike');
  await queueHandover('pickup', bike.codes.delivery);

  phone.setAirplaneMode(false);
  await waitFor(async () =>
    expect((await readStoredText()).match(/wrong_handover_code/g)).toHaveLength(2),
  );
  const firstMessage = (await screen.findByText(/wasn't accepted/)).props.children;
  await pressControl('Later');

  const otherTitle = firstMessage.includes('Road bike') ? 'Two-seat sofa' : 'Road bike';
  expect(await screen.findByText(new RegExp(`“${otherTitle}” wasn't accepted`))).toBeOnTheScreen();
});

it('lets the driver delete a code that is not sent yet', async () => {
  const booking = await createBookedParcel();
  const phone = await startOffline(booking);
  await openDelivery();
  await queueHandover('pickup', booking.codes.pickup);

  await pressControl(/Delete code and photo/);
  await pressControl('Delete');

  await waitFor(() => expect(phone.files.size).toBe(0));
});

describe("when the server's time differs from the phone's", () => {
  it('shows a late handover at the time of its entry, and when it was received', async () => {
    const booking = await createBookedParcel();
    const phone = await startOffline(booking);
    await openDelivery();
    await queueHandover('pickup', booking.codes.pickup);

    await setServerClock('2027-03-08T14:00:00+01:00');
    phone.setAirplaneMode(false);

    await waitFor(() => expect(acceptedEntries).toHaveLength(1));
    const entryTime = createFormatters('en').formatTime(acceptedEntries[0]!.deviceTime);
    expect(await screen.findByText(new RegExp(`${entryTime} \\(received `))).toBeOnTheScreen();
  });

  it('counts a lock down from 15 minutes on a phone that is an hour fast', async () => {
    const booking = await createBookedParcel();
    await setServerClock('2027-03-08T08:00:00+01:00');
    const wrongCodes = { ...booking.codes, pickup: booking.codes.delivery };
    for (let index = 0; index < 5; index += 1) {
      await expect(submitHandover({ ...booking, codes: wrongCodes }, 'pickup')).rejects.toThrow();
    }

    launchRouteSheet(booking);

    expect(await screen.findByText(/Try again in 1[345]:\d\d/)).toBeOnTheScreen();
  });
});
