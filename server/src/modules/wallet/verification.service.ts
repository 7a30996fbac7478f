import { Injectable } from '@nestjs/common';

import { ApiError } from '../../common/errors/api-error.js';
import { Database } from '../../database/database.js';
import type { UserRow } from '../../database/schema/users.js';
import { PaymentGateway, type Verification } from '../../integrations/payment/payment-gateway.js';
import { NotificationsService } from '../notifications/notifications.service.js';
import { RealtimeService } from '../realtime/realtime.service.js';
import { UsersRepository } from '../users/users.repository.js';
import { PayoutAccountsRepository } from './payout-accounts.repository.js';
import { createVerificationNotifications } from './verification.notifications.js';
import { WalletRepository } from './wallet.repository.js';
import type { VerificationState } from './wallet.schemas.js';

/** Matches no screen: the redirect only closes the provider's page. */
const RETURN_URL = 'hayon://payment-return';

/** Follows the identity check, which happens on the provider's page. No document reaches Hayon. */
@Injectable()
export class VerificationService {
  constructor(
    private readonly repository: WalletRepository,
    private readonly accounts: PayoutAccountsRepository,
    private readonly users: UsersRepository,
    private readonly gateway: PaymentGateway,
    private readonly notifications: NotificationsService,
    private readonly realtime: RealtimeService,
    private readonly database: Database,
  ) {}

  /** Asks the provider for the current status, and for its page if the user has something to do. */
  async checkVerification(userId: string): Promise<VerificationState> {
    if (!(await this.accounts.findAccount(userId))) {
      throw new ApiError('payout_account_missing', `User ${userId} has no payout account.`);
    }
    const { verification, actionUrl = null } = await this.gateway.checkVerification({
      beneficiaryRef: userId,
      returnUrl: RETURN_URL,
    });
    await this.database.runInTransaction(async () =>
      this.storeVerification(await this.users.lockUser(userId), verification),
    );
    return { status: verification.status, actionUrl };
  }

  /** Applies an event of the gateway's feed. Returns false when `userId` is unknown. */
  async recordChange(userId: string, verification: Verification): Promise<boolean> {
    if (!(await this.repository.hasUser(userId))) {
      return false;
    }
    if (await this.storeVerification(await this.users.lockUser(userId), verification)) {
      await this.notifications.sendNotifications(
        createVerificationNotifications(userId, verification.status),
      );
    }
    return true;
  }

  /** Stores `verification` for a locked `user`, unless it is outdated. True if the status changed. */
  async storeVerification(user: UserRow, verification: Verification): Promise<boolean> {
    if (user.deletedAt || verification.revision <= (user.verification?.revision ?? 0)) {
      return false;
    }
    await this.users.setVerification(user.id, verification);
    await this.realtime.publishChange({ resource: 'wallet', id: user.id }, [user.id]);
    await this.realtime.publishChange({ resource: 'account', id: user.id }, [user.id]);
    return verification.status !== user.verification?.status;
  }
}
