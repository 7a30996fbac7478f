import { focusManager } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';

import { launchAccountRow } from '../support/account-interactions';
import {
  cancelParcel,
  createBookedParcel,
  createPublishedParcel,
  createUser,
  LARGE_VAN,
} from '../support/api';
import { pressControl } from '../support/interactions';
import { setPhoneClock } from '../support/phone-clock';
import { dropNextReply, phoneNetwork } from '../support/phone-network';
import { SessionProbe, waitUntilIdle } from '../support/SessionProbe';
import { TestPhone } from '../support/test-phone';

async function openOfferSheet(driver: { token: string }) {
  const { parcelId } = await createPublishedParcel();
  const phone = new TestPhone(driver);
  phone.push.tapPush(`hayon://parcels/${parcelId}`);
  phone.launchApp(<SessionProbe />);
  await pressControl('Offer to deliver');
  await waitUntilIdle();
  phoneNetwork.requests.length = 0;
  return { phone, parcelId };
}

it('refetches only the parcel and its lists after an offer', async () => {
  const { driver } = await createBookedParcel();
  const { parcelId } = await openOfferSheet(driver);

  await pressControl('Send offer');

  await screen.findByText('Offer sent');
  await waitUntilIdle();
  const otherRequests = phoneNetwork.requests.filter(
    (request) => !request.includes(parcelId) && !request.startsWith('GET /conversations'),
  );
  expect(new Set(otherRequests)).toEqual(
    new Set(['GET /deliveries', 'GET /delivery-days', 'GET /invitations', 'GET /shipments']),
  );
});

it('says that it is checking a write whose reply is lost', async () => {
  await openOfferSheet(await createUser());
  dropNextReply(/^POST .*offers$/);

  await pressControl('Send offer');

  expect(await screen.findByText('Checking whether that went through…')).toBeOnTheScreen();
});

describe('a write whose repeat waits in the background', () => {
  async function saveVehicleWithNoReply() {
    await launchAccountRow(await createUser({ vehicle: LARGE_VAN }), /^My vehicle/);
    dropNextReply(/^PUT \/me\/vehicle$/);
    await pressControl('Save');
    focusManager.setFocused(false);
    await screen.findByText('Checking whether that went through…');
  }

  it('is not sent again an hour later', async () => {
    await saveVehicleWithNoReply();
    setPhoneClock('2027-03-08T10:00:00+01:00');
    phoneNetwork.requests.length = 0;

    focusManager.setFocused(true);

    await screen.findByText(/^We couldn't check whether that went through/);
    expect(phoneNetwork.requests).not.toContain('PUT /me/vehicle');
  });

  it('does not close a screen that the user has opened since', async () => {
    await saveVehicleWithNoReply();
    await pressControl('Back');
    await pressControl(/^Blocked users/);

    focusManager.setFocused(true);

    await screen.findByText('Vehicle saved');
    expect(screen.getByRole('heading', { name: 'Blocked users' })).toBeOnTheScreen();
  });

  it('does not open a chat from a screen that the user has left', async () => {
    await openOfferSheet(await createUser());
    await pressControl('Close');
    dropNextReply(/^POST \/conversations$/);
    await pressControl('Message');
    focusManager.setFocused(false);
    await screen.findByText('Checking whether that went through…');
    await pressControl('Back');

    focusManager.setFocused(true);

    await waitUntilIdle();
    expect(screen.queryByRole('button', { name: 'Add photo' })).toBeNull();
  });

  it('does not open the posting form from a shipment that the user has left', async () => {
    const parcel = await createPublishedParcel();
    await cancelParcel(parcel.sender, parcel);
    const phone = new TestPhone(parcel.sender);
    phone.push.tapPush(`hayon://shipments/${parcel.parcelId}`);
    phone.launchApp(<SessionProbe />);
    dropNextReply(/^POST .*copy$/);
    await pressControl('Post again');
    focusManager.setFocused(false);
    await screen.findByText('Checking whether that went through…');
    await pressControl('Back');

    focusManager.setFocused(true);

    await waitUntilIdle();
    expect(screen.getByText('Where are you driving?')).toBeOnTheScreen();
  });
});
