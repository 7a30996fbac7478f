import { screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';

import { stopPositionSharing, updateDriverPosition } from '@api/sdk.gen';
import {
  createBookedParcel,
  createPublishedParcel,
  PLACE_IDS,
  setServerClock,
  submitHandover,
} from '../support/api';
import { enterHandover, launchRouteSheet } from '../support/handover-interactions';
import { openTab, pressControl } from '../support/interactions';
import { getArrival, POSITIONS, startSharing } from '../support/on-the-way';
import { phoneNetwork, waitForSocket } from '../support/phone-network';
import { readStoredText } from '../support/phone-storage';
import { openShipment } from '../support/shipment-interactions';

describe('a driver', () => {
  async function openSharingSheet() {
    const booking = await createBookedParcel();
    const phone = launchRouteSheet(booking);
    await pressControl("I'm on my way");
    return { booking, phone };
  }

  async function sharePosition() {
    const { booking, phone } = await openSharingSheet();
    await pressControl('Share my position');
    await waitFor(() => expect(phone.location.isUpdating).toBe(true));
    return { booking, phone };
  }

  it('reports positions while the app has no screen', async () => {
    const { booking, phone } = await sharePosition();
    screen.unmount();
    await phone.location.moveTo(POSITIONS.villefranche);
    expect((await getArrival(booking))?.approach?.position).toEqual(POSITIONS.villefranche);
  });

  it('stores no position that cannot be sent', async () => {
    const { phone } = await sharePosition();
    phone.setAirplaneMode(true);
    await phone.location.moveTo(POSITIONS.villefranche);
    expect(await readStoredText()).not.toContain('"latitude":45.99,');
  });

  it.each(['Map', 'Messages'] as const)('sees on the %s tab that sharing is on', async (tab) => {
    await sharePosition();
    await pressControl('Back');
    await openTab(tab);
    expect(await screen.findByText('Sharing your position')).toBeOnTheScreen();
  });

  it('sees on Parcel detail that sharing is on', async () => {
    const { phone } = await sharePosition();
    phone.push.tapPush(`hayon://parcels/${(await createPublishedParcel()).parcelId}`);
    await screen.findByText('Offer to deliver');
    expect(screen.getByText('Sharing your position')).toBeOnTheScreen();
  });

  it("stops the phone's updates with no signal", async () => {
    const { phone } = await sharePosition();
    phone.setAirplaneMode(true);
    await pressControl('Stop sharing my position');
    await waitFor(() => expect(phone.location.isUpdating).toBe(false));
  });

  it('has the position erased at the next connection after stopping offline', async () => {
    const { booking, phone } = await sharePosition();
    phone.setAirplaneMode(true);
    await pressControl('Stop sharing my position');
    await screen.findByText("I'm on my way");
    phone.restartApp();
    phone.setAirplaneMode(false);
    await waitFor(async () => expect(await getArrival(booking)).toBeNull());
  });

  it('stops sharing at a handover that has no signal', async () => {
    const { booking, phone } = await sharePosition();
    phone.setAirplaneMode(true);
    await enterHandover('pickup', booking.codes.pickup);
    await waitFor(() => expect(phone.location.isUpdating).toBe(false));
  });

  it('stops sharing at sign-out', async () => {
    const { phone } = await sharePosition();
    await pressControl('Back');
    await openTab('Account');
    await pressControl('Sign out');
    await waitFor(() => expect(phone.location.isUpdating).toBe(false));
  });

  it('stops in the background once the server has ended the sharing', async () => {
    const { booking, phone } = await sharePosition();
    screen.unmount();
    await submitHandover(booking, 'pickup');
    await phone.location.moveTo(POSITIONS.villefranche);
    expect(phone.location.isUpdating).toBe(false);
  });

  it('gives a time instead when the location is denied', async () => {
    const { booking, phone } = await openSharingSheet();
    phone.location.permission = 'denied';
    await pressControl('Share my position');
    await screen.findByText(/no access to your location/);

    await pressControl(/45\smin/, 'radio');
    await pressControl('Send this time');

    await screen.findByText(/expects you around/);
    expect(await getArrival(booking)).toMatchObject({ approach: null });
  });
});

describe('a sender', () => {
  async function receiveDriverPosition() {
    const booking = await createBookedParcel();
    await openShipment(booking);
    await screen.findByText('Pickup code');
    await waitForSocket();
    await startSharing(booking);
    await screen.findByText(/^Arriving around \d\d:\d\d$/);
    return booking;
  }

  it('sees the driver come closer, with no request for each position', async () => {
    const { driver, path } = await receiveDriverPosition();
    phoneNetwork.requests.length = 0;
    await updateDriverPosition({ client: driver.client, path, body: POSITIONS.villefranche });
    await screen.findByText(/^[34]\d km to Mâcon/);
    expect(phoneNetwork.requests.filter((request) => request.includes(path.parcelId))).toEqual([]);
  });

  it("keeps the driver's position out of the phone's storage", async () => {
    await receiveDriverPosition();
    expect(await readStoredText()).not.toContain('getDriverPosition');
  });

  it('loses the map when the driver stops sharing', async () => {
    const { driver, path } = await receiveDriverPosition();
    await stopPositionSharing({ client: driver.client, path });
    await waitFor(() => expect(screen.queryByText(/^Arriving/)).toBeNull());
  });

  it('is not shown an old position as live', async () => {
    const booking = await createBookedParcel();
    await startSharing(booking);
    await setServerClock('2027-03-08T09:15:00+01:00');
    await openShipment(booking);
    expect(await screen.findByText(/^Last seen 1\d min ago$/)).toBeOnTheScreen();
  });

  it('is told that a time comes from the driver', async () => {
    const booking = await createBookedParcel();
    await startSharing(booking, { stopName: 'pickup', arrivalAt: '2027-03-08T10:00:00.000Z' });
    await openShipment(booking);
    expect(
      await screen.findByText(/^Karim B\. is on the way to Mâcon, and gave this time/),
    ).toBeOnTheScreen();
  });

  it("is prompted to share a contact's link until it is shared", async () => {
    jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    const pickup = { placeId: PLACE_IDS.macon, addressLine: '14 rue Carnot', contactName: 'Odile' };
    await openShipment(await createBookedParcel({ form: { pickup } }));

    await pressControl('Share with Odile');

    await waitFor(() => expect(screen.queryByText('Odile hands it over')).not.toBeOnTheScreen());
    expect(Share.share).toHaveBeenCalledWith({ message: expect.stringContaining('is collecting') });
  });
});
