import { add, type Duration, formatDuration } from 'date-fns';
import { beforeEach, describe, expect, it, vi } from 'vitest';

import { CleanupService } from '../../src/modules/cleanup/cleanup.service.js';
import { JobsService } from '../../src/modules/jobs/jobs.service.js';
import { createOfferedParcel } from '../support/parcels.js';
import { runJobs, server, useTestServer } from '../support/test-server.js';
import { createClient, createUser } from '../support/users.js';

useTestServer();

beforeEach(async () => {
  // The rate limiter and the job queue stamp their rows with the real time.
  server.clock.setTime(new Date());
  await server.database.pool.query(`
    delete from sign_in_codes; delete from sessions; delete from rate_limits; delete from notifications;
    select from graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))`);
});

async function countRows(source: string) {
  return (await server.database.pool.query(`select from ${source}`)).rowCount;
}

function cleanUpAfter(duration: Duration) {
  server.clock.setTime(add(server.clock.now(), duration));
  return server.app.get(CleanupService).deleteExpiredRows();
}

function requestCode() {
  return createClient().post('/auth/code', { email: 'camille@example.com' }).expect(204);
}

async function createFailedJob(maxAttempts = 1) {
  const handleJob = () => Promise.reject(new Error('Injected failure.'));
  const queue = server.app.get(JobsService).createQueue({ name: 'fail', handleJob, maxAttempts });
  await queue.enqueueJobs([{}]);
  await runJobs();
  await vi.waitUntil(() => countRows('graphile_worker.jobs where last_error is not null'), 20_000);
}

describe.each([
  {
    table: 'sign_in_codes',
    createRow: requestCode,
    kept: { minutes: 9 },
    expired: { minutes: 11 },
  },
  { table: 'rate_limits', createRow: requestCode, kept: { minutes: 59 }, expired: { minutes: 65 } },
  { table: 'sessions', createRow: createUser, kept: { days: 179 }, expired: { days: 181 } },
  {
    table: 'notifications',
    createRow: createOfferedParcel,
    kept: { days: 2 },
    expired: { days: 4 },
  },
  {
    table: 'graphile_worker.jobs',
    createRow: createFailedJob,
    kept: { days: 13 },
    expired: { days: 15 },
  },
])('a row of $table', ({ table, createRow, kept, expired }) => {
  it(`is kept after ${formatDuration(kept)}`, async () => {
    await createRow();
    await cleanUpAfter(kept);
    expect(await countRows(table)).toBeGreaterThan(0);
  });

  it(`is deleted after ${formatDuration(expired)}`, async () => {
    await createRow();
    await cleanUpAfter(expired);
    expect(await countRows(table)).toBe(0);
  });
});

it('keeps an old job that has attempts left', async () => {
  await createFailedJob(2);
  await cleanUpAfter({ days: 15 });
  expect(await countRows('graphile_worker.jobs')).toBe(1);
});
