import { Logger } from '@nestjs/common';
import { z } from 'zod';

import type {
  AuthorizationChangeRequest,
  AuthorizeOutcome,
  AuthorizeRequest,
  GatewayOutcome,
  PaymentGateway,
  PayoutRequest,
} from './payment-gateway.js';

const DEFAULT_TIMEOUT_MS = 12_000;

const outcomeSchema = z.union([
  z.object({ status: z.literal('approved'), providerRef: z.string().min(1) }),
  z.object({ status: z.literal('refused'), reason: z.string() }),
]);

const authorizeOutcomeSchema = z.union([
  outcomeSchema,
  z.object({ status: z.literal('declined'), reason: z.string() }),
  z.object({ status: z.literal('action_required'), actionUrl: z.string().min(1) }),
]);

/** Speaks the contract in docs/payment-gateway.md. */
export class HttpPaymentGateway implements PaymentGateway {
  private readonly logger = new Logger(HttpPaymentGateway.name);
  private readonly baseUrl: string;
  readonly tokenUrl: string;

  constructor(
    gatewayUrl: string,
    private readonly secret: string,
    private readonly timeoutMs = DEFAULT_TIMEOUT_MS,
  ) {
    this.baseUrl = gatewayUrl.replace(/\/$/, '');
    this.tokenUrl = `${this.baseUrl}/tokens`;
  }

  authorize(request: AuthorizeRequest): Promise<AuthorizeOutcome> {
    return this.postOperation('authorize', request, authorizeOutcomeSchema);
  }

  capture(request: AuthorizationChangeRequest): Promise<GatewayOutcome> {
    return this.postOperation('capture', request, outcomeSchema);
  }

  refund(request: AuthorizationChangeRequest): Promise<GatewayOutcome> {
    return this.postOperation('refund', request, outcomeSchema);
  }

  payout(request: PayoutRequest): Promise<GatewayOutcome> {
    return this.postOperation('payout', request, outcomeSchema);
  }

  /** Anything but a well-formed 200 is unknown: the gateway may have moved the money regardless. */
  private async postOperation<Outcome>(
    operationName: string,
    { idempotencyKey, ...body }: { idempotencyKey: string },
    schema: z.ZodType<Outcome>,
  ): Promise<Outcome | { status: 'unknown' }> {
    try {
      const response = await fetch(`${this.baseUrl}/${operationName}`, {
        method: 'POST',
        headers: {
          Authorization: `Bearer ${this.secret}`,
          'Content-Type': 'application/json',
          'Idempotency-Key': idempotencyKey,
        },
        body: JSON.stringify(body),
        signal: AbortSignal.timeout(this.timeoutMs),
      });
      if (!response.ok) {
        throw new Error(`HTTP status ${response.status}`);
      }
      return schema.parse(await response.json());
    } catch (error) {
      this.logger.warn(
        `The outcome of ${operationName} ${idempotencyKey} is unknown: ${String(error)}`,
      );
      return { status: 'unknown' };
    }
  }
}
