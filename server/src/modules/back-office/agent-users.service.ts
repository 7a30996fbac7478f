import { Injectable } from '@nestjs/common';

import { ApiError } from '../../common/errors/api-error.js';
import { type Page, toPage } from '../../common/pagination.js';
import { Database } from '../../database/database.js';
import type { UserRow } from '../../database/schema/users.js';
import { AuditService } from '../audit/audit.service.js';
import { LedgerService } from '../ledger/ledger.service.js';
import { ParcelCommandsService } from '../parcels/parcel-commands.service.js';
import { RealtimeService } from '../realtime/realtime.service.js';
import { UsersRepository } from '../users/users.repository.js';
import { UsersService } from '../users/users.service.js';
import { toAccount } from '../users/users.views.js';
import { PayoutAccountsRepository } from '../wallet/payout-accounts.repository.js';
import { assertOtherUser } from './agent-rules.js';
import { AgentUsersRepository } from './agent-users.repository.js';
import type { AgentUser, AgentUserQuery, AgentUserSummary } from './agent-users.schemas.js';

@Injectable()
export class AgentUsersService {
  constructor(
    private readonly repository: AgentUsersRepository,
    private readonly users: UsersRepository,
    private readonly accounts: UsersService,
    private readonly parcels: ParcelCommandsService,
    private readonly payoutAccounts: PayoutAccountsRepository,
    private readonly ledger: LedgerService,
    private readonly realtime: RealtimeService,
    private readonly audit: AuditService,
    private readonly database: Database,
  ) {}

  async listUsers(query: AgentUserQuery): Promise<Page<AgentUserSummary>> {
    return toPage(await this.repository.listUsers(query), query, toAgentUserSummary);
  }

  async getUser(userId: string): Promise<AgentUser> {
    return {
      ...toAgentUserSummary(await this.users.getUser(userId)),
      walletBalanceCents: await this.ledger.getWalletBalance(userId),
      payoutAccount: (await this.payoutAccounts.findAccount(userId)) ?? null,
    };
  }

  async setSuspension(
    agentId: string,
    userId: string,
    { isSuspended, reason }: { isSuspended: boolean; reason: string },
  ): Promise<void> {
    assertOtherUser(agentId, userId);
    if ((await this.users.getUser(userId)).deletedAt) {
      throw new ApiError('user_deleted', `User ${userId} is deleted.`);
    }
    await this.database.runInTransaction(async () => {
      const wasSuspended = (await this.users.lockUser(userId)).suspendedAt !== null;
      if (wasSuspended === isSuspended) {
        return;
      }
      await this.accounts.setSuspension(userId, isSuspended);
      await this.parcels.setSenderSuspension(userId, isSuspended);
      await this.realtime.publishChange({ resource: 'account', id: userId }, [userId]);
      const action = isSuspended ? 'suspend_user' : 'reinstate_user';
      await this.audit.recordAction({ agentId, action, reason, userId });
    });
  }
}

function toAgentUserSummary(user: UserRow): AgentUserSummary {
  return { ...toAccount(user), isDeleted: user.deletedAt !== null };
}
