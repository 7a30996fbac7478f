import { screen, waitFor } from '@testing-library/react-native';

import { listAlerts, updateNotificationSettings } from '@api/sdk.gen';
import type { AlertForm } from '@api/types.gen';
import { createAlert, createMaximumAlerts, createParcelBetween } from '../support/alerts';
import { createUser, type TestUser } from '../support/api';
import { openTab, pickPlace, pressControl, setSwitch } from '../support/interactions';
import { waitForSocket } from '../support/phone-network';
import { addStop, searchRoute } from '../support/search-interactions';
import { launchApp, launchAppAt, TestPhone } from '../support/test-phone';

async function openAlerts(driver: TestUser) {
  launchApp(driver);
  await openTab('Alerts');
}

async function openAlertsWithOneAlert(changes?: Partial<AlertForm>) {
  const driver = await createUser();
  await createAlert(driver, ['Nantes', 'Tours'], changes);
  await openAlerts(driver);
  return driver;
}

async function chooseAction(label: string) {
  await pressControl('Actions for Nantes → Tours');
  await pressControl(label);
}

async function listSavedAlerts({ client }: TestUser) {
  return (await listAlerts({ client })).data.items;
}

it('saves the searched route as an alert in one tap', async () => {
  const driver = await createUser();
  launchApp(driver);
  await searchRoute('Nantes', 'Tours');
  await pressControl('Save an alert');
  await screen.findByText('Alert saved');
  expect(await listSavedAlerts(driver)).toMatchObject([
    { origin: { label: 'Nantes' }, destination: { label: 'Tours' }, corridorKm: 20, active: true },
  ]);
});

it('asks for the push permission once an alert is saved', async () => {
  const phone = new TestPhone(await createUser());
  phone.push.permission = 'undetermined';
  phone.launchApp();
  await searchRoute('Nantes', 'Tours');
  expect(phone.push.permission).toBe('undetermined');
  await pressControl('Save an alert');
  await waitFor(() => expect(phone.push.permission).toBe('granted'));
});

it('pauses an alert', async () => {
  const driver = await openAlertsWithOneAlert();
  await setSwitch('Alert for Nantes → Tours', false);
  await waitFor(async () =>
    expect(await listSavedAlerts(driver)).toMatchObject([{ active: false }]),
  );
});

it('edits a paused alert without resuming it', async () => {
  const driver = await openAlertsWithOneAlert({ active: false });
  await chooseAction('Edit alert');
  await pressControl('Increase the distance');
  await pressControl('Friday', 'checkbox');
  await pressControl('Save alert');
  await screen.findByText('25 km corridor');
  expect(await listSavedAlerts(driver)).toMatchObject([
    { corridorKm: 25, weekdays: [5], active: false },
  ]);
});

it('names the roads in the form', async () => {
  await openAlertsWithOneAlert();
  await chooseAction('Edit alert');
  expect(await screen.findByText(/^A11, A85 · \d\sh/)).toBeOnTheScreen();
});

it('saves each optional setting of the form', async () => {
  const driver = await openAlertsWithOneAlert();
  await chooseAction('Edit alert');
  await addStop('Cholet');
  await pressControl('One date');
  await setSwitch('Fits my vehicle', true);
  await setSwitch('Let senders find me', true);
  await pressControl('Save alert');
  await screen.findByText('Alert saved');
  expect(await listSavedAlerts(driver)).toMatchObject([
    {
      stops: [{ label: 'Cholet' }],
      date: '2027-03-09',
      fitsVehicle: true,
      isVisibleToSenders: true,
    },
  ]);
});

it('says that alerts are muted until they are unmuted', async () => {
  const driver = await createUser();
  await updateNotificationSettings({ client: driver.client, body: { mutedGroups: ['alerts'] } });
  await openAlerts(driver);
  await screen.findByText('Your alerts are muted.');
  await pressControl(/Unmute alerts/);
  await waitFor(() => expect(screen.queryByText('Your alerts are muted.')).not.toBeOnTheScreen());
});

it('opens Alerts from the evening summary', async () => {
  launchAppAt(await createUser(), 'hayon://alerts');
  expect(await screen.findByText('Save your usual trips to be alerted.')).toBeOnTheScreen();
});

it('refuses a route from a town to itself', async () => {
  await openAlertsWithOneAlert();
  await chooseAction('Edit alert');
  await pickPlace('To', 'Nantes');
  await pressControl('Save alert');
  expect(await screen.findByText('Choose two places at least 1 km apart.')).toBeOnTheScreen();
});

it('asks for the days of the return trip', async () => {
  const driver = await openAlertsWithOneAlert();
  await chooseAction('Add the return trip');
  await pressControl('Sunday', 'checkbox');
  await pressControl('Save alert');
  await screen.findByLabelText('Alert for Tours → Nantes');
  expect(await listSavedAlerts(driver)).toMatchObject([{ weekdays: [7] }, { weekdays: [] }]);
});

it('shows the empty state once the last alert is deleted', async () => {
  await openAlertsWithOneAlert();
  await chooseAction('Delete alert');
  await pressControl('Delete');
  expect(await screen.findByText('Save your usual trips to be alerted.')).toBeOnTheScreen();
});

it("opens an alert's matches in the list", async () => {
  await createParcelBetween(['Angers', 'Saumur'], { title: 'Rocking chair' });
  await openAlertsWithOneAlert();
  await pressControl('1 parcel on this route');
  await screen.findByText(/^A11, A85 · .* · 1 parcel$/);
  expect(await screen.findByText('Rocking chair')).toBeOnTheScreen();
});

it("refreshes an alert's count when a matching parcel is published", async () => {
  await openAlertsWithOneAlert();
  await screen.findByText('20 km corridor');
  await waitForSocket();
  await createParcelBetween(['Angers', 'Saumur']);
  expect(await screen.findByText('1 parcel on this route')).toBeOnTheScreen();
});

it('offers no new alert once there are 20', async () => {
  const driver = await createUser();
  await createMaximumAlerts(driver);
  await openAlerts(driver);
  await screen.findByText('You have 20 alerts, the maximum.');
  expect(screen.getByRole('button', { name: 'New alert' })).toBeDisabled();
});
