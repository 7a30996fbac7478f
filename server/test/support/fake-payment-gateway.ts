import { randomUUID } from 'node:crypto';

import type { Clock } from '../../src/common/clock.js';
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
} from '../../src/integrations/payment/payment-gateway.js';
import { FakeBeneficiaries } from './fake-beneficiaries.js';
import { FakeCards } from './fake-cards.js';
import { FakeEventFeed } from './fake-event-feed.js';
import { createSavedCard, parseGatewayToken } from './fake-tokens.js';

type CardBehavior = 'decline' | 'challenge' | 'chargeback';
type AccountBehavior = 'verify' | 'review' | 'reject' | 'return' | 'unsupported';
export type TokenBehavior = 'approve' | 'refuse' | 'timeout' | CardBehavior | AccountBehavior;
export type GatewayMethod = 'authorize' | 'capture' | 'refund' | 'payout';
export type GatewayFault = 'refuse' | 'timeout_before_effect' | 'timeout_after_effect';

interface AuthorizationRecord {
  amountCents: number;
  status: 'authorized' | 'captured' | 'voided';
  refundedCents: number;
  chargedBackCents: number;
}

const NOTHING_RETURNED = { refundedCents: 0, chargedBackCents: 0 };

/** Tokens and references describe themselves, so they stay valid when the dev server restarts. */
export function createGatewayToken(behavior: TokenBehavior = 'approve', details?: string): string {
  return [behavior, randomUUID(), details].filter(Boolean).join('_');
}

/** A gateway that keeps its own records, for comparison with the ledger. */
export class FakePaymentGateway implements PaymentGateway {
  readonly authorizations = new Map<string, AuthorizationRecord>();
  readonly payouts: (PayoutRequest & { providerRef: string; isReturned: boolean })[] = [];
  readonly feed = new FakeEventFeed();
  readonly beneficiaries = new FakeBeneficiaries(this.feed);
  readonly cards: FakeCards;
  private readonly chargebackAmountsByRef = new Map<string, number[]>();
  private readonly refsToChargeBack = new Set<string>();
  private readonly outcomesByKey = new Map<string, AuthorizeOutcome>();
  private faults: { method: GatewayMethod; fault: GatewayFault }[] = [];

  constructor(clock: Clock) {
    this.cards = new FakeCards(clock);
  }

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

  /** Has the cardholder's bank take back what is left of a capture, up to `maxCents`. */
  chargeBack(authorizationRef: string, maxCents = Infinity): void {
    const authorization = this.getAuthorization(authorizationRef, 'captured');
    const amountCents = Math.min(maxCents, getRemainingCents(authorization));
    if (authorization.status === 'captured' && amountCents > 0) {
      authorization.chargedBackCents += amountCents;
      const amounts = this.chargebackAmountsByRef.get(authorizationRef) ?? [];
      this.chargebackAmountsByRef.set(authorizationRef, [...amounts, amountCents]);
      const fields = { authorizationRef, amountCents, reason: 'unrecognized_payment' };
      this.feed.addEvent({ id: randomUUID(), type: 'chargeback', ...fields });
    }
  }

  /** Has the platform win the latest chargeback of `authorizationRef` that it has not won yet. */
  winChargeback(authorizationRef: string): void {
    const amountCents = this.chargebackAmountsByRef.get(authorizationRef)?.pop();
    if (amountCents) {
      this.getAuthorization(authorizationRef, 'captured').chargedBackCents -= amountCents;
      const fields = { authorizationRef, amountCents };
      this.feed.addEvent({ id: randomUUID(), type: 'chargeback_won', ...fields });
    }
  }

  /** Has the bank send back the latest payout that it has kept for `beneficiaryRef`. */
  returnPayout(beneficiaryRef: string): void {
    const payout = this.payouts.findLast(
      (candidate) => candidate.beneficiaryRef === beneficiaryRef && !candidate.isReturned,
    );
    if (payout) {
      payout.isReturned = true;
      const payoutRef = payout.providerRef;
      this.feed.addEvent({
        id: randomUUID(),
        type: 'payout_returned',
        payoutRef,
        reason: 'account_closed',
      });
    }
  }

