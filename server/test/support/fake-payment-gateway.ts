import { randomUUID } from 'node:crypto';

import { addMinutes } from 'date-fns';

import type { Clock } from '../../src/common/clock.js';
import type {
  AuthorizationChangeRequest,
  AuthorizeOutcome,
  AuthorizeRequest,
  GatewayOutcome,
  PaymentGateway,
  PayoutRequest,
} from '../../src/integrations/payment/payment-gateway.js';

const CHALLENGE_MINUTES = 30;

export type TokenBehavior = 'approve' | 'decline' | 'refuse' | 'challenge' | 'timeout';
export type GatewayMethod = keyof PaymentGateway;
export type GatewayFault = 'refuse' | 'timeout_before_effect' | 'timeout_after_effect';

interface AuthorizationRecord {
  amountCents: number;
  status: 'authorized' | 'captured' | 'voided';
  refundedCents: number;
}

/** Tokens and references describe themselves, so they stay valid when the dev server restarts. */
export function createGatewayToken(behavior: TokenBehavior = 'approve'): string {
  return `${behavior}_${randomUUID()}`;
}

/** A gateway that keeps its own records, for comparison with the ledger. */
export class FakePaymentGateway implements PaymentGateway {
  readonly authorizations = new Map<string, AuthorizationRecord>();
  readonly payouts: PayoutRequest[] = [];
  private readonly outcomesByKey = new Map<string, AuthorizeOutcome>();
  private readonly challenges = new Map<string, { expiresAt: Date; isApproved?: boolean }>();
  private faults: { method: GatewayMethod; fault: GatewayFault }[] = [];

  constructor(private readonly clock: Clock) {}

  /** Makes the next call to `method` fail. Several faults apply to successive calls. */
  injectFault(method: GatewayMethod, fault: GatewayFault): void {
    this.faults.push({ method, fault });
  }

  clearFaults(): void {
    this.faults = [];
  }

  /** Returns the authorization that `idempotencyKey` created, even if its answer was lost. */
  findAuthorization(idempotencyKey: string): AuthorizationRecord | undefined {
    const outcome = this.outcomesByKey.get(idempotencyKey);
    return outcome?.status === 'approved'
      ? this.authorizations.get(outcome.providerRef)
      : undefined;
  }

  /** Records the cardholder's answer on the 3-D Secure page. */
  answerChallenge(challengeId: string, isApproved: boolean): void {
    const challenge = this.challenges.get(challengeId);
    if (challenge && challenge.expiresAt > this.clock.now()) {
      challenge.isApproved ??= isApproved;
    }
  }

  authorize({
    idempotencyKey,
    cardToken,
    amountCents,
  }: AuthorizeRequest): Promise<AuthorizeOutcome> {
    this.injectTokenTimeout('authorize', cardToken, idempotencyKey);
    return this.applyOnce<AuthorizeOutcome>('authorize', idempotencyKey, () => {
      const unapprovedOutcome = this.checkCard(cardToken, idempotencyKey);
      if (unapprovedOutcome) {
        return unapprovedOutcome;
      }
      const providerRef = `${amountCents}_${randomUUID()}`;
      this.authorizations.set(providerRef, { amountCents, status: 'authorized', refundedCents: 0 });
      return { status: 'approved', providerRef };
    });
  }

  capture({
    idempotencyKey,
    authorizationRef,
    amountCents,
  }: AuthorizationChangeRequest): Promise<GatewayOutcome> {
    return this.applyOnce<GatewayOutcome>('capture', idempotencyKey, () => {
      const authorization = this.getAuthorization(authorizationRef, 'authorized');
      if (authorization.status !== 'authorized' || amountCents !== authorization.amountCents) {
        return { status: 'refused', reason: 'not_capturable' };
      }
      authorization.status = 'captured';
      return { status: 'approved', providerRef: randomUUID() };
    });
  }

