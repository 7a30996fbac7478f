import { Injectable } from '@nestjs/common';

import type { PayoutOperation } from '../../database/schema/payments.js';
import type { PayoutRow } from '../../database/schema/payouts.js';
import type { FinalOutcome } from '../../integrations/payment/payment-gateway.js';
import { LedgerService } from '../ledger/ledger.service.js';
import { NotificationsService } from '../notifications/notifications.service.js';
import { ParcelStatusService } from '../parcels/parcel-status.service.js';
import { OperationsService } from '../payments/operations.service.js';
import { RealtimeService } from '../realtime/realtime.service.js';
import { UsersRepository } from '../users/users.repository.js';
import { PayoutAccountsRepository } from './payout-accounts.repository.js';
import { PayoutsRepository } from './payouts.repository.js';
import {
  createPayoutPaidNotification,
  createPayoutRefusedNotification,
  createPayoutReturnedNotification,
} from './wallet.notifications.js';

/** Acts on the gateway's answer to each payout, and on a bank's later return of it. */
@Injectable()
export class PayoutOutcomesService {
  constructor(
    private readonly repository: PayoutsRepository,
    private readonly accounts: PayoutAccountsRepository,
    private readonly users: UsersRepository,
    private readonly ledger: LedgerService,
    private readonly operations: OperationsService,
    private readonly parcelStatus: ParcelStatusService,
    private readonly notifications: NotificationsService,
    private readonly realtime: RealtimeService,
  ) {}

  async getBeneficiaryId(payoutId: string): Promise<string> {
    return (await this.repository.getPayout(payoutId)).userId;
  }

  async applyPayoutOutcome(operation: PayoutOperation, outcome: FinalOutcome): Promise<void> {
    const payout = await this.repository.updatePayout(operation.payoutId, {
      status: outcome.status === 'approved' ? 'paid' : 'failed',
      providerRef: outcome.status === 'approved' ? outcome.providerRef : null,
    });
    if (payout.status === 'paid') {
      await this.completePayout(payout);
    } else {
      await this.restoreCredits(payout, operation.subjectRef);
    }
    await this.realtime.publishChange({ resource: 'wallet', id: payout.userId }, [payout.userId]);
  }

  /** Returns false while no payout is known by `payoutRef`. Its parcels stay `paid_out`. */
  async recordReturn(payoutRef: string, reason: string): Promise<boolean> {
    const knownPayout = await this.repository.findPayoutByRef(payoutRef);
    if (!knownPayout) {
      return false;
    }
    const { id, userId } = knownPayout;
    await this.users.lockUser(userId);
    if ((await this.repository.getPayout(id)).status === 'paid') {
      const payout = await this.repository.updatePayout(id, { status: 'failed', isReturned: true });
      const { subjectRef } = await this.operations.recordPayoutReturn(id, reason);
      await this.restoreCredits(payout, subjectRef);
      await this.realtime.publishChange({ resource: 'wallet', id: userId }, [userId]);
    }
    return true;
  }

  private async completePayout(payout: PayoutRow): Promise<void> {
    const { id: payoutId, userId, amountCents } = payout;
    await this.ledger.recordMovement({ kind: 'payout_paid', payoutId, userId, amountCents });
    for (const parcelId of await this.repository.listCompletedParcelIds(payoutId)) {
      await this.parcelStatus.transitionParcel(parcelId, {
        status: 'paid_out',
        actorRole: 'system',
      });
    }
    await this.notifications.sendNotifications([createPayoutPaidNotification(payout)]);
  }

  private async restoreCredits(payout: PayoutRow, accountToken: string): Promise<void> {
    const { id: payoutId, userId, amountCents, isReturned } = payout;
    await this.users.lockUser(userId);
    const kind = isReturned ? 'payout_reversed' : 'payout_returned';
    await this.ledger.recordMovement({ kind, payoutId, userId, amountCents });
    await this.ledger.addUnpaidCredits(userId, await this.repository.releaseCredits(payoutId));
    await this.accounts.setIsRefused({ userId, accountToken }, true);
    await this.notifications.sendNotifications([
      isReturned
        ? createPayoutReturnedNotification(payout)
        : createPayoutRefusedNotification(payout),
    ]);
  }
}
