import { beforeAll, expect, it } from 'vitest';

import { listIdsAsAgent, postAsAgent } from '../support/back-office.js';
import { createPublishedParcel } from '../support/parcels.js';
import { useTestServer } from '../support/test-server.js';
import { createTicket } from '../support/tickets.js';
import { createUser } from '../support/users.js';

useTestServer();

let idsByList: Record<string, string>;

beforeAll(async () => {
  const sender = await createUser({ displayName: 'Jean-Émery Cœur', phone: '+33639981234' });
  const { parcelId } = await createPublishedParcel({ sender, form: { title: 'Canapé d’angle' } });
  const { ticketId } = await createTicket({ body: 'Le colis est abîmé.' }, sender);
  idsByList = { users: sender.id, parcels: parcelId, tickets: ticketId };
});

it.each([
  ['users', 'Emery'],
  ['users', 'jean émery'],
  ['users', 'COEUR'],
  ['users', '06 39 98 1'],
  ['users', '+33 (0)6 39 98 12'],
  ['parcels', "canape d'angle"],
  ['parcels', '06.39.98.12.34'],
  ['tickets', 'abime'],
  ['tickets', '0639981234'],
])('finds one of the %s by "%s"', async (list, q) => {
  expect(await listIdsAsAgent(list, { q })).toEqual([idsByList[list]]);
});

it.each(['#', 'No. ', 'Nº\u00A0', 'n°'])(
  'finds a closed ticket from the open queue by "%s" and its number',
  async (prefix) => {
    const { ticketId, ticketNumber } = await createTicket();
    await postAsAgent(`tickets/${ticketId}/close`);

    const query = { status: 'open', q: `${prefix}${ticketNumber}` };

    expect(await listIdsAsAgent('tickets', query)).toEqual([ticketId]);
  },
);
