import { Injectable } from '@nestjs/common';
import { addSeconds } from 'date-fns';

import { Clock } from '../../common/clock.js';
import { ApiError } from '../../common/errors/api-error.js';
import type { PaymentOperationRow } from '../../database/schema/payments.js';
import type { AuthorizeOutcome, FinalOutcome } from '../../integrations/payment/payment-gateway.js';
import { DeadlinesService } from '../jobs/deadlines.service.js';
import { type JobQueue, JobsService } from '../jobs/jobs.service.js';
import {
  type NewOperation,
  type Operation,
  OperationsRepository,
} from './operations.repository.js';

/** `OperationRunner` handles these jobs. */
export const OPERATION_JOB = { name: 'execute_payment_operation', runner: 'payments' } as const;
const RETRY_STEP_SECONDS = 20;
const MAX_RETRY_DELAY_SECONDS = 600;

type OperationRequest = Pick<
  NewOperation,
  'kind' | 'amountCents' | 'platformShareCents' | 'subjectRef' | 'paymentId' | 'payoutId'
>;

/** Stores each gateway operation from before its first call to its final outcome. */
@Injectable()
export class OperationsService {
  private readonly executions: JobQueue<{ operationId: string }>;

  constructor(
    private readonly repository: OperationsRepository,
    private readonly clock: Clock,
    jobs: JobsService,
    deadlines: DeadlinesService,
  ) {
    this.executions = jobs.getQueue(OPERATION_JOB);
    deadlines.registerDeadline({
      name: 'retry_payment_operation',
      findOverdueIds: (now) => repository.findIdsToRetry(now),
      processOverdue: async (operationId) =>
        this.enqueueOperation(await this.getOperation(operationId)),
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
    await this.enqueueOperation(await this.recordOperation(request));
  }

  getOperation(operationId: string): Promise<Operation> {
    return this.repository.getOperation(operationId);
  }

  findLatestOperation(
    paymentId: string,
    kind: 'capture' | 'refund',
  ): Promise<PaymentOperationRow | undefined> {
    return this.repository.findLatestOperation(paymentId, kind);
  }

  /** Oldest first. A resolved refund was refused, and a retry or a chargeback has replaced it. */
  listRefunds(paymentId: string): Promise<PaymentOperationRow[]> {
    return this.repository.listRefunds(paymentId);
  }

  /** Repeats a refused capture or refund as a new operation: the old key would be refused again. */
  async retryRefusedOperation(operationId: string): Promise<void> {
    const { kind, paymentId, amountCents, platformShareCents, subjectRef } =
      await this.getOperation(operationId);
    const isRetryable = kind === 'capture' || kind === 'refund';
    if (!isRetryable || !(await this.repository.resolveOperation(operationId))) {
      throw new ApiError(
        'action_not_allowed',
        `Operation ${operationId} is not an unresolved refusal of a capture or a refund.`,
      );
    }
    await this.scheduleOperation({ kind, paymentId, amountCents, platformShareCents, subjectRef });
  }

  /** Resolves the refused capture of a fully refunded payment, so that no agent charges the card. */
  async resolveObsoleteCapture(paymentId: string): Promise<void> {
    const capture = await this.findLatestOperation(paymentId, 'capture');
    const refund = await this.findLatestOperation(paymentId, 'refund');
    if (capture && capture.amountCents === refund?.amountCents) {
      await this.repository.resolveOperation(capture.id);
    }
  }

  async resolveOperation(operationId: string): Promise<void> {
    await this.repository.resolveOperation(operationId);
  }

  /** Stores a bank's return of a paid payout as a refusal, so that agents see it as one. */
  async recordPayoutReturn(payoutId: string, failureReason: string): Promise<PaymentOperationRow> {
    const { amountCents, subjectRef } = await this.repository.getApprovedPayoutOperation(payoutId);
    const now = this.clock.now();
    return this.repository.insertOperation({
      kind: 'payout',
      payoutId,
      amountCents,
      subjectRef,
      status: 'refused',
      failureReason,
      createdAt: now,
      retryAt: now,
      finalizedAt: now,
    });
  }

  /** Resolves the refusals of `payoutIds`, which a later payout replaces. Returns their count. */
  resolvePayoutOperations(payoutIds: string[]): Promise<number> {
    return this.repository.resolvePayoutOperations(payoutIds);
  }

  /**
   * A refund must not complete before its capture. After a refused capture a refund voids the whole
   * authorization, so a partial one waits until the capture has been retried successfully.
   */
  async isWaitingForCapture(operation: Operation): Promise<boolean> {
    if (operation.kind !== 'refund') {
      return false;
    }
    const capture = await this.findLatestOperation(operation.paymentId, 'capture');
    if (capture?.status === 'refused') {
      return operation.amountCents < capture.amountCents;
    }
    return capture?.status === 'pending';
  }

  async scheduleRetry({ id, retryCount }: Operation, outcome: AuthorizeOutcome): Promise<void> {
    const actionUrl = outcome.status === 'action_required' ? outcome.actionUrl : null;
    await this.repository.scheduleRetry(id, {
      actionUrl,
      retryCount: retryCount + 1,
      // The cardholder can answer at any moment, so only a failing gateway gets a growing delay.
      retryAt: this.computeRetryTime(actionUrl ? 0 : retryCount),
    });
  }

  /** Returns false when a concurrent call has already stored the outcome. */
  async finalizeOperation(operation: Operation, outcome: FinalOutcome): Promise<boolean> {
    const isFinalized = await this.repository.finalizeOperation(operation.id, {
      status: outcome.status,
      providerRef: outcome.status === 'approved' ? outcome.providerRef : null,
      failureReason: outcome.status === 'approved' ? null : outcome.reason,
      // The sender retries a refused authorization, with no agent.
      isResolved: operation.kind === 'authorize' && outcome.status === 'refused',
      finalizedAt: this.clock.now(),
    });
    if (isFinalized && operation.kind === 'capture') {
      await this.resumeWaitingRefund(operation.paymentId);
    }
    return isFinalized;
  }

  private async resumeWaitingRefund(paymentId: string): Promise<void> {
    const refund = await this.findLatestOperation(paymentId, 'refund');
    if (refund?.status === 'pending') {
      await this.enqueueOperation(refund);
    }
  }

  /** Payouts go last: an authorization can lapse, and a sender waits for a refund. */
  private enqueueOperation({ id, kind }: PaymentOperationRow): Promise<void> {
    const priority = kind === 'payout' ? 'low' : 'normal';
    return this.executions.enqueueJobs([{ operationId: id }], { priority, isUnique: true });
  }

  private computeRetryTime(retryCount: number): Date {
    const delaySeconds = Math.min(RETRY_STEP_SECONDS * (retryCount + 1), MAX_RETRY_DELAY_SECONDS);
    return addSeconds(this.clock.now(), delaySeconds);
  }
}
