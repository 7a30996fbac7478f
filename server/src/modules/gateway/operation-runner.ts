import { Injectable } from '@nestjs/common';

import { Database } from '../../database/database.js';
import {
  type AuthorizeOutcome,
  type FinalOutcome,
  PaymentGateway,
} from '../../integrations/payment/payment-gateway.js';
import { BookingService } from '../booking/booking.service.js';
import { CancellationService } from '../cancellation/cancellation.service.js';
import { ChargebacksService } from '../chargebacks/chargebacks.service.js';
import { JobsService } from '../jobs/jobs.service.js';
import type { Operation } from '../payments/operations.repository.js';
import { OPERATION_JOB, OperationsService } from '../payments/operations.service.js';
import { PaymentsService } from '../payments/payments.service.js';
import { PayoutOutcomesService } from '../wallet/payout-outcomes.service.js';

interface OperationHandler {
  /** Runs outside any transaction, and again with the same key until the outcome is final. */
  callGateway: () => Promise<AuthorizeOutcome>;
  /** Runs once, in the transaction that stores the final outcome. */
  applyOutcome: (outcome: FinalOutcome) => Promise<void>;
}

/** Sends recorded operations to the gateway, and wires each kind to its handler. */
@Injectable()
export class OperationRunner {
  constructor(
    private readonly gateway: PaymentGateway,
    private readonly operations: OperationsService,
    private readonly payments: PaymentsService,
    private readonly booking: BookingService,
    private readonly cancellation: CancellationService,
    private readonly chargebacks: ChargebacksService,
    private readonly payouts: PayoutOutcomesService,
    private readonly database: Database,
    jobs: JobsService,
  ) {
    jobs.createQueue<{ operationId: string }>({
      ...OPERATION_JOB,
      handleJob: ({ operationId }) => this.executeOperation(operationId),
    });
  }

  /** Sends a pending operation to the gateway and returns its state afterwards. */
  async executeOperation(operationId: string): Promise<Operation> {
    const operation = await this.operations.getOperation(operationId);
    if (operation.status !== 'pending' || (await this.operations.isWaitingForCapture(operation))) {
      return operation;
    }
    const handler = this.getHandler(operation);
    const outcome = await handler.callGateway();
    await this.database.runInTransaction(async () => {
      if (outcome.status === 'unknown' || outcome.status === 'action_required') {
        await this.operations.scheduleRetry(operation, outcome);
      } else if (await this.operations.finalizeOperation(operation, outcome)) {
        await handler.applyOutcome(outcome);
      }
    });
    return this.operations.getOperation(operationId);
  }

  private getHandler(operation: Operation): OperationHandler {
    const { subjectRef, platformShareCents } = operation;
    const request = { idempotencyKey: operation.id, amountCents: operation.amountCents };
    switch (operation.kind) {
      case 'authorize':
        return {
          callGateway: async () =>
            this.gateway.authorize({
              ...request,
              ...(await this.payments.getParties(operation.paymentId)),
              cardToken: subjectRef,
              platformShareCents,
            }),
          applyOutcome: (outcome) => this.booking.applyAuthorizationOutcome(operation, outcome),
        };
      case 'capture':
        return {
          callGateway: () => this.gateway.capture({ ...request, authorizationRef: subjectRef }),
          applyOutcome: ({ status }) =>
            status === 'approved'
              ? this.payments.recordCapture(operation.paymentId)
              : this.cancellation.handleRefusedCapture(operation.paymentId),
        };
      case 'refund':
        return {
          callGateway: () =>
            this.gateway.refund({ ...request, authorizationRef: subjectRef, platformShareCents }),
          applyOutcome: ({ status }) =>
            status === 'approved'
              ? this.payments.recordRefund(operation)
              : this.chargebacks.handleRefusedRefund(operation.paymentId),
        };
      case 'payout':
        return {
          callGateway: async () =>
            this.gateway.payout({
              ...request,
              beneficiaryRef: await this.payouts.getBeneficiaryId(operation.payoutId),
              accountToken: subjectRef,
            }),
          applyOutcome: (outcome) => this.payouts.applyPayoutOutcome(operation, outcome),
        };
    }
  }
}
