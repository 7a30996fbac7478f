import { Injectable } from '@nestjs/common';
import { addSeconds } from 'date-fns';

import { Clock } from '../../common/clock.js';
import { ApiError } from '../../common/errors/api-error.js';
import { Listeners } from '../../common/listeners.js';
import { Database } from '../../database/database.js';
import type { PaymentOperationRow } from '../../database/schema/payments.js';
import {
  type AuthorizeOutcome,
  PaymentGateway,
} from '../../integrations/payment/payment-gateway.js';
import { DeadlinesService } from '../jobs/deadlines.service.js';
import { type JobQueue, JobsService } from '../jobs/jobs.service.js';
import { type NewOperation, OperationsRepository } from './operations.repository.js';

const RETRY_STEP_SECONDS = 20;
const MAX_RETRY_DELAY_SECONDS = 600;

type OperationRequest = Pick<
  NewOperation,
  'kind' | 'amountCents' | 'subjectRef' | 'paymentId' | 'payoutId'
>;

/**
 * The only caller of the gateway. An operation is recorded first, sent outside any transaction,
 * and sent again with the same idempotency key until its outcome is known.
 */
@Injectable()
export class OperationsService {
  /** Emits each operation once, in the transaction that stores its final status. */
  readonly settlementListeners = new Listeners<PaymentOperationRow>();
  private readonly executions: JobQueue<{ operationId: string }>;

  constructor(
    private readonly repository: OperationsRepository,
    private readonly gateway: PaymentGateway,
    private readonly database: Database,
    private readonly clock: Clock,
    jobs: JobsService,
    deadlines: DeadlinesService,
  ) {
    this.executions = jobs.createQueue({
      name: 'execute_payment_operation',
      handleJob: ({ operationId }) => this.executeOperation(operationId),
      maxAttempts: 1,
    });
    deadlines.registerDeadline({
      name: 'retry_payment_operation',
      findOverdueIds: (now) => repository.findIdsToRetry(now),
      processOverdue: (operationId) => this.executions.enqueueJobs([{ operationId }]),
    });
  }

  /** Records an operation that the caller executes after its transaction commits. */
  recordOperation(request: OperationRequest): Promise<PaymentOperationRow> {
    return this.repository.insertOperation({
      ...request,
      createdAt: this.clock.now(),
      retryAt: this.computeRetryTime(0),
    });
  }

  /** Records an operation that a job executes. */
  async scheduleOperation(request: OperationRequest): Promise<void> {
    const { id } = await this.recordOperation(request);
    await this.executions.enqueueJobs([{ operationId: id }]);
  }

  /** Sends a pending operation to the gateway and returns its state afterwards. */
  async executeOperation(operationId: string): Promise<PaymentOperationRow> {
    const operation = await this.repository.getOperation(operationId);
    if (operation.status !== 'pending' || (await this.isWaitingForCapture(operation))) {
      return operation;
    }
    const outcome = await this.callGateway(operation);
    await this.database.runInTransaction(() => this.storeOutcome(operation, outcome));
    return this.repository.getOperation(operationId);
  }

  /** Lists the operations of `paymentId`, oldest first. */
  listPaymentOperations(paymentId: string): Promise<PaymentOperationRow[]> {
    return this.repository.listPaymentOperations(paymentId);
  }

  /** Repeats a refused capture or refund as a new operation: the old key would be refused again. */
  retryRefusedOperation(operationId: string): Promise<void> {
    return this.database.runInTransaction(async () => {
      if (!(await this.repository.resolveOperation(operationId))) {
        throw new ApiError(
          'action_not_allowed',
          `Operation ${operationId} is not an unresolved refusal.`,
        );
      }
      const { kind, paymentId, amountCents, subjectRef } =
        await this.repository.getOperation(operationId);
      if (kind !== 'capture' && kind !== 'refund') {
        throw new ApiError(
          'action_not_allowed',
          `Operation ${operationId} has kind ${kind}, not capture or refund.`,
        );
      }
      await this.scheduleOperation({ kind, paymentId, amountCents, subjectRef });
    });
  }