  authorize(request: AuthorizeRequest): Promise<AuthorizeOutcome> {
    const { idempotencyKey, cardToken, amountCents, payerRef, saveCard } = request;
    this.injectTokenTimeout('authorize', cardToken, idempotencyKey);
    return this.applyOnce<AuthorizeOutcome>('authorize', idempotencyKey, () => {
      const unapprovedOutcome = this.cards.checkCard(request);
      if (unapprovedOutcome) {
        return unapprovedOutcome;
      }
      const providerRef = `${amountCents}_${randomUUID()}`;
      this.authorizations.set(providerRef, {
        amountCents,
        status: 'authorized',
        ...NOTHING_RETURNED,
      });
      if (parseGatewayToken(cardToken).behavior === 'chargeback') {
        this.refsToChargeBack.add(providerRef);
      }
      const savedCard = saveCard ? createSavedCard(cardToken, payerRef) : undefined;
      return { status: 'approved', providerRef, savedCard };
    });
  }

  capture({
    idempotencyKey,
    authorizationRef,
    amountCents,
  }: CaptureRequest): Promise<GatewayOutcome> {
    return this.applyOnce<GatewayOutcome>('capture', idempotencyKey, () => {
      const authorization = this.getAuthorization(authorizationRef, 'authorized');
      if (authorization.status !== 'authorized' || amountCents !== authorization.amountCents) {
        return { status: 'refused', reason: 'not_capturable' };
      }
      authorization.status = 'captured';
      if (this.refsToChargeBack.delete(authorizationRef)) {
        this.chargeBack(authorizationRef);
      }
      return { status: 'approved', providerRef: randomUUID() };
    });
  }

  refund({
    idempotencyKey,
    authorizationRef,
    amountCents,
  }: RefundRequest): Promise<GatewayOutcome> {
    return this.applyOnce<GatewayOutcome>('refund', idempotencyKey, () => {
      const authorization = this.getAuthorization(authorizationRef, 'captured');
      if (authorization.status === 'voided' || amountCents > getRemainingCents(authorization)) {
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
    const { idempotencyKey, accountToken, beneficiaryRef } = request;
    const { behavior } = parseGatewayToken(accountToken);
    this.injectTokenTimeout('payout', accountToken, idempotencyKey);
    return this.applyOnce<GatewayOutcome>('payout', idempotencyKey, () => {
      if (behavior === 'refuse') {
        return { status: 'refused', reason: 'account_closed' };
      }
      if (!this.beneficiaries.isPayable(beneficiaryRef)) {
        return { status: 'refused', reason: 'identity_not_verified' };
      }
      const providerRef = randomUUID();
      this.payouts.push({ ...request, providerRef, isReturned: false });
      if (behavior === 'return') {
        this.returnPayout(beneficiaryRef);
      }
      return { status: 'approved', providerRef };
    });
  }

  removeCard({ cardToken }: CardRemovalRequest): Promise<void> {
    this.cards.removedTokens.add(cardToken);
    return Promise.resolve();
  }

  registerAccount(request: AccountRequest): Promise<AccountOutcome> {
    return Promise.resolve(this.beneficiaries.registerAccount(request));
  }

  checkVerification({ beneficiaryRef }: VerificationRequest): Promise<VerificationCheck> {
    return Promise.resolve(this.beneficiaries.checkVerification(beneficiaryRef));
  }

  listEvents({ cursor }: { cursor: string | null }): Promise<EventPage> {
    return Promise.resolve(this.feed.listEvents(cursor));
  }

  /** A `timeout` token loses the first answer to each key. */
  private injectTokenTimeout(method: GatewayMethod, token: string, idempotencyKey: string): void {
    if (token.startsWith('timeout_') && !this.outcomesByKey.has(idempotencyKey)) {
      this.faults.unshift({ method, fault: 'timeout_after_effect' });
    }
  }

  /** A reference from before a restart is assumed to be in `assumedStatus`. */
  private getAuthorization(
    reference: string,
    assumedStatus: AuthorizationRecord['status'],
  ): AuthorizationRecord {
    const authorization = this.authorizations.get(reference) ?? {
      amountCents: Number.parseInt(reference) || 0,
      status: assumedStatus,
      ...NOTHING_RETURNED,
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

function getRemainingCents(authorization: AuthorizationRecord): number {
  return authorization.amountCents - authorization.refundedCents - authorization.chargedBackCents;
}
