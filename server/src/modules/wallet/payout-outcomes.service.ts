import { Injectable } from '@nestjs/common';

import type { PayoutOperation } from '../../database/schema/payments.js';
import type { PayoutRow } from '../../database/schema/payouts.js';
import type { FinalOutcome } from '../../integrations/payment/payment-gateway.js';
import { LedgerService } from '../ledger/ledger.service.js';
import { NotificationsService } from '../notifications/notifications.service.js';
import { ParcelStatusService } from '../parcels/parcel-status.service.js';
import { RealtimeService } from '../realtime/realtime.service.js';
import { UsersRepository } from '../users/users.repository.js';
import { PayoutAccountsRepository } from './payout-accounts.repository.js';
import { PayoutsRepository } from './payouts.repository.js';
import {
  createPayoutPaidNotification,
  createPayoutRefusedNotification,
} from './wallet.notifications.js';

/** Acts on the gateway's final answer to each payout. */
@Injectable()
export class PayoutOutcomesService {
  constructor(
    private readonly repository: PayoutsRepository,
    private readonly accounts: PayoutAccountsRepository,
    private readonly users: UsersRepository,
    private readonly ledger: LedgerService,
    private readonly parcelStatus: ParcelStatusService,
    private readonly notifications: NotificationsService,
    private readonly realtime: RealtimeService,
  ) {}

  async applyPayoutOutcome(operation: PayoutOperation, outcome: FinalOutcome): Promise<void> {
    const payout = await this.repository.updatePayout(operation.payoutId, {
      status: outcome.status === 'approved' ? 'paid' : 'failed',
      providerRef: outcome.status === 'approved' ? outcome.providerRef : null,
    });
    if (payout.status === 'paid') {
      await this.completePayout(payout);
    } else {
      await this.returnPayout(payout, operation.subjectRef);
    }
    await this.realtime.publishChange({ resource: 'wallet', id: payout.userId }, [payout.userId]);
  }

  private async completePayout(payout: PayoutRow): Promise<void> {
    const { id: payoutId, userId, amountCents } = payout;
    await this.ledger.recordMovement({ kind: 'payout_paid', payoutId, userId, amountCents });
    for (const parcelId of await this.repository.listEarningParcelIds(payoutId)) {
      await this.parcelStatus.transitionParcel(parcelId, {
        status: 'paid_out',
        actorRole: 'system',
      });
    }
    await this.notifications.sendNotifications([createPayoutPaidNotification(payout)]);
  }

  private async returnPayout(payout: PayoutRow, accountToken: string): Promise<void> {
    const { id: payoutId, userId, amountCents } = payout;
    await this.users.lockUser(userId);
    await this.ledger.recordMovement({ kind: 'payout_returned', payoutId, userId, amountCents });
    await this.repository.releaseCredits(payoutId);
    await this.accounts.setIsRefused({ userId, accountToken }, true);
    await this.notifications.sendNotifications([createPayoutRefusedNotification(payout)]);
  }
}
