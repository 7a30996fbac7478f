import { Logger } from '@nestjs/common';
import { z } from 'zod';

import { ApiError } from '../../common/errors/api-error.js';
import {
  accountOutcomeSchema,
  authorizeOutcomeSchema,
  eventPageSchema,
  outcomeSchema,
  verificationCheckSchema,
} from './gateway-schemas.js';
import type {
  AccountOutcome,
  AccountRequest,
  AuthorizeOutcome,
  AuthorizeRequest,
  CaptureRequest,
  CardRemovalRequest,
  EventPage,
  GatewayOutcome,
  PaymentGateway,
  PayoutRequest,
  RefundRequest,
  VerificationCheck,
  VerificationRequest,
} from './payment-gateway.js';

const DEFAULT_TIMEOUT_MS = 12_000;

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

  capture(request: CaptureRequest): Promise<GatewayOutcome> {
    return this.postOperation('capture', request, outcomeSchema);
  }

  refund(request: RefundRequest): Promise<GatewayOutcome> {
    return this.postOperation('refund', request, outcomeSchema);
  }

  payout(request: PayoutRequest): Promise<GatewayOutcome> {
    return this.postOperation('payout', request, outcomeSchema);
  }

  async removeCard(request: CardRemovalRequest): Promise<void> {
    await this.postRequest('remove-card', request, z.object({}));
  }

  registerAccount(request: AccountRequest): Promise<AccountOutcome> {
    return this.postRequest('register-account', request, accountOutcomeSchema);
  }

  checkVerification(request: VerificationRequest): Promise<VerificationCheck> {
    return this.postRequest('check-verification', request, verificationCheckSchema);
  }

  listEvents(request: { cursor: string | null }): Promise<EventPage> {
    return this.postRequest('list-events', request, eventPageSchema);
  }

  /** Anything but a well-formed 200 is unknown: the gateway may have moved the money regardless. */
  private postOperation<Outcome>(
    route: string,
    { idempotencyKey, ...body }: { idempotencyKey: string },
    schema: z.ZodType<Outcome>,
  ): Promise<Outcome | { status: 'unknown' }> {
    return this.postRequest(route, body, schema, idempotencyKey).catch(() => ({
      status: 'unknown',
    }));
  }

  private async postRequest<Result>(
    route: string,
    body: object,
    schema: z.ZodType<Result>,
    idempotencyKey?: string,
  ): Promise<Result> {
    try {
      const response = await fetch(`${this.baseUrl}/${route}`, {
        method: 'POST',
        headers: {
          Authorization: `Bearer ${this.secret}`,
          'Content-Type': 'application/json',
          ...(idempotencyKey && { 'Idempotency-Key': idempotencyKey }),
        },
        body: JSON.stringify(body),
        signal: AbortSignal.timeout(this.timeoutMs),
      });
      if (!response.ok) {
        throw new Error(`HTTP status ${response.status}`);
      }
      return schema.parse(await response.json());
    } catch (error) {
      const call = idempotencyKey ? `${route} ${idempotencyKey}` : route;
      this.logger.warn(`The outcome of ${call} is unknown: ${String(error)}`);
      throw new ApiError('gateway_unavailable', `The payment gateway did not answer ${route}.`);
    }
  }
}
