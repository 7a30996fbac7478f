import { screen } from '@testing-library/react-native';

import { listReviews } from '@api/sdk.gen';
import { createCompletedParcel } from '../support/api';
import { pressControl, typeText } from '../support/interactions';
import { openShipment } from '../support/shipment-interactions';

async function launchReviewForm() {
  const parcel = await createCompletedParcel();
  await openShipment(parcel);
  await pressControl('Rate your driver');
  return parcel;
}

it("publishes the sender's stars and comment on the driver's profile", async () => {
  const { driver } = await launchReviewForm();
  await pressControl('4 stars', 'radio');
  await typeText('Comment', 'Careful and on time.');
  await pressControl('Publish review');
  await screen.findByText('Thank you for your review');

  const { data } = await listReviews({ client: driver.client, path: { userId: driver.id } });
  expect(data.items).toMatchObject([{ stars: 4, text: 'Careful and on time.' }]);
});

it('asks for stars before it publishes a review', async () => {
  await launchReviewForm();

  await pressControl('Publish review');

  expect(await screen.findByText('Choose from 1 to 5 stars.')).toBeOnTheScreen();
});