  /** Resolves the refused capture of a fully refunded payment, so that no agent charges the card. */
  async resolveObsoleteCapture(paymentId: string): Promise<void> {
    const operations = await this.repository.listPaymentOperations(paymentId);
    const capture = operations.findLast(({ kind }) => kind === 'capture');
    const refund = operations.findLast(({ kind }) => kind === 'refund');
    if (capture && capture.amountCents === refund?.amountCents) {
      await this.repository.resolveOperation(capture.id);
    }
  }

  /** Resolves the refusals of `payoutIds`, which a later payout replaces. Returns their count. */
  resolvePayoutOperations(payoutIds: string[]): Promise<number> {
    return this.repository.resolvePayoutOperations(payoutIds);
  }

  /**
   * A refund must not overtake its capture. After a refused capture a refund voids the whole
   * authorization, so a partial one waits until the capture has been retried successfully.
   */
  private async isWaitingForCapture(operation: PaymentOperationRow): Promise<boolean> {
    if (operation.kind !== 'refund' || !operation.paymentId) {
      return false;
    }
    const operations = await this.repository.listPaymentOperations(operation.paymentId);
    const capture = operations.findLast(({ kind }) => kind === 'capture');
    if (capture?.status === 'refused') {
      return operation.amountCents < capture.amountCents;
    }
    return capture?.status === 'pending';
  }

  private callGateway({
    id,
    kind,
    amountCents,
    subjectRef,
  }: PaymentOperationRow): Promise<AuthorizeOutcome> {
    const request = { idempotencyKey: id, amountCents };
    switch (kind) {
      case 'authorize':
        return this.gateway.authorize({ ...request, cardToken: subjectRef });
      case 'capture':
        return this.gateway.capture({ ...request, authorizationRef: subjectRef });
      case 'refund':
        return this.gateway.refund({ ...request, authorizationRef: subjectRef });
      case 'payout':
        return this.gateway.payout({ ...request, accountToken: subjectRef });
    }
  }

  private async storeOutcome(
    operation: PaymentOperationRow,
    outcome: AuthorizeOutcome,
  ): Promise<void> {
    if (outcome.status === 'unknown' || outcome.status === 'action_required') {
      await this.repository.updatePendingOperation(operation.id, {
        actionUrl: outcome.status === 'action_required' ? outcome.actionUrl : null,
        retryCount: operation.retryCount + 1,
        retryAt: this.computeRetryTime(operation.retryCount),
      });
      return;
    }
    const settledOperation = await this.repository.updatePendingOperation(operation.id, {
      status: outcome.status,
      providerRef: outcome.status === 'approved' ? outcome.providerRef : null,
      failureReason: outcome.status === 'approved' ? null : outcome.reason,
      actionUrl: null,
      // The sender retries a refused authorization, with no agent.
      isResolved: operation.kind === 'authorize' && outcome.status === 'refused',
      settledAt: this.clock.now(),
    });
    if (settledOperation) {
      await this.resumeWaitingRefund(settledOperation);
      await this.settlementListeners.emitEvent(settledOperation);
    }
  }

  private async resumeWaitingRefund({ kind, paymentId }: PaymentOperationRow): Promise<void> {
    if (kind !== 'capture' || !paymentId) {
      return;
    }
    const operations = await this.repository.listPaymentOperations(paymentId);
    const refund = operations.findLast((operation) => operation.kind === 'refund');
    if (refund?.status === 'pending') {
      await this.executions.enqueueJobs([{ operationId: refund.id }]);
    }
  }

  private computeRetryTime(retryCount: number): Date {
    const delaySeconds = Math.min(RETRY_STEP_SECONDS * (retryCount + 1), MAX_RETRY_DELAY_SECONDS);
    return addSeconds(this.clock.now(), delaySeconds);
  }
}
