import { expect, it } from 'vitest';

import {
  createRefusedCapture,
  createRefusedPayout,
  createRefusedRefund,
  getAsAgent,
} from '../support/back-office.js';
import { createDisputedParcel } from '../support/disputes.js';
import { createBookedParcel } from '../support/parcels.js';
import { server, useTestServer } from '../support/test-server.js';
import { createTicket } from '../support/tickets.js';

useTestServer();

it.each([
  { countName: 'openTicketCount', createItem: createTicket },
  { countName: 'openDisputeCount', createItem: createDisputedParcel },
  { countName: 'refusedCaptureCount', createItem: createRefusedCapture },
  { countName: 'refusedRefundCount', createItem: createRefusedRefund },
  { countName: 'refusedPayoutCount', createItem: createRefusedPayout },
])('adds a new item to $countName', async ({ countName, createItem }) => {
  const initialCount = (await getAsAgent('overview'))[countName];

  await createItem();

  expect((await getAsAgent('overview'))[countName]).toBe(initialCount + 1);
});

it('counts a booking whose pickup day has ended as overdue', async () => {
  await createBookedParcel({ form: { windowStart: '2027-03-08' } });

  server.clock.setTime(new Date('2027-03-09T00:00:00+01:00'));

  expect((await getAsAgent('overview')).overdueDeliveryCount).toBe(1);
});
