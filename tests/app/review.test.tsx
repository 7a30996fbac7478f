import { screen } from '@testing-library/react-native';

import { launchAccountRow } from '../support/account-interactions';
import { createCompletedParcel } from '../support/api';
import { pressControl, typeText } from '../support/interactions';
import { TestPhone } from '../support/test-phone';

async function launchReviewForm() {
  const parcel = await createCompletedParcel();
  const phone = new TestPhone(parcel.sender);
  phone.push.tapPush(`hayon://shipments/${parcel.parcelId}`);
  phone.launchApp();
  await pressControl('Rate your driver');
  return parcel;
}

it("shows the sender's review in the driver's Ratings", async () => {
  const { driver } = await launchReviewForm();
  await pressControl('4 stars', 'radio');
  await typeText('Comment', 'Careful and on time.');
  await pressControl('Publish review');
  await screen.findByText('Thank you for your review');

  screen.unmount();
  await launchAccountRow(driver, 'Ratings');

  expect(await screen.findByText('Careful and on time.')).toBeOnTheScreen();
});

it('asks for stars before it publishes a review', async () => {
  await launchReviewForm();

  await pressControl('Publish review');

  expect(await screen.findByText('Choose from 1 to 5 stars.')).toBeOnTheScreen();
});