  refund({
    idempotencyKey,
    authorizationRef,
    amountCents,
  }: AuthorizationChangeRequest): Promise<GatewayOutcome> {
    return this.applyOnce<GatewayOutcome>('refund', idempotencyKey, () => {
      const authorization = this.getAuthorization(authorizationRef, 'captured');
      if (
        authorization.status === 'voided' ||
        authorization.refundedCents + amountCents > authorization.amountCents
      ) {
        return { status: 'refused', reason: 'not_refundable' };
      }
      if (authorization.status === 'authorized') {
        authorization.status = 'voided';
      } else {
        authorization.refundedCents += amountCents;
      }
      return { status: 'approved', providerRef: randomUUID() };
    });
  }

  payout(request: PayoutRequest): Promise<GatewayOutcome> {
    this.injectTokenTimeout('payout', request.accountToken, request.idempotencyKey);
    return this.applyOnce<GatewayOutcome>('payout', request.idempotencyKey, () => {
      if (!/^(approve|timeout)_/.test(request.accountToken)) {
        return { status: 'refused', reason: 'account_closed' };
      }
      this.payouts.push(request);
      return { status: 'approved', providerRef: randomUUID() };
    });
  }

  /** A `timeout` token loses the first answer to each key. */
  private injectTokenTimeout(method: GatewayMethod, token: string, idempotencyKey: string): void {
    if (token.startsWith('timeout_') && !this.outcomesByKey.has(idempotencyKey)) {
      this.faults.unshift({ method, fault: 'timeout_after_effect' });
    }
  }

  /** Returns the outcome that stops `cardToken` from being authorized, if any. */
  private checkCard(cardToken: string, challengeId: string): AuthorizeOutcome | undefined {
    switch (cardToken.split('_')[0]) {
      case 'approve':
      case 'timeout':
        return undefined;
      case 'decline':
        return { status: 'declined', reason: 'insufficient_funds' };
      case 'challenge':
        return this.checkChallenge(challengeId);
      default:
        return { status: 'refused', reason: 'invalid_card_token' };
    }
  }

  private checkChallenge(challengeId: string): AuthorizeOutcome | undefined {
    const now = this.clock.now();
    const challenge = this.challenges.get(challengeId) ?? {
      expiresAt: addMinutes(now, CHALLENGE_MINUTES),
    };
    this.challenges.set(challengeId, challenge);
    if (challenge.isApproved) {
      return undefined;
    }
    return challenge.isApproved === false || challenge.expiresAt <= now
      ? { status: 'declined', reason: 'authentication_failed' }
      : { status: 'action_required', actionUrl: `/dev/gateway/challenges/${challengeId}` };
  }

  /** A reference from before a restart is assumed to be in `assumedStatus`. */
  private getAuthorization(
    reference: string,
    assumedStatus: AuthorizationRecord['status'],
  ): AuthorizationRecord {
    const authorization = this.authorizations.get(reference) ?? {
      amountCents: Number.parseInt(reference) || 0,
      status: assumedStatus,
      refundedCents: 0,
    };
    this.authorizations.set(reference, authorization);
    return authorization;
  }

  private applyOnce<Outcome extends AuthorizeOutcome>(
    method: GatewayMethod,
    idempotencyKey: string,
    applyOperation: () => Outcome,
  ): Promise<Outcome | GatewayOutcome> {
    const injection = this.faults.find((candidate) => candidate.method === method);
    this.faults = this.faults.filter((candidate) => candidate !== injection);
    if (injection?.fault === 'timeout_before_effect') {
      return Promise.resolve({ status: 'unknown' });
    }
    const outcome: Outcome | GatewayOutcome =
      (this.outcomesByKey.get(idempotencyKey) as Outcome | undefined) ??
      (injection?.fault === 'refuse'
        ? { status: 'refused', reason: 'processing_error' }
        : applyOperation());
    if (outcome.status !== 'action_required') {
      this.outcomesByKey.set(idempotencyKey, outcome);
    }
    return Promise.resolve(
      injection?.fault === 'timeout_after_effect' ? { status: 'unknown' } : outcome,
    );
  }
}
