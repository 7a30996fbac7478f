import { Injectable } from '@nestjs/common';
import { addHours } from 'date-fns';

import { Clock } from '../../common/clock.js';
import { ApiError } from '../../common/errors/api-error.js';
import { Database } from '../../database/database.js';
import type { PayoutAccountRow } from '../../database/schema/wallets.js';
import { PaymentGateway } from '../../integrations/payment/payment-gateway.js';
import { NotificationsService } from '../notifications/notifications.service.js';
import { RealtimeService } from '../realtime/realtime.service.js';
import { UsersRepository } from '../users/users.repository.js';
import { UsersService } from '../users/users.service.js';
import {
  createAccountAddedNotification,
  createAccountChangedNotification,
  createAccountRemovedNotification,
} from './payout-accounts.notifications.js';
import { PayoutAccountsRepository } from './payout-accounts.repository.js';
import { ACCOUNT_CHANGE_HOLD_HOURS } from './payout-hold.js';
import { PayoutsService } from './payouts.service.js';
import { VerificationService } from './verification.service.js';
import type { PayoutAccountForm } from './wallet.schemas.js';

type NewAccount = Pick<PayoutAccountRow, 'userId' | 'accountToken' | 'fingerprint' | 'last4'>;

@Injectable()
export class PayoutAccountsService {
  constructor(
    private readonly repository: PayoutAccountsRepository,
    private readonly payouts: PayoutsService,
    private readonly verification: VerificationService,
    private readonly userRows: UsersRepository,
    private readonly users: UsersService,
    private readonly gateway: PaymentGateway,
    private readonly notifications: NotificationsService,
    private readonly realtime: RealtimeService,
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async setAccount(userId: string, { accountToken, last4 }: PayoutAccountForm): Promise<void> {
    if ((await this.repository.findAccount(userId))?.accountToken === accountToken) {
      return;
    }
    const { email, displayName } = await this.userRows.getUser(userId);
    const outcome = await this.gateway.registerAccount({
      beneficiaryRef: userId,
      beneficiary: { email, displayName },
      accountToken,
    });
    if (outcome.status === 'refused') {
      throw new ApiError('payout_account_refused', `The gateway answered ${outcome.reason}.`);
    }

    const { fingerprint, verification } = outcome;
    await this.database.runInTransaction(async () => {
      const user = await this.users.lockExistingUser(userId);
      const account = await this.repository.findAccount(userId);
      if (account?.fingerprint === fingerprint) {
        // The same IBAN is not a change of account, but its new token can correct the holder's name.
        await this.repository.upsertAccount({ ...account, accountToken, isRefused: false });
      } else {
        await this.storeAccount({ userId, accountToken, fingerprint, last4 });
      }
      await this.realtime.publishChange({ resource: 'wallet', id: userId }, [userId]);
      await this.verification.storeVerification(user, verification);
      await this.payouts.payOutDueCredits(userId);
    });
  }

  async removeAccount(account: PayoutAccountRow): Promise<void> {
    const { userId } = account;
    await this.repository.markRemoved(userId);
    await this.notifications.sendNotifications([createAccountRemovedNotification(account)]);
    await this.realtime.publishChange({ resource: 'wallet', id: userId }, [userId]);
  }

  private async storeAccount(newAccount: NewAccount): Promise<void> {
    const { userId } = newAccount;
    const isChange = await this.repository.hasHadAccount(userId);
    const usableFrom = addHours(this.clock.now(), isChange ? ACCOUNT_CHANGE_HOLD_HOURS : 0);
    const account = { ...newAccount, usableFrom, isRefused: false, isRemoved: false };
    await this.repository.upsertAccount(account);
    await this.notifications.sendNotifications([
      isChange
        ? createAccountChangedNotification(account)
        : createAccountAddedNotification(account),
    ]);
  }
}
