import { addMinutes } from 'date-fns';

import type { Clock } from '../../src/common/clock.js';
import type {
  AuthorizeOutcome,
  AuthorizeRequest,
} from '../../src/integrations/payment/payment-gateway.js';
import { parseGatewayToken } from './fake-tokens.js';

const CHALLENGE_MINUTES = 30;

/** What the cardholders' banks answer to the fake gateway. */
export class FakeCards {
  readonly removedTokens = new Set<string>();
  private readonly challenges = new Map<string, { expiresAt: Date; isApproved?: boolean }>();

  constructor(private readonly clock: Clock) {}

  answerChallenge(challengeId: string, isApproved: boolean): void {
    const challenge = this.challenges.get(challengeId);
    if (challenge && challenge.expiresAt > this.clock.now()) {
      challenge.isApproved ??= isApproved;
    }
  }

  /** Returns the outcome that stops the card from being authorized, if any. */
  checkCard({
    cardToken,
    payerRef,
    idempotencyKey,
  }: AuthorizeRequest): AuthorizeOutcome | undefined {
    const { behavior, payerRef: ownerRef = payerRef } = parseGatewayToken(cardToken);
    if (ownerRef !== payerRef || this.removedTokens.has(cardToken)) {
      return { status: 'refused', reason: 'invalid_card_token' };
    }
    switch (behavior) {
      case 'approve':
      case 'timeout':
      case 'chargeback':
        return undefined;
      case 'decline':
        return { status: 'declined', reason: 'insufficient_funds' };
      case 'challenge':
        return this.checkChallenge(idempotencyKey);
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
}
