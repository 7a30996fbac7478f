import { screen, waitFor } from '@testing-library/react-native';

import { cancelParcelAsAgent, closeTicket, listTickets } from '@api/sdk.gen';
import {
  createBookedParcel,
  createOfferedParcel,
  createPublishedParcel,
  createUser,
  type TestUser,
} from '../support/api';
import { launchRouteSheet } from '../support/handover-interactions';
import { chooseMenuAction, openTab, pressControl, typeText } from '../support/interactions';
import { answerTicket, createAgent, createTicket } from '../support/support-api';
import { launchApp, launchAppAt } from '../support/test-phone';

async function listOwnTickets({ client }: TestUser) {
  return (await listTickets({ client })).data.items;
}

async function writeQuestion(text: string) {
  await openTab('Account');
  await pressControl(/Support/);
  await pressControl('Write to us');
  await pressControl(/Payment/, 'radio');
  await typeText('Your message', text);
}

it("shows the agent's answer under the user's question", async () => {
  const user = await createUser();
  launchApp(user);
  await writeQuestion('When is my card charged?');
  await pressControl('Send request');
  await screen.findByText('We have your request.');

  const [ticket] = await listOwnTickets(user);
  await answerTicket(await createAgent(), ticket!.id, 'When you book a driver.');

  expect(await screen.findByText('Inès L. · Hayon support')).toBeOnTheScreen();
  expect(screen.getByText('When you book a driver.')).toBeOnTheScreen();
});

it('keeps a question that cannot be sent offline', async () => {
  const phone = launchApp(await createUser());
  await writeQuestion('When is my card charged?');
  phone.setAirplaneMode(true);
  await pressControl('Send request');
  await screen.findByRole('button', { name: /You're offline/ });
  expect(screen.getByLabelText('Your message')).toHaveDisplayValue('When is my card charged?');
});

it('marks an answer as read once it is opened from Messages', async () => {
  const user = await createUser();
  await answerTicket(await createAgent(), (await createTicket(user)).id, 'When you book a driver.');
  launchApp(user);
  await openTab('Messages');
  await screen.findByLabelText('1 unread');
  await pressControl(/Hayon support/);
  await waitFor(async () => expect(await listOwnTickets(user)).toMatchObject([{ unreadCount: 0 }]));
});

it('reopens a closed ticket with a reply', async () => {
  const user = await createUser();
  const { id: ticketId } = await createTicket(user);
  const { client } = await createAgent();
  await closeTicket({ client, path: { ticketId }, body: { reason: 'Answered by phone.' } });
  launchAppAt(user, `hayon://tickets/${ticketId}`);
  await screen.findByText('This request is closed.');

  await typeText('Your message', 'One more thing.');
  await pressControl('Send');
  expect(await screen.findByText('We have your request.')).toBeOnTheScreen();
});

it('lets a driver ask for help from the route sheet', async () => {
  const booking = await createBookedParcel();
  launchRouteSheet(booking);
  await chooseMenuAction('Get help');
  await pressControl(/Nobody is there/);
  await pressControl('Ask support');
  await screen.findByText('We have your request.');
  expect(await listOwnTickets(booking.driver)).toMatchObject([
    { reason: 'nobody_there', parcel: { id: booking.parcelId } },
  ]);
});

it('sends a report of a listing with its details', async () => {
  const { parcelId } = await createPublishedParcel();
  const user = await createUser();
  launchAppAt(user, `hayon://parcels/${parcelId}`);
  await chooseMenuAction('Report this parcel');
  await pressControl(/Looks like a scam/);
  await typeText('Details', 'The photo comes from a catalogue.');
  await pressControl('Send report');
  await screen.findByText('Thanks for telling us');
  expect(await listOwnTickets(user)).toMatchObject([
    { kind: 'listing_report', reason: 'scam', body: 'The photo comes from a catalogue.' },
  ]);
});

it('removes an open listing from the screen when an agent takes it down', async () => {
  const { driver, parcelId, path } = await createOfferedParcel();
  launchAppAt(driver, `hayon://parcels/${parcelId}`);
  await screen.findByText('Two-seat sofa');

  const { client } = await createAgent();
  await cancelParcelAsAgent({ client, path, body: { reason: 'A prohibited item.' } });

  expect(await screen.findByText('This is no longer available.')).toBeOnTheScreen();
});
