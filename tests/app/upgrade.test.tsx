import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { createClient } from '@api/client';
import { getShipment, listMessages } from '@api/sdk.gen';
import driverPhone from '../../server/test/upgrade/release-1.0/driver-phone.json';
import manifest from '../../server/test/upgrade/release-1.0/manifest.json';
import senderPhone from '../../server/test/upgrade/release-1.0/sender-phone.json';
import { openDelivery } from '../support/handover-interactions';
import { openParcelsView, pressControl } from '../support/interactions';
import { setPhoneClock } from '../support/phone-clock';
import { spawnServer, waitForServerUrl } from '../support/start-server';
import { stopServer } from '../support/stop-server';
import { TestPhone } from '../support/test-phone';

const { codes, conversationId, parcelIds, recordedAt, users } = manifest;
const QUEUED_MESSAGE = 'I am at the door.';

let serverProcess: ReturnType<typeof spawnServer>;
let apiUrl: string;

beforeAll(async () => {
  serverProcess = spawnServer('--upgrade');
  apiUrl = await waitForServerUrl(serverProcess);
});

afterAll(() => stopServer(serverProcess));

/** Starts this release, with no network, on a phone that holds what release 1.0 stored. */
async function launchUpgradedApp(recording: typeof driverPhone | typeof senderPhone) {
  // Cached queries expire, so the phone's clock runs from the time of the recording.
  setPhoneClock(recordedAt);
  // They are keyed by the API's URL, whose port differs in each run.
  const values = JSON.stringify(recording.values).replaceAll(recording.apiUrl, apiUrl);
  await AsyncStorage.multiSet(Object.entries(JSON.parse(values)));
  const phone = new TestPhone();
  Object.entries(recording.secrets).forEach(([key, secret]) => phone.secrets.set(key, secret));
  Object.entries<string>(recording.files).forEach(([name, uri]) => phone.files.set(name, uri));
  phone.apiUrl = apiUrl;
  phone.setAirplaneMode(true);
  return phone.launchApp();
}

async function readSenderView() {
  const client = createClient({ baseURL: apiUrl, auth: users.sender.token });
  const messages = await listMessages({ client, path: { conversationId } });
  const shipment = await getShipment({ client, path: { parcelId: parcelIds.booked } });
  return {
    messages: messages.data.items.filter(({ body }) => body === QUEUED_MESSAGE),
    pickups: shipment.data.events.filter(({ status }) => status === 'picked_up'),
  };
}

it("opens the driver's route sheet offline", async () => {
  await launchUpgradedApp(driverPhone);

  await openDelivery();

  expect(await screen.findByText(/Door code 4821/)).toBeOnTheScreen();
});

it("shows the sender's delivery code offline", async () => {
  await launchUpgradedApp(senderPhone);

  await openParcelsView('My shipments');
  await pressControl('Two-seat sofa');

  expect(
    await screen.findByLabelText(new RegExp(`^Delivery code.*${[...codes.delivery].join(' ')}$`)),
  ).toBeOnTheScreen();
});

it('sends the queued message and the queued code once, when the network is back', async () => {
  const phone = await launchUpgradedApp(driverPhone);
  await openParcelsView('My deliveries');

  phone.setAirplaneMode(false);

  await waitFor(() => expect(phone.files.size).toBe(0));
  await waitFor(async () =>
    expect(await readSenderView()).toMatchObject({
      messages: [{ authorId: users.driver.id }],
      pickups: [{ photoId: expect.any(String) }],
    }),
  );
});
