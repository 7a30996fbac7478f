import { Injectable } from '@nestjs/common';

import { assertExpected } from '../../common/preconditions.js';
import { Database } from '../../database/database.js';
import type { UserRow } from '../../database/schema/users.js';
import { AuditService } from '../audit/audit.service.js';
import { ImpartialityService } from '../audit/impartiality.service.js';
import { RealtimeService } from '../realtime/realtime.service.js';
import { UsersRepository } from '../users/users.repository.js';
import { PayoutAccountsRepository } from '../wallet/payout-accounts.repository.js';
import { PayoutAccountsService } from '../wallet/payout-accounts.service.js';
import type { Wallet } from '../wallet/wallet.schemas.js';
import { WalletService } from '../wallet/wallet.service.js';
import type { AccountRemovalForm } from './agent-wallets.schemas.js';

@Injectable()
export class AgentWalletsService {
  constructor(
    private readonly users: UsersRepository,
    private readonly impartiality: ImpartialityService,
    private readonly wallets: WalletService,
    private readonly accountsRepository: PayoutAccountsRepository,
    private readonly accounts: PayoutAccountsService,
    private readonly realtime: RealtimeService,
    private readonly audit: AuditService,
    private readonly database: Database,
  ) {}

  async getWallet(userId: string): Promise<Wallet> {
    return this.wallets.getWallet(await this.users.getUser(userId));
  }

  /** Lets a user who stays suspended receive their money. */
  releasePayouts(agentId: string, userId: string, reason: string): Promise<void> {
    return this.database.runInTransaction(async () => {
      const { suspendedAt, arePayoutsReleased } = await this.lockOtherUser(agentId, userId);
      if (!suspendedAt || arePayoutsReleased) {
        return;
      }
      await this.users.markPayoutsReleased(userId);
      await this.realtime.publishChange({ resource: 'wallet', id: userId }, [userId]);
      await this.audit.recordAction({ agentId, action: 'release_payouts', reason, userId });
    });
  }

  removeAccount(agentId: string, userId: string, form: AccountRemovalForm): Promise<void> {
    return this.database.runInTransaction(async () => {
      await this.lockOtherUser(agentId, userId);
      const account = await this.accountsRepository.findAccount(userId);
      if (!account) {
        return;
      }
      assertExpected('last4', form.expectedLast4, account.last4);
      await this.accounts.removeAccount(account);
      const { reason } = form;
      await this.audit.recordAction({ agentId, action: 'remove_payout_account', reason, userId });
    });
  }

  private async lockOtherUser(agentId: string, userId: string): Promise<UserRow> {
    await this.impartiality.assertImpartial(agentId, userId);
    return this.users.lockUser(userId);
  }
}
