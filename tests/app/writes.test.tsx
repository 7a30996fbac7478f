import { screen, waitFor } from '@testing-library/react-native';

import { createBookedParcel, createPublishedParcel, createUser } from '../support/api';
import { pressControl } from '../support/interactions';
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
    new Set(['GET /deliveries', 'GET /delivery-days', 'GET /shipments']),
  );
});

it('says that it is checking a write whose reply is lost', async () => {
  await openOfferSheet(await createUser());
  dropNextReply(/^POST .*offers$/);

  await pressControl('Send offer');

  expect(await screen.findByText('Checking whether that went through…')).toBeOnTheScreen();
});

it('repeats a write whose reply is lost', async () => {
  await openOfferSheet(await createUser());
  dropNextReply(/^POST .*offers$/);

  await pressControl('Send offer');

  await waitFor(() =>
    expect(phoneNetwork.requests.filter((request) => /^POST .*offers$/.test(request))).toHaveLength(
      2,
    ),
  );
});
