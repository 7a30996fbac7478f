import { ApiError } from '../../src/common/errors/api-error.js';
import type { Verification } from '../../src/integrations/payment/payment-gateway.js';
import { AccountDeletionService } from '../../src/modules/account-deletion/account-deletion.service.js';
import { AgentWalletsService } from '../../src/modules/agent-payments/agent-wallets.service.js';
import { RefusedOperationsRepository } from '../../src/modules/back-office/refused-operations.repository.js';
import { SuspensionsService } from '../../src/modules/back-office/suspensions.service.js';
import { UsersRepository } from '../../src/modules/users/users.repository.js';
import { PayoutAccountsService } from '../../src/modules/wallet/payout-accounts.service.js';
import { PayoutsService } from '../../src/modules/wallet/payouts.service.js';
import { WalletService } from '../../src/modules/wallet/wallet.service.js';
import { createGatewayToken } from '../support/fake-payment-gateway.js';
import { server } from '../support/test-server.js';
import { createEmail } from '../support/users.js';

/** Acts on one user's wallet and account through the services. */
export class SimulatedUser {
  hasPayoutAccount = false;
  isDeleted = false;

  private constructor(readonly id: string) {}

  static async createUser({ isAgent = false } = {}) {
    const { id } = await server.app.get(UsersRepository).upsertUser({
      email: createEmail(),
      displayName: 'Alex P.',
      phone: '+33639980000',
      locale: 'en',
      isAgent,
      termsAcceptedAt: server.clock.now(),
      createdAt: server.clock.now(),
    });
    return new SimulatedUser(id);
  }

  /** Refuses a deleted user, as the API does before it calls a service. */
  getCallerId() {
    if (this.isDeleted) {
      throw new ApiError('unauthenticated', `User ${this.id} has been deleted.`);
    }
    return this.id;
  }

  async setPayoutAccount() {
    const form = { accountToken: createGatewayToken(), last4: '0189' };
    await server.app.get(PayoutAccountsService).setAccount(this.getCallerId(), form);
    this.hasPayoutAccount = true;
  }

  setVerification(status: Verification['status']) {
    server.paymentGateway.beneficiaries.setStatus(this.id, status);
  }

  async setSuspension(agent: SimulatedUser, isSuspended: boolean) {
    const form = { isSuspended, reason: 'Under review.' };
    await server.app.get(SuspensionsService).setSuspension(agent.id, this.id, form);
  }

  async releasePayouts(agent: SimulatedUser) {
    await server.app.get(AgentWalletsService).releasePayouts(agent.id, this.id, 'Reviewed.');
  }

  async getWallet() {
    return server.app.get(WalletService).getWallet(await this.getRow());
  }

  async transferBalance() {
    await server.app.get(PayoutsService).transferBalance(this.getCallerId());
  }

  async deleteAccount() {
    const deletion = server.app.get(AccountDeletionService);
    const callerId = this.getCallerId();
    const { forfeitedCents } = await deletion.getPreview(await this.getRow());
    await deletion.deleteAccount(callerId, forfeitedCents);
    this.isDeleted = true;
  }

  /** The user's refused captures, refunds and payouts that wait for an agent. */
  listRefusals() {
    return server.app
      .get(RefusedOperationsRepository)
      .listUnresolvedRefusals({ userId: this.id, limit: 50 });
  }

  getRow() {
    return server.app.get(UsersRepository).getUser(this.id);
  }
}
