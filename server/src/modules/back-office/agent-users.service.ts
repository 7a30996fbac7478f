import { Injectable } from '@nestjs/common';

import { type Page, toPage } from '../../common/pagination.js';
import type { UserRow } from '../../database/schema/users.js';
import { ImpartialityService } from '../audit/impartiality.service.js';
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
    private readonly impartiality: ImpartialityService,
  ) {}

  async listUsers(query: AgentUserQuery): Promise<Page<AgentUserSummary>> {
    return toPage(await this.repository.listUsers(query), query, toAgentUserSummary);
  }

  async getUser(agentId: string, userId: string): Promise<AgentUser> {
    return {
      ...toAgentUserSummary(await this.users.getUser(userId)),
      isCallerParty: await this.impartiality.isInvolvedWith(agentId, userId),
      walletBalanceCents: await this.ledger.getWalletBalance(userId),
      payoutAccount: (await this.payoutAccounts.findAccount(userId)) ?? null,
    };
  }
}

function toAgentUserSummary(user: UserRow): AgentUserSummary {
  return { ...toAccount(user), isDeleted: user.deletedAt !== null };
}
