import { Injectable } from '@nestjs/common';
import { addHours } from 'date-fns';

import { Clock } from '../../common/clock.js';
import { Database } from '../../database/database.js';
import { NotificationsService } from '../notifications/notifications.service.js';
import { RealtimeService } from '../realtime/realtime.service.js';
import { UsersService } from '../users/users.service.js';
import { PayoutAccountsRepository } from './payout-accounts.repository.js';
import { ACCOUNT_CHANGE_HOLD_HOURS } from './payout-plan.js';
import { PayoutsService } from './payouts.service.js';
import {
  createAccountAddedNotification,
  createAccountChangedNotification,
} from './wallet.notifications.js';
import type { PayoutAccountForm } from './wallet.schemas.js';

@Injectable()
export class PayoutAccountsService {
  constructor(
    private readonly repository: PayoutAccountsRepository,
    private readonly payouts: PayoutsService,
    private readonly users: UsersService,
    private readonly notifications: NotificationsService,
    private readonly realtime: RealtimeService,
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  setAccount(userId: string, form: PayoutAccountForm): Promise<void> {
    return this.database.runInTransaction(async () => {
      await this.users.lockExistingUser(userId);
      const previousAccount = await this.repository.findAccount(userId);
      // A request repeated after a lost response is not a change of account.
      if (previousAccount?.accountToken === form.accountToken) {
        return;
      }

      const usableFrom = addHours(
        this.clock.now(),
        previousAccount ? ACCOUNT_CHANGE_HOLD_HOURS : 0,
      );
      const account = { ...form, userId, usableFrom, isRefused: false };
      await this.repository.upsertAccount(account);
      await this.notifications.sendNotifications([
        previousAccount
          ? createAccountChangedNotification(account)
          : createAccountAddedNotification(account),
      ]);
      await this.realtime.publishChange({ resource: 'wallet', id: userId }, [userId]);
      await this.payouts.payOutDueCredits(userId);
    });
  }
}
