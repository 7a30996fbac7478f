import { type QueryClient, useQueryClient } from '@tanstack/react-query';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { useEffect } from 'react';

import { client } from '@api/client.gen';
import { cancelParcel, reportProblem } from '@api/sdk.gen';
import type { HandoverForm, ParcelStatus } from '@api/types.gen';
import { createFormatters } from '@/lib/formatters';
import {
  createBookedParcel,
  createPickedUpParcel,
  getShipment,
  resetServerClock,
  setServerClock,
  submitHandover,
  type TestUser,
} from '../support/api';
import { enterHandover, openDelivery, submitCode } from '../support/handover-interactions';
import { openParcelsView, pressControl } from '../support/interactions';
import { readStoredText, waitForStorageKey } from '../support/phone-storage';
import { launchApp, TestPhone } from '../support/test-phone';

type Booking = Awaited<ReturnType<typeof createBookedParcel>>;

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

/** Starts the app with a network, opens nothing, and restarts it with none. */
async function startOffline(driver: TestUser, bookings: Booking[]) {
  const phone = launchApp(driver);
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

async function waitForStatus(booking: Booking, status: ParcelStatus) {
  await waitFor(async () => expect((await getShipment(booking)).status).toBe(status));
}

describe('after a cold start with no network', () => {
  it('opens a route sheet that was never opened', async () => {
    const booking = await createBookedParcel();
    await startOffline(booking.driver, [booking]);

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
    await startOffline(booking.driver, [booking]);

    await openParcelsView('My deliveries');

    const addresses = await screen.findAllByText(/^\d+ rue/);
    expect(addresses.map((address) => address.props.children)).toEqual([
      '14 rue Carnot',
      '7 rue de Paris',
    ]);
  });
});

/** Queues three handovers of two parcels, restarts with a network, and waits until all are accepted. */
async function sendQueueAfterRestart() {
  const sofa = await createBookedParcel();
  const bike = await createBookedParcel({ driver: sofa.driver, form: { title: 'Road bike' } });
  const phone = await startOffline(sofa.driver, [sofa, bike]);
  await openDelivery();
  await queueHandover('pickup', sofa.codes.pickup);
  await queueHandover('delivery', sofa.codes.delivery);
  await pressControl('Back');
  await openDelivery('Road bike');
  await queueHandover('pickup', bike.codes.pickup);
  const restartTime = new Date().toISOString();

  phone.restartApp();
  phone.setAirplaneMode(false);

  await waitFor(() => expect(acceptedEntries).toHaveLength(3));
  return { restartTime, sofa };
}

describe('handovers queued before a restart', () => {
  it('go out in order for a parcel', async () => {
    const { sofa } = await sendQueueAfterRestart();
    expect((await getShipment(sofa)).status).toBe('delivered');
  });

  it('each keep their own photo', async () => {
    await sendQueueAfterRestart();
    expect(new Set(acceptedEntries.map((entry) => entry.photoId)).size).toBe(3);
  });

  it('each keep the time of their entry', async () => {
    const { restartTime } = await sendQueueAfterRestart();
    const earlierTimes = acceptedEntries
      .map((entry) => entry.deviceTime)
      .filter((time) => time < restartTime);
    expect(new Set(earlierTimes).size).toBe(3);
  });
});

it('holds a delivery behind a refused pickup until only the code is retyped', async () => {
  const booking = await createBookedParcel();
  const phone = await startOffline(booking.driver, [booking]);
  await openDelivery();
  await queueHandover('pickup', booking.codes.delivery);
  await queueHandover('delivery', booking.codes.delivery);
  await pressControl('Back');

  phone.setAirplaneMode(false);
  await pressControl('Enter the code again');
  await submitCode('pickup', booking.codes.pickup);

  await waitForStatus(booking, 'delivered');
  await waitFor(() => expect(phone.files.size).toBe(0));
});

it('lets the driver send support a queued delivery of a parcel that is now disputed', async () => {
  const booking = await createPickedUpParcel();
  const phone = await startOffline(booking.driver, [booking]);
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

it('keeps a route sheet when 3 MB of newer results force an eviction', async () => {
  const receiveQueryClient = jest.fn<void, [QueryClient]>();
  function QueryClientProbe() {
    const queryClient = useQueryClient();
    useEffect(() => receiveQueryClient(queryClient), [queryClient]);
    return null;
  }
  const booking = await createBookedParcel();
  const phone = new TestPhone(booking.driver).launchApp(<QueryClientProbe />);
  await waitForStorageKey('getRouteSheet', booking.parcelId);
  phone.setAirplaneMode(true);
  const [queryClient] = receiveQueryClient.mock.lastCall!;
  for (let index = 0; index < 30; index += 1) {
    queryClient.setQueryData([{ _id: 'searchParcelsNearby', index }], 'x'.repeat(100_000), {
      updatedAt: Date.now() + index,
    });
  }
  await waitForStorageKey('"index":29');
  expect(await readStoredText()).not.toContain('"index":0');

  phone.restartApp();
  await openDelivery();

  expect(await screen.findByText(booking.codes.pickup)).toBeOnTheScreen();
});

it('announces each of two refused codes', async () => {
  const sofa = await createBookedParcel();
  const bike = await createBookedParcel({ driver: sofa.driver, form: { title: 'Road bike' } });
  const phone = await startOffline(sofa.driver, [sofa, bike]);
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

it('forgets a mistyped code once its driver has cancelled the delivery', async () => {
  const { driver, path, codes } = await createBookedParcel();
  const phone = launchApp(driver);
  await openDelivery();
  await enterHandover('pickup', codes.delivery);
  await screen.findByText(/4 tries left/);

  await cancelParcel({
    client: driver.client,
    path,
    body: { expectedRefundCents: 8600, reason: 'My van broke down.' },
  });

  await waitFor(() => expect(phone.files.size).toBe(0));
});

it('lets the driver delete a code that is not sent yet', async () => {
  const booking = await createBookedParcel();
  const phone = await startOffline(booking.driver, [booking]);
  await openDelivery();
  await queueHandover('pickup', booking.codes.pickup);

  await pressControl(/Delete code and photo/);
  await pressControl('Delete');

  await waitFor(() => expect(phone.files.size).toBe(0));
});

describe("when the server's time differs from the phone's", () => {
  const HOUR_MS = 60 * 60 * 1000;
  afterEach(resetServerClock);

  it('shows a late handover at the time of its entry, and when it was received', async () => {
    const booking = await createBookedParcel();
    const phone = await startOffline(booking.driver, [booking]);
    await openDelivery();
    await queueHandover('pickup', booking.codes.pickup);

    await setServerClock(new Date(Date.now() + 5 * HOUR_MS));
    phone.setAirplaneMode(false);

    await waitFor(() => expect(acceptedEntries).toHaveLength(1));
    const entryTime = createFormatters('en').formatTime(acceptedEntries[0]!.deviceTime);
    expect(await screen.findByText(new RegExp(`${entryTime} \\(received `))).toBeOnTheScreen();
  });

  it('counts a lock down from 15 minutes on a phone that is an hour fast', async () => {
    const booking = await createBookedParcel();
    await setServerClock(new Date(Date.now() - HOUR_MS));
    const wrongCodes = { ...booking.codes, pickup: booking.codes.delivery };
    for (let index = 0; index < 5; index += 1) {
      await expect(submitHandover({ ...booking, codes: wrongCodes }, 'pickup')).rejects.toThrow();
    }
    launchApp(booking.driver);

    await openDelivery();

    expect(await screen.findByText(/Try again in 1[345]:\d\d/)).toBeOnTheScreen();
  });
});
