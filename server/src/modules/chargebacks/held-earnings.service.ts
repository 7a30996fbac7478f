import { Injectable } from '@nestjs/common';

import type { PaymentRow } from '../../database/schema/payments.js';
import { sumCredits } from '../ledger/credit.js';
import { LedgerService } from '../ledger/ledger.service.js';
import type { BookedParcel } from '../parcels/parcel-access.js';
import { IN_PROGRESS_STATUSES } from '../parcels/rules/transitions.js';
import { UsersRepository } from '../users/users.repository.js';
import { PayoutAccountsRepository } from '../wallet/payout-accounts.repository.js';
import { PayoutsService } from '../wallet/payouts.service.js';
import { ChargebacksRepository } from './chargebacks.repository.js';

/** The driver's earning from a charged-back payment. A driver never loses more than the platform. */
@Injectable()
export class HeldEarningsService {
  constructor(
    private readonly repository: ChargebacksRepository,
    private readonly users: UsersRepository,
    private readonly accounts: PayoutAccountsRepository,
    private readonly payouts: PayoutsService,
    private readonly ledger: LedgerService,
  ) {}

  /** True while the earning is in the wallet, or is still to come. */
  async isEarningUnpaid(payment: PaymentRow, parcel: BookedParcel): Promise<boolean> {
    const credits = await this.repository.listUnpaidCredits(payment);
    return credits.length > 0 || IN_PROGRESS_STATUSES.includes(parcel.status);
  }

  /** Returns the cents reversed. A credit is debited in full, so any surplus becomes a new credit. */
  async reverseEarning(payment: PaymentRow, driverId: string): Promise<number> {
    const { id: paymentId, parcelId } = payment;
    const credits = await this.repository.listUnpaidCredits(payment);
    await this.ledger.debitCredits(
      { kind: 'credit_reversed', paymentId, parcelId, userId: driverId },
      credits,
    );
    const restoredCents = await this.restoreSurplus(payment, driverId);
    await this.payouts.resolveObsoleteFailures(driverId);
    return sumCredits(credits) - restoredCents;
  }

  /** Credits what was taken from the driver beyond the platform's loss, and returns its cents. */
  async restoreSurplus(payment: PaymentRow, driverId: string): Promise<number> {
    const amountCents = -(await this.repository.sumPlatformLoss(payment));
    if (amountCents <= 0 || (await this.isWalletClosed(driverId))) {
      return 0;
    }
    await this.ledger.recordMovement({
      kind: 'credit_restored',
      paymentId: payment.id,
      parcelId: payment.parcelId,
      userId: driverId,
      amountCents,
    });
    return amountCents;
  }

  private async isWalletClosed(userId: string): Promise<boolean> {
    const { deletedAt } = await this.users.getUser(userId);
    return deletedAt !== null && !(await this.accounts.findAccount(userId));
  }
}
