import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { add, type Duration } from 'date-fns';
import { pino } from 'pino';
import { afterAll, afterEach, beforeAll, beforeEach, inject, onTestFailed, vi } from 'vitest';

import { AdjustableClock } from '../../dev/adjustable-clock.js';
import { DueWorkService } from '../../dev/due-work.service.js';
import { createTestDatabase, dropDatabase, getLocalDatabaseUrl } from '../../dev/local-database.js';
import { type LocalServer, startLocalServer } from '../../dev/start-local-server.js';
import { JobRunner } from '../../src/modules/jobs/job-runner.js';

/** Monday 8 March 2027, 09:00 in Paris: the time at which each test starts. */
const START_TIME = new Date('2027-03-08T09:00:00+01:00');

class StoppedClock extends AdjustableClock {
  protected override readSystemTime() {
    return 0;
  }
}

/** The server of the current test file. */
export let server: LocalServer & { photoDirectory: string; logLines: string[] };

interface TestServerOptions {
  startTime?: Date;
  createStorage?: (databaseUrl: string, photoDirectory: string) => Promise<void>;
}

/** Gives the calling file a server on a database of its own. Jobs run only when a test asks. */
export function useTestServer({
  startTime = START_TIME,
  createStorage = (databaseUrl) => createTestDatabase(databaseUrl, inject('templateDatabaseName')),
}: TestServerOptions = {}) {
  beforeAll(async () => {
    const databaseUrl = getLocalDatabaseUrl(`hayon_test_${randomBytes(6).toString('hex')}`);
    const photoDirectory = await mkdtemp(path.join(tmpdir(), 'hayon-photos-'));
    await createStorage(databaseUrl, photoDirectory);
    const logLines: string[] = [];
    const logger = createLogger(logLines);
    const localServer = await startLocalServer({
      databaseUrl,
      photoDirectory,
      logger,
      clock: new StoppedClock(),
    });
    localServer.clock.setTime(startTime);
    server = { ...localServer, photoDirectory, logLines };
  });

  beforeEach(() => {
    server.clock.setTime(startTime);
    server.logLines.length = 0;
    onTestFailed(() =>
      console.error(server.logLines.filter((line) => !line.includes('"level":30')).join('')),
    );
  });

  afterEach(() => {
    vi.restoreAllMocks();
    server.paymentGateway.clearFaults();
  });

  afterAll(async () => {
    await server.close();
    await dropDatabase(server.database.url);
    await rm(server.photoDirectory, { recursive: true });
  });
}

/** Starts another instance on the same database and outside services. The caller closes it. */
export function startSecondServer() {
  return startLocalServer({
    ...server,
    databaseUrl: server.database.url,
    logger: createLogger(server.logLines),
  });
}

export function runJobs() {
  return server.app.get(JobRunner).runReadyJobs();
}

/** For a test that reads the job tables afterwards. */
export function finishJobs() {
  return server.app.get(DueWorkService).finishJobs();
}

/** Sets the clock, then processes the deadlines and jobs that are due. */
export function advanceClockTo(instant: Date | string) {
  server.clock.setTime(new Date(instant));
  return server.app.get(DueWorkService).processDueWork();
}

export function advanceClock(duration: Omit<Duration, 'years' | 'months' | 'weeks' | 'days'>) {
  return advanceClockTo(add(server.clock.now(), duration));
}

function createLogger(logLines: string[]) {
  return pino({ base: null }, { write: (line) => logLines.push(line) });
}
