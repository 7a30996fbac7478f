import { Injectable } from '@nestjs/common';

import { Clock } from '../../common/clock.js';
import { ApiError } from '../../common/errors/api-error.js';
import { type Page, toPage } from '../../common/pagination.js';
import { Database } from '../../database/database.js';
import { AuditService } from '../audit/audit.service.js';
import { ImpartialityService } from '../audit/impartiality.service.js';
import { assertAgentIsNotParty } from '../disputes/agent-access.js';
import { ParcelsRepository } from '../parcels/parcels.repository.js';
import { OperationsService } from '../payments/operations.service.js';
import { UsersRepository } from '../users/users.repository.js';
import { findPayoutHold } from '../wallet/payout-hold.js';
import { PayoutsService } from '../wallet/payouts.service.js';
import { WalletClosureService } from '../wallet/wallet-closure.service.js';
import {
  type JoinedOperation,
  RefusedOperationsRepository,
} from './refused-operations.repository.js';
import type { RefusedOperation, RefusedOperationQuery } from './refused-operations.schemas.js';

@Injectable()
export class RefusedOperationsService {
  constructor(
    private readonly repository: RefusedOperationsRepository,
    private readonly parcels: ParcelsRepository,
    private readonly users: UsersRepository,
    private readonly operations: OperationsService,
    private readonly payouts: PayoutsService,
    private readonly walletClosure: WalletClosureService,
    private readonly audit: AuditService,
    private readonly impartiality: ImpartialityService,
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async listOperations(query: RefusedOperationQuery): Promise<Page<RefusedOperation>> {
    return toPage(await this.repository.listUnresolvedRefusals(query), query, (refusal) => ({
      ...refusal,
      payoutHold: refusal.kind === 'payout' ? findPayoutHold(refusal, this.clock.now()) : null,
      accountUsableFrom: refusal.account?.usableFrom ?? null,
      canWriteOff: canWriteOff(refusal),
    }));
  }

  retryOperation(agentId: string, operationId: string, reason: string): Promise<void> {
    return this.database.runInTransaction(async () => {
      const { kind, amountCents, payoutId, user, parcel, isRetried } = await this.lockRefusal(
        agentId,
        operationId,
      );
      if (isRetried) {
        return;
      }
      if (payoutId) {
        await this.payouts.retryFailedPayout(payoutId);
      } else {
        await this.operations.retryRefusedOperation(operationId);
      }
      await this.audit.recordAction({
        agentId,
        action: 'retry_operation',
        reason,
        userId: user.id,
        parcelId: parcel?.id,
        details: { kind, amountCents },
      });
    });
  }

  /** Ends the payouts to a deleted user, who cannot name another account. */
  writeOffPayout(agentId: string, operationId: string, reason: string): Promise<void> {
    return this.database.runInTransaction(async () => {
      const refusal = await this.lockRefusal(agentId, operationId);
      if (!canWriteOff(refusal)) {
        throw new ApiError(
          'action_not_allowed',
          `Operation ${operationId} is not the last refused payout of a deleted user.`,
        );
      }
      if (refusal.isResolved) {
        return;
      }
      const userId = refusal.user.id;
      const amountCents = await this.walletClosure.forfeitBalance(userId);
      await this.audit.recordAction({
        agentId,
        action: 'write_off_payout',
        reason,
        userId,
        details: { amountCents },
      });
    });
  }

  /** Locks the refusal's parcel or wallet, then reads it again: it may have changed meanwhile. */
  private async lockRefusal(agentId: string, operationId: string): Promise<JoinedOperation> {
    const { user, parcel } = await this.repository.getRefusal(operationId);
    await this.impartiality.assertImpartial(agentId, user.id);
    if (parcel) {
      assertAgentIsNotParty(await this.parcels.lockParcel(parcel.id), agentId);
    } else {
      await this.users.lockUser(user.id);
    }
    return this.repository.getRefusal(operationId);
  }
}

function canWriteOff({ kind, user, isRetried }: JoinedOperation): boolean {
  return kind === 'payout' && user.deletedAt !== null && !isRetried;
}
