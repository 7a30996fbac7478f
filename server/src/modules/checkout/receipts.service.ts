import { Injectable } from '@nestjs/common';

import { sumBy } from '../../common/arrays.js';
import type { PaymentOperationRow } from '../../database/schema/payments.js';
import { ChargebacksRepository } from '../chargebacks/chargebacks.repository.js';
import { assertBooking, assertRole } from '../parcels/parcel-access.js';
import { ParcelsRepository } from '../parcels/parcels.repository.js';
import { toParcelSummary } from '../parcels/parcels.views.js';
import { OperationsService } from '../payments/operations.service.js';
import type { PaymentAttempt } from '../payments/payments.repository.js';
import { PaymentsService } from '../payments/payments.service.js';
import { UsersRepository } from '../users/users.repository.js';
import { toPublicUser } from '../users/users.views.js';
import type { Receipt, ReceiptEntry } from './checkout.schemas.js';

@Injectable()
export class ReceiptsService {
  constructor(
    private readonly parcels: ParcelsRepository,
    private readonly users: UsersRepository,
    private readonly payments: PaymentsService,
    private readonly operations: OperationsService,
    private readonly chargebacks: ChargebacksRepository,
  ) {}

  async getReceipt(senderId: string, parcelId: string): Promise<Receipt> {
    const parcel = await this.parcels.getParcel(parcelId);
    assertRole(parcel, senderId, 'sender');
    assertBooking(parcel);
    const entries = await this.listEntries(parcelId);
    return {
      parcel: toParcelSummary(parcel),
      driver: toPublicUser(await this.users.getUser(parcel.driverId)),
      quote: await this.payments.getPaidQuote(parcel),
      entries,
      netPaidCents: sumBy(entries, ({ kind, amountCents }) =>
        kind === 'charge' ? amountCents : -amountCents,
      ),
    };
  }

  /** Includes voided authorizations, because the sender's bank may have shown them. */
  private async listEntries(parcelId: string): Promise<ReceiptEntry[]> {
    const entries: ReceiptEntry[] = [];
    const attempts = await this.payments.listAttempts(parcelId);
    for (const attempt of attempts.toReversed()) {
      if (attempt.authorization.status === 'approved') {
        entries.push(...(await this.listAttemptEntries(attempt)));
      }
    }
    return entries;
  }

  private async listAttemptEntries({
    payment,
    authorization,
  }: PaymentAttempt): Promise<ReceiptEntry[]> {
    const capture = await this.operations.findLatestOperation(payment.id, 'capture');
    const refunds = (await this.operations.listRefunds(payment.id)).filter(
      ({ isResolved }) => !isResolved,
    );
    const isVoid =
      refunds[0]?.amountCents === payment.amountCents && (!capture || capture.status === 'refused');

    const entries = [toReceiptEntry('charge', authorization, isVoid)];
    for (const chargeback of await this.chargebacks.listEffectiveChargebacks(payment.id)) {
      entries.push({ ...chargeback, kind: 'chargeback', isSettled: true, isVoid: false });
    }
    return [...entries, ...refunds.map((refund) => toReceiptEntry('refund', refund, isVoid))];
  }
}

function toReceiptEntry(
  kind: ReceiptEntry['kind'],
  { id, status, amountCents, createdAt }: PaymentOperationRow,
  isVoid: boolean,
): ReceiptEntry {
  return { id, kind, amountCents, isSettled: status === 'approved', isVoid, createdAt };
}
