import { expect, it } from 'vitest';

import { createCompletedParcel, createPublishedParcel } from '../support/parcels.js';
import { createAlert, getTown } from '../support/routes.js';
import { useTestServer } from '../support/test-server.js';
import { createAgent, createTicket } from '../support/tickets.js';
import { createUser } from '../support/users.js';
import { SPECIAL_TEXT } from './valid-inputs.js';

useTestServer();

const STORED_TEXT = SPECIAL_TEXT.replace('\0', '');

it('keeps special characters in a display name as text', async () => {
  const user = await createUser();
  await user.put('/me/profile', {
    displayName: SPECIAL_TEXT,
    accountType: 'individual',
    phone: '0639980000',
  });
  expect((await user.get(`/users/${user.id}`)).text).toContain(`"displayName":"${STORED_TEXT}"`);
});

it("keeps special characters in an alert's label as text", async () => {
  const { alert } = await createAlert({
    origin: { ...(await getTown('lyon')), label: SPECIAL_TEXT },
  });
  expect(alert.origin.label).toBe(STORED_TEXT);
});

it('keeps special characters in a review as text', async () => {
  const { sender, driver, parcelId } = await createCompletedParcel();
  await sender.post(`/parcels/${parcelId}/review`, { stars: 5, text: SPECIAL_TEXT });
  expect((await sender.get(`/users/${driver.id}/reviews`)).body.items[0].text).toBe(STORED_TEXT);
});

it('ignores special characters in a place query', async () => {
  const user = await createUser();
  const { body } = await user.get('/places').query({ q: "Auxerre'; -- % 🛋️\0" });
  expect(body.items[0].townName).toBe('Auxerre');
});

it("finds a title by its special characters in an agent's search", async () => {
  const { parcelId } = await createPublishedParcel({ form: { title: SPECIAL_TEXT } });
  const agent = await createAgent();
  const { body } = await agent.get('/agent/parcels').query({ q: SPECIAL_TEXT });
  expect(body.items).toMatchObject([{ id: parcelId }]);
});

it.each(['users', 'parcels', 'tickets'])(
  "reads no wildcard in an agent's search of %s",
  async (listName) => {
    await createTicket({}, (await createPublishedParcel()).sender);
    const agent = await createAgent();
    expect((await agent.get(`/agent/${listName}`).query({ q: '%_%' })).body.items).toEqual([]);
  },
);
