import { screen } from '@testing-library/react-native';

import { createBookedParcel, createOfferedParcel } from '../support/api';
import { openDelivery } from '../support/handover-interactions';
import { launchApp } from '../support/test-phone';

const PRIVATE_DETAILS = /rue Carnot|rue de Paris|6\s?39\s?98\s?12\s?34/;

it('shows a driver only the towns of a published parcel', async () => {
  launchApp((await createOfferedParcel()).driver);

  await openDelivery();

  expect(await screen.findByText('Mâcon')).toBeOnTheScreen();
  expect(screen.getByText('Auxerre')).toBeOnTheScreen();
  expect(screen.queryByText(PRIVATE_DETAILS)).toBeNull();
});

it('shows the full addresses on the route sheet after booking', async () => {
  launchApp((await createBookedParcel()).driver);

  await openDelivery();

  expect(await screen.findByRole('heading', { name: '14 rue Carnot' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: '7 rue de Paris' })).toBeOnTheScreen();
});
