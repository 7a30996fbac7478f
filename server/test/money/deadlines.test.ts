import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { DueWorkService } from '../../dev/due-work.service.js';
import type { LocalServer } from '../../dev/start-local-server.js';
import { DeadlinesService } from '../../src/modules/jobs/deadlines.service.js';
import { listLoggedProblems } from '../support/logs.js';
import {
  createDeliveredParcel,
  createOfferedParcel,
  createReservedParcel,
} from '../support/parcels.js';
import { runJobs, server, startSecondServer, useTestServer } from '../support/test-server.js';
import type { TestUser } from '../support/users.js';
import { createPayableParcel } from '../support/wallets.js';
import { runOverlapping } from './overlap.js';

/**
 * Each parcel is created on 8 March at 09:00. A deadline sends its push in the transaction of its
 * effect, so the pushes count the times that it happened.
 */
const DEADLINES = [
  {
    name: 'offer expiry',
    createParcel: createOfferedParcel,
    dueTime: '2027-03-16T00:00+01:00',
    restartTime: '2027-03-17T00:00+01:00',
    push: { role: 'driver', title: 'Offer expired' },
  },
  {
    name: 'payment deadline',
    createParcel: createReservedParcel,
    dueTime: '2027-03-08T09:30+01:00',
    restartTime: '2027-03-09T09:30+01:00',
    push: { role: 'sender', title: 'Time to pay has run out' },
  },
  {
    name: 'completion reminder',
    createParcel: createDeliveredParcel,
    dueTime: '2027-03-09T09:00+01:00',
    // Any later, and the parcel completes instead.
    restartTime: '2027-03-10T08:59+01:00',
    push: { role: 'sender', title: 'Did it arrive safely?' },
  },
  {
    name: 'completion',
    createParcel: createDeliveredParcel,
    dueTime: '2027-03-10T09:00+01:00',
    restartTime: '2027-03-11T09:00+01:00',
    push: { role: 'driver', title: 'You earned' },
  },
  {
    name: 'payout',
    createParcel: createPayableParcel,
    dueTime: '2027-03-09T09:00+01:00',
    restartTime: '2027-03-10T09:00+01:00',
    push: { role: 'driver', title: 'sent to your bank' },
  },
] as const;

let secondServer: LocalServer;

useTestServer();

beforeAll(async () => {
  secondServer = await startSecondServer();
});

afterAll(() => secondServer.close());

describe.each(DEADLINES)('$name', ({ createParcel, dueTime, restartTime, push }) => {
  it('happens once when two servers process it together', async () => {
    const parcel = await createParcel();
    server.clock.setTime(new Date(dueTime));

    await runOverlapping(
      // One transaction, so that the overlap includes this parcel whatever else is overdue.
      () => server.database.runInTransaction(() => processDeadlines(server)),
      () => processDeadlines(secondServer),
    );
    await runJobs();

    expect(countPushes(parcel[push.role], push.title)).toBe(1);
    expect(listLoggedProblems()).toEqual([]);
  });

  it('happens once on another server after a day with none running', async () => {
    const parcel = await createParcel();
    server.clock.setTime(new Date(restartTime));

    await secondServer.app.get(DueWorkService).processDueWork();
    await secondServer.app.get(DueWorkService).processDueWork();

    expect(countPushes(parcel[push.role], push.title)).toBe(1);
  });
});

function processDeadlines({ app }: LocalServer) {
  return app.get(DeadlinesService).processDeadlines();
}

function countPushes(user: TestUser, title: string) {
  return server.pushSender.listPushes(user.id).filter((push) => push.title.includes(title)).length;
}
