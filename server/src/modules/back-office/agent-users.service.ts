import { Injectable } from '@nestjs/common';

import { ApiError } from '../../common/errors/api-error.js';
import { type Page, toPage } from '../../common/pagination.js';
import type { UserRow } from '../../database/schema/users.js';
import { LedgerService } from '../ledger/ledger.service.js';
import { UsersRepository } from '../users/users.repository.js';
import { toAccount } from '../users/users.views.js';
import { PayoutAccountsRepository } from '../wallet/payout-accounts.repository.js';
import { AgentUsersRepository } from './agent-users.repository.js';
import type { AgentUser, AgentUserQuery, AgentUserSummary } from './agent-users.schemas.js';

@Injectable()
export class AgentUsersService {
  constructor(
    private readonly repository: AgentUsersRepository,
    private readonly users: UsersRepository,
    private readonly payoutAccounts: PayoutAccountsRepository,
    private readonly ledger: LedgerService,
  ) {}

  async listUsers(query: AgentUserQuery): Promise<Page<AgentUserSummary>> {
    return toPage(await this.repository.listUsers(query), query, toAgentUserSummary);
  }

  async getUser(agentId: string, userId: string): Promise<AgentUser> {
    return {
      ...toAgentUserSummary(await this.users.getUser(userId)),
      isCallerParty: await this.isParty(agentId, userId),
      walletBalanceCents: await this.ledger.getWalletBalance(userId),
      payoutAccount: (await this.payoutAccounts.findAccount(userId)) ?? null,
    };
  }

  /** Guards each action that an agent could use against the other party of their own case. */
  async assertImpartial(agentId: string, userId: string): Promise<void> {
    if (await this.isParty(agentId, userId)) {
      throw new ApiError(
        'agent_is_party',
        `Agent ${agentId} is user ${userId}, or shares a booking or a dispute with them.`,
      );
    }
  }

  private async isParty(agentId: string, userId: string): Promise<boolean> {
    return agentId === userId || this.repository.hasSharedCase(agentId, userId);
  }
}

function toAgentUserSummary(user: UserRow): AgentUserSummary {
  return { ...toAccount(user), isDeleted: user.deletedAt !== null };
}
