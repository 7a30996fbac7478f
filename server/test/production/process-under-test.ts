import { afterAll, beforeAll, vi } from 'vitest';

import { server } from '../support/test-server.js';
import { createClient } from '../support/users.js';
import {
  type OutsideServices,
  POLLING,
  runProgram,
  type ServerProcess,
  startOutsideServices,
  startServerProcess,
} from './server-process.js';

/** Not `dist`, which the deployment test rebuilds at the same time. */
const BUILD_DIRECTORY = 'dist-dev/faults';
/** Tells the process's database connections from the test's own. */
const APPLICATION_NAME = 'process_under_test';

export let services: OutsideServices;
export let serverProcess: ServerProcess;

/**
 * Gives the calling file a production process on the test server's database. The test server
 * only prepares and reads data; the process has the worker. Call it after `useTestServer`.
 */
export function useServerProcess() {
  beforeAll(async () => {
    services = await startOutsideServices();
    await runProgram('npm', ['run', 'build', '--', '--outDir', BUILD_DIRECTORY]);
    await startProcess();
  });

  afterAll(async () => {
    await serverProcess.sendSignal('SIGKILL');
    await services.close();
  });
}

async function startProcess(variables: NodeJS.ProcessEnv = {}) {
  serverProcess = await startServerProcess(`${BUILD_DIRECTORY}/main.js`, {
    ...services.variables,
    DATABASE_URL: server.database.url,
    PGAPPNAME: APPLICATION_NAME,
    PHOTO_DIRECTORY: server.photoDirectory,
    ...variables,
  });
}

export async function restartProcess(variables?: NodeJS.ProcessEnv) {
  await serverProcess.sendSignal('SIGKILL');
  await startProcess(variables);
}

export function createProcessClient(user?: { token: string }) {
  return createClient(user?.token, serverProcess.url);
}

export async function terminateDatabaseConnections() {
  await server.database.pool.query(
    `select pg_terminate_backend(pid) from pg_stat_activity
     where datname = current_database() and application_name = $1`,
    [APPLICATION_NAME],
  );
}

export function waitForBlockedQuery() {
  return vi.waitUntil(
    () =>
      hasRows(`pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`),
    POLLING,
  );
}

/** Ages each pending timestamp by one minute, and has the process run its deadline job. */
export async function simulateOneMinute() {
  await server.database.pool.query(`
    update payment_operations set retry_at = retry_at - interval '1 minute' where status = 'pending';
    update pending_alert_matchings set deadline_at = deadline_at - interval '1 minute';
    update graphile_worker._private_jobs set locked_at = locked_at - interval '1 minute';
    select graphile_worker.add_job('process_deadlines')`);
  await waitForJobs();
}

export function waitForJobs() {
  return vi.waitUntil(
    async () => !(await hasRows('graphile_worker.jobs where attempts < max_attempts')),
    POLLING,
  );
}

async function hasRows(source: string) {
  return (await server.database.pool.query(`select from ${source}`)).rows.length > 0;
}
