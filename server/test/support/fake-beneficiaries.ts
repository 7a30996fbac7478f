import { randomUUID } from 'node:crypto';

import type {
  AccountOutcome,
  AccountRequest,
  Verification,
  VerificationCheck,
} from '../../src/integrations/payment/payment-gateway.js';
import type { FakeEventFeed } from './fake-event-feed.js';
import { parseGatewayToken } from './fake-tokens.js';

/** Any other account is verified at once. */
const STATUS_BY_BEHAVIOR: Record<string, Verification['status']> = {
  verify: 'verification_required',
  review: 'pending',
  reject: 'refused',
};

/** The fake gateway's identity checks. */
export class FakeBeneficiaries {
  readonly verifications = new Map<string, Verification>();
  private readonly registeredAccounts = new Set<string>();
  /** Starts from the time, so that it keeps growing when the dev server restarts. */
  private revision = Date.now();

  constructor(private readonly feed: FakeEventFeed) {}

  registerAccount({ beneficiaryRef, accountToken }: AccountRequest): AccountOutcome {
    const { behavior, id, details: fingerprint = id } = parseGatewayToken(accountToken);
    if (behavior === 'unsupported' || !fingerprint) {
      return { status: 'refused', reason: 'unsupported_account' };
    }
    const accountKey = `${beneficiaryRef} ${fingerprint}`;
    if (!this.registeredAccounts.has(accountKey)) {
      this.registeredAccounts.add(accountKey);
      this.setStatus(beneficiaryRef, STATUS_BY_BEHAVIOR[behavior] ?? 'verified');
    }
    const { verification } = this.checkVerification(beneficiaryRef);
    return { status: 'approved', fingerprint, verification };
  }

  checkVerification(beneficiaryRef: string): VerificationCheck {
    const verification =
      this.verifications.get(beneficiaryRef) ??
      this.setStatus(beneficiaryRef, 'verification_required');
    return verification.status === 'verification_required'
      ? { verification, actionUrl: `/dev/gateway/verifications/${beneficiaryRef}` }
      : { verification };
  }

  setStatus(beneficiaryRef: string, status: Verification['status']): Verification {
    this.revision += 1;
    const verification = { status, revision: this.revision };
    this.verifications.set(beneficiaryRef, verification);
    this.feed.addEvent({
      id: randomUUID(),
      type: 'verification_changed',
      beneficiaryRef,
      verification,
    });
    return verification;
  }

  /** A beneficiary from before a restart, or from release 1.0, is unknown and can be paid. */
  isPayable(beneficiaryRef: string): boolean {
    return (this.verifications.get(beneficiaryRef)?.status ?? 'verified') === 'verified';
  }
}
