import { Injectable } from '@nestjs/common';

import { type Page, toPage } from '../../common/pagination.js';
import { Database } from '../../database/database.js';
import { assertOtherUser } from '../audit/agent-impartiality.js';
import { AuditService } from '../audit/audit.service.js';
import { assertAgentIsNotParty } from '../disputes/agent-access.js';
import { ParcelsRepository } from '../parcels/parcels.repository.js';
import { OperationsService } from '../payments/operations.service.js';
import { PayoutsService } from '../wallet/payouts.service.js';
import { RefusedOperationsRepository } from './refused-operations.repository.js';
import type { RefusedOperation, RefusedOperationQuery } from './refused-operations.schemas.js';

@Injectable()
export class RefusedOperationsService {
  constructor(
    private readonly repository: RefusedOperationsRepository,
    private readonly parcels: ParcelsRepository,
    private readonly operations: OperationsService,
    private readonly payouts: PayoutsService,
    private readonly audit: AuditService,
    private readonly database: Database,
  ) {}

  async listOperations(query: RefusedOperationQuery): Promise<Page<RefusedOperation>> {
    return toPage(await this.repository.listUnresolvedRefusals(query), query, (row) => row);
  }

  retryOperation(agentId: string, operationId: string, reason: string): Promise<void> {
    return this.database.runInTransaction(async () => {
      const { kind, amountCents, payoutId, user, parcel } =
        await this.repository.getRefusal(operationId);
      assertOtherUser(agentId, user.id);
      if (parcel) {
        assertAgentIsNotParty(await this.parcels.lockParcel(parcel.id), agentId);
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
}
