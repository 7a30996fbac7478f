import { screen, waitFor } from '@testing-library/react-native';

import { getDispute } from '@api/sdk.gen';
import { createDeliveredParcel } from '../support/api';
import { launchRouteSheet } from '../support/handover-interactions';
import { addGalleryPhoto, pressControl, typeText } from '../support/interactions';
import { openShipment } from '../support/shipment-interactions';
import {
  createDisputedParcel,
  createLostParcel,
  DECISION_REASON,
  settleWithSplit,
} from '../support/support-api';

async function fillReportForm(claimText: string) {
  const parcel = await createDeliveredParcel();
  await openShipment(parcel);
  await pressControl('Report a problem');
  await pressControl(/The item is damaged/, 'radio');
  await typeText('What happened', 'The left armrest is torn.');
  await typeText('Amount you claim', claimText);
  return parcel;
}

async function sendReport() {
  await pressControl('Send report');
  await pressControl('Report it');
  await screen.findByText(/^You reported/);
}

it('shows the sender the decision on their report as it arrives', async () => {
  const { parcelId } = await fillReportForm('');
  await sendReport();
  await settleWithSplit(parcelId);
  expect(await screen.findByText(DECISION_REASON)).toBeOnTheScreen();
  expect(screen.getByLabelText('Refund to your card: 20.00 €')).toBeOnTheScreen();
});

it('sends the photo and the claim with the report', async () => {
  const { sender, path } = await fillReportForm('299,50');
  await addGalleryPhoto();
  await screen.findByLabelText('Remove photo');
  await waitFor(() => expect(screen.queryAllByLabelText('Uploading photo').length).toBe(0));
  await sendReport();
  expect((await getDispute({ client: sender.client, path })).data).toMatchObject({
    claimCents: 29_950,
    photoIds: [expect.any(String)],
  });
});

it('explains a claim above the cover under its field', async () => {
  await fillReportForm('1500');
  await pressControl('Send report');
  expect(await screen.findByText('At most 1,000 €.')).toBeOnTheScreen();
});

it('shows the driver their share in their thread', async () => {
  const parcel = await createDisputedParcel();
  launchRouteSheet(parcel);
  await pressControl('Message support');
  await screen.findByText('Tell us what happened.');
  await settleWithSplit(parcel.parcelId);
  expect(await screen.findByLabelText('To your wallet: 40.00 €')).toBeOnTheScreen();
});

it('tells the sender that their claim was refused', async () => {
  const parcel = await createDisputedParcel();
  await settleWithSplit(parcel.parcelId, 0);
  await openShipment(parcel);
  expect(await screen.findByText(/^Your claim for 300\s€ was refused/)).toBeOnTheScreen();
});

it('lets the sender claim in a dispute that support opened', async () => {
  await openShipment(await createLostParcel());
  await pressControl('Claim on your cover');
  await typeText('Amount you claim', '450');
  await pressControl('Send my claim');
  expect(await screen.findByLabelText(/^Amount claimed: 450.00/)).toBeOnTheScreen();
});
