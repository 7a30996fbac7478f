import { addMinutes } from 'date-fns';

import { ApiError } from '../../src/common/errors/api-error.js';
import type { AgentDecision } from '../../src/database/schema/chargebacks.js';
import { AgentChargebacksService } from '../../src/modules/agent-payments/agent-chargebacks.service.js';
import { RefusedOperationsService } from '../../src/modules/back-office/refused-operations.service.js';
import { DeadlinesService } from '../../src/modules/jobs/deadlines.service.js';
import { processGatewayEvents } from '../support/payments.js';
import { runJobs, server } from '../support/test-server.js';
import type { Command, ParcelPlan } from './sequence-arbitraries.js';
import { SimulatedParcel } from './simulated-parcel.js';
import { SimulatedUser } from './simulated-user.js';

/** Longer than a 3-D Secure challenge, and than any delay between two calls to the gateway. */
const OPERATION_TIMEOUT_MINUTES = 31;
/** The time to confirm a delivery, and the hold on a changed payout account. */
const LONGEST_DEADLINE_MINUTES = 48 * 60;

/** Two users, their parcels and an agent, for the length of one sequence. */
export class Simulation {
  private constructor(
    readonly users: SimulatedUser[],
    readonly parcels: SimulatedParcel[],
    private readonly agent: SimulatedUser,
  ) {}

  static async startSimulation(plans: ParcelPlan[]) {
    server.paymentGateway.clearFaults();
    server.paymentGateway.authorizations.clear();
    server.paymentGateway.payouts.length = 0;
    server.logLines.length = 0;

    const agent = await SimulatedUser.createUser({ isAgent: true });
    const users = [await SimulatedUser.createUser(), await SimulatedUser.createUser()];
    const parcels = [];
    for (const plan of plans) {
      const sender = users[plan.senderIndex]!;
      const driver = users.find((user) => user !== sender)!;
      parcels.push(await SimulatedParcel.publishParcel(plan, { sender, driver, agent }));
    }
    return new Simulation(users, parcels, agent);
  }

  async runCommand(command: Command) {
    await ignoreApiError(this.dispatchCommand(command));
  }

  /** Lets the gateway recover and answer each operation whose outcome is unknown. */
  async finishJobs() {
    server.paymentGateway.clearFaults();
    await advanceMinutes(OPERATION_TIMEOUT_MINUTES);
    await processGatewayEvents();
    // A win that precedes its chargeback is applied by the next run.
    await processGatewayEvents();
  }

  /** Ends each parcel and pays out each wallet, which also leaves no work for later sequences. */
  async closeAccounts() {
    for (const parcel of this.parcels) {
      await parcel.finishParcel();
    }
    for (const user of this.users) {
      if (!user.isDeleted && !user.hasPayoutAccount) {
        await user.setPayoutAccount();
      }
      user.setVerification('verified');
      await user.releasePayouts(this.agent);
    }
    await processGatewayEvents();
    await this.resolveChargebacks('pay_driver');
    await advanceMinutes(LONGEST_DEADLINE_MINUTES);
    await this.retryRefusals();
    await runJobs();
    await advanceMinutes(LONGEST_DEADLINE_MINUTES);
  }

  private async dispatchCommand(command: Command) {
    switch (command.type) {
      case 'injectFaults':
        for (const fault of command.faults) {
          server.paymentGateway.injectFault(command.method, fault);
        }
        return;
      case 'retryRefusals':
        return this.retryRefusals();
      case 'resolveChargebacks':
        return this.resolveChargebacks(command.decision);
      case 'processEvents':
        return processEvents(command);
      case 'runJobs':
        return runJobs();
      case 'advanceClock':
        return advanceMinutes(command.minutes);
      default:
        return dispatchParcelCommand(this.parcels[command.parcelIndex]!, command);
    }
  }

  private async retryRefusals() {
    const refusedOperations = server.app.get(RefusedOperationsService);
    for (const user of this.users) {
      for (const { id, kind, account } of await user.listRefusals()) {
        await ignoreApiError(
          kind === 'payout' && !account
            ? refusedOperations.writeOffPayout(this.agent.id, id, 'No account left.')
            : refusedOperations.retryOperation(this.agent.id, id, 'Outage over.'),
        );
      }
    }
  }

  private async resolveChargebacks(decision: AgentDecision) {
    const chargebacks = server.app.get(AgentChargebacksService);
    const form = { decision, reason: 'Checked with the provider.' };
    for (const { id } of (await chargebacks.listChargebacks({ status: 'open', limit: 100 }))
      .items) {
      await ignoreApiError(chargebacks.resolveChargeback(this.agent.id, id, form));
    }
  }
}

function dispatchParcelCommand(
  parcel: SimulatedParcel,
  command: Extract<Command, { parcelIndex: number }>,
) {
  switch (command.type) {
    case 'advanceParcel':
      return parcel.advanceParcel(command.card);
    case 'reserveParcel':
      return parcel.reserveParcel(command.priceCents);
    case 'updateOffer':
      return parcel.negotiation.updateOffer(command.priceCents);
    case 'proposePrice':
      return parcel.negotiation.proposePrice(command.priceCents, command.answer);
    case 'proposeSchedule':
      return parcel.negotiation.proposeSchedule(
        command.role,
        command.daysFromToday,
        command.answer,
      );
    case 'answerProposal':
      return parcel.negotiation.answerProposal(command.answer);
    case 'endOffer':
      return parcel.endOffer(command.role);
    case 'payForParcel':
      return parcel.payForParcel(command.card);
    case 'payWithSavedCard':
      return parcel.payWithSavedCard();
    case 'chargeBack':
      return parcel.chargeBack(command.maxCents);
    case 'winChargeback':
      return parcel.winChargeback();
    case 'setSuspension':
      return parcel.actors[command.role].setSuspension(parcel.actors.agent, command.isSuspended);
    case 'returnPayout':
      return server.paymentGateway.returnPayout(parcel.actors[command.role].id);
    case 'setVerification':
      return parcel.actors[command.role].setVerification(command.status);
    case 'answerChallenges':
      return parcel.answerChallenges(command.isApproved);
    case 'cancelParcel':
      return parcel.cancelParcel(command.role);
    case 'openDispute':
      return parcel.openDispute(command.role);
    case 'settleDispute':
      return parcel.settleDispute();
    case 'setPayoutAccount':
      return parcel.actors[command.role].setPayoutAccount();
    case 'transferBalance':
      return parcel.actors[command.role].transferBalance();
    case 'deleteAccount':
      return parcel.actors[command.role].deleteAccount();
  }
}

async function processEvents({
  isRepeated,
  isReversed,
}: {
  isRepeated: boolean;
  isReversed: boolean;
}) {
  const { feed } = server.paymentGateway;
  if (isRepeated) {
    feed.repeatLatestEvents();
  }
  if (isReversed) {
    feed.reverseUnreadEvents();
  }
  await processGatewayEvents();
}

/** Deadlines go before queued jobs here; a `runJobs` command just before gives the other order. */
async function advanceMinutes(minutes: number) {
  server.clock.setTime(addMinutes(server.clock.now(), minutes));
  await server.app.get(DeadlinesService).processDeadlines();
  await runJobs();
}

/** The server refuses a command that does not fit the state. Any other error is a fault. */
async function ignoreApiError(operation: Promise<void>) {
  try {
    await operation;
  } catch (error) {
    if (!(error instanceof ApiError)) {
      throw error;
    }
  }
}
