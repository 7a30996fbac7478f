import { screen, waitFor } from '@testing-library/react-native';

import * as api from '@api/sdk.gen';
import { createPublishedParcel, createUser, type TestUser } from '../support/api';
import { pickPlace, pressControl } from '../support/interactions';
import { dropNextReply } from '../support/phone-network';
import {
  advanceToPriceStep,
  fillItemStep,
  openWizard,
  pickAddresses,
} from '../support/posting-interactions';
import { SessionProbe, waitUntilIdle } from '../support/SessionProbe';
import { TestPhone } from '../support/test-phone';

let sender: TestUser;
let phone: TestPhone;

beforeEach(async () => {
  sender = await createUser();
  phone = new TestPhone(sender);
  phone.launchApp(<SessionProbe />);
  await openWizard();
  await fillItemStep();
  await screen.findByText('Where is it going?');
});

async function saveDraft() {
  await pressControl('Save draft');
  await screen.findByText('Drafts · 1');
}

async function deleteDraft() {
  await pressControl('Delete draft: Sofa');
  await pressControl('Delete');
  await screen.findByText('Draft deleted');
}

async function listServerDrafts() {
  return (await api.listDrafts({ client: sender.client })).data.items;
}

it('resumes a draft on its step, with its place', async () => {
  await pickPlace('Pickup', '14 Rue Carnot, Mâcon');
  await saveDraft();
  await pressControl(/From Mâcon/);
  expect(await screen.findByLabelText('Number and street')).toHaveDisplayValue('14 Rue Carnot');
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
  await deleteDraft();
  expect(await screen.findByText('Nothing sent yet')).toBeOnTheScreen();
});

it('restores the form after the app restarts', async () => {
  await pickPlace('Pickup', '14 Rue Carnot, Mâcon');
  await screen.findByLabelText('Number and street');
  phone.restartApp();
  await openWizard();
  await screen.findByText('We kept what you had typed.');
  expect(screen.getByLabelText('Number and street')).toHaveDisplayValue('14 Rue Carnot');
});

it('starts an empty form in place of the restored one when asked', async () => {
  phone.restartApp();
  await openWizard();
  await pressControl(/Save it and start another parcel/);
  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('');
});

it('saves and resumes a draft offline', async () => {
  phone.setAirplaneMode(true);
  await saveDraft();
  await pressControl(/On this phone/);
  expect(await screen.findByText('Where is it going?')).toBeOnTheScreen();
});

it('deletes offline a draft that is only on the phone', async () => {
  phone.setAirplaneMode(true);
  await saveDraft();
  await deleteDraft();
  await waitFor(() => expect(screen.queryByText('Drafts · 1')).toBeNull());
});

it('deletes on reconnection a draft that was deleted offline after its save got no answer', async () => {
  dropNextReply(/^PUT \/drafts\//);
  await saveDraft();
  await waitUntilIdle();
  phone.setAirplaneMode(true);
  await deleteDraft();
  phone.restartApp();
  phone.setAirplaneMode(false);
  await waitFor(async () => expect(await listServerDrafts()).toEqual([]));
});

it('hides a draft of the server that is deleted offline', async () => {
  await saveDraft();
  phone.setAirplaneMode(true);
  await deleteDraft();
  expect(await screen.findByText('Nothing sent yet')).toBeOnTheScreen();
});

describe('a resumed draft', () => {
  async function saveAndResumeDraft(rowName: RegExp) {
    await saveDraft();
    await pressControl(rowName);
    await screen.findByText(/^Step \d of 4$/);
    return (await listServerDrafts())[0]!;
  }

  it('shows the differences when another device has published it', async () => {
    await pickAddresses();
    await advanceToPriceStep();
    const { id } = await saveAndResumeDraft(/Mâcon → Auxerre/);
    const form = { id, title: 'Green sofa' };
    await createPublishedParcel({ sender, form });
    await pressControl('Publish');
    expect(await screen.findByText('Title: Sofa → Green sofa')).toBeOnTheScreen();
  });

  it('shows the differences when another device has changed it', async () => {
    const { id, content } = await saveAndResumeDraft(/No address yet/);
    const body = { ...content, title: 'Green sofa' };
    await api.saveDraft({ client: sender.client, path: { draftId: id }, body });
    await pressControl('Save draft');
    expect(await screen.findByText('Title: Sofa → Green sofa')).toBeOnTheScreen();
  });
});
