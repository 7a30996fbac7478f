import fc from 'fast-check';
import { expect, it, vi } from 'vitest';

import { NotificationsService } from '../../src/modules/notifications/notifications.service.js';
import { listLoggedProblems } from '../support/logs.js';
import { server, useTestServer } from '../support/test-server.js';
import { assertInvariants, assertNothingIsOwed, takeSnapshot } from './invariants.js';
import { commandSequence, parcelPlans } from './sequence-arbitraries.js';
import { Simulation } from './simulation.js';

// A longer run: MONEY_SEQUENCE_COUNT=2000 MONEY_SEED=7 npx vitest run random-sequences
const SEQUENCE_COUNT = Number(process.env.MONEY_SEQUENCE_COUNT ?? 20);
const SEED = Number(process.env.MONEY_SEED ?? 1);
/** Leaves time to shrink a failing sequence. */
const TIMEOUT_MS = 180_000 + SEQUENCE_COUNT * 5000;

useTestServer();

it('accounts for every cent after any sequence of commands', { timeout: TIMEOUT_MS }, async () => {
  // Pushes and e-mails move no money, and would take most of the time.
  vi.spyOn(server.app.get(NotificationsService), 'sendNotifications').mockResolvedValue();
  const startTime = server.clock.now();

  const property = fc.asyncProperty(parcelPlans, commandSequence, async (plans, commands) => {
    server.clock.setTime(startTime);
    const simulation = await Simulation.startSimulation(plans);

    for (const command of commands) {
      await simulation.runCommand(command);
    }
    await simulation.finishJobs();
    const snapshot = await takeSnapshot(simulation);
    await simulation.closeAccounts();
    const finalSnapshot = await takeSnapshot(simulation);

    // A job or a deadline that throws is only logged.
    expect(listLoggedProblems()).toEqual([]);
    assertInvariants(snapshot);
    assertInvariants(finalSnapshot);
    assertNothingIsOwed(finalSnapshot);
  });

  await fc.assert(property, { numRuns: SEQUENCE_COUNT, seed: SEED });
});
