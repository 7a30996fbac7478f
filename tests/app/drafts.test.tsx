import { screen } from '@testing-library/react-native';

import { createUser } from '../support/api';
import { pickPlace, pressControl } from '../support/interactions';
import {
  advanceToPriceStep,
  fillItemStep,
  openWizard,
  pickAddresses,
} from '../support/posting-interactions';
import { launchApp } from '../support/test-phone';

beforeEach(async () => {
  launchApp(await createUser());
  await openWizard();
  await fillItemStep();
  await screen.findByText('Where is it going?');
});

async function saveDraft() {
  await pressControl('Save draft');
  await screen.findByText('Drafts · 1');
}

it('resumes a draft on its step, with its place', async () => {
  await pickPlace('Pickup', '14 Rue Carnot, Mâcon');
  await saveDraft();
  await pressControl(/From Mâcon/);
  expect(await screen.findByLabelText('Pickup: 14 Rue Carnot, Mâcon (71000)')).toBeOnTheScreen();
});

it('replaces a draft with its parcel once published', async () => {
  await saveDraft();
  await pressControl(/No address yet/);
  await pickAddresses();
  await advanceToPriceStep();
  await pressControl('Publish');
  await pressControl('See my shipments');
  await screen.findByText('Published · 1');
  expect(screen.queryByText('Drafts · 1')).not.toBeOnTheScreen();
});

it('offers to save a draft on leaving', async () => {
  await pressControl('Close');
  await pressControl('Save and leave');
  expect(await screen.findByText('Drafts · 1')).toBeOnTheScreen();
});

it('saves nothing when the sender leaves without saving', async () => {
  await pressControl('Close');
  await pressControl('Leave without saving');
  expect(await screen.findByText('Nothing sent yet')).toBeOnTheScreen();
});

it('deletes a draft after a confirmation', async () => {
  await saveDraft();
  await pressControl('Delete draft: Sofa');
  await pressControl('Delete');
  expect(await screen.findByText('Nothing sent yet')).toBeOnTheScreen();
});
