interface OperationRequest {
  /** The gateway applies each key once, and answers a repeat with the current outcome. */
  idempotencyKey: string;
  amountCents: number;
}

/** What a provider needs to create a person. Both fields are null after a deletion. */
interface Contact {
  email: string | null;
  displayName: string | null;
}

/** `payerRef` and `beneficiaryRef` are user ids. */
export interface PaymentParties {
  payerRef: string;
  payer: Contact;
  beneficiaryRef: string;
  saveCard: boolean;
}

export interface AuthorizeRequest extends OperationRequest, PaymentParties {
  /** From the token endpoint, or of a card that the same payer has saved. */
  cardToken: string;
  platformShareCents: number;
}

export interface CaptureRequest extends OperationRequest {
  authorizationRef: string;
}

export interface RefundRequest extends CaptureRequest {
  /** How much of its share the platform gives up. */
  platformShareCents: number;
}

export interface PayoutRequest extends OperationRequest {
  beneficiaryRef: string;
  accountToken: string;
}

export interface CardRemovalRequest {
  payerRef: string;
  cardToken: string;
}

export interface AccountRequest {
  beneficiaryRef: string;
  beneficiary: Contact;
  accountToken: string;
}

export interface VerificationRequest {
  beneficiaryRef: string;
  returnUrl: string;
}

export interface GatewayCard {
  cardToken: string;
  brand: string;
  last4: string;
  expiryMonth: number;
  expiryYear: number;
}

export const VERIFICATION_STATUSES = [
  'verification_required',
  'pending',
  'verified',
  'refused',
] as const;

export interface Verification {
  status: (typeof VERIFICATION_STATUSES)[number];
  /** Grows with each change, so that a late report of an older status is recognized. */
  revision: number;
}

export interface VerificationCheck {
  verification: Verification;
  /** The provider's page, while the beneficiary has something to do there. */
  actionUrl?: string;
}

export type GatewayOutcome =
  | { status: 'approved'; providerRef: string; savedCard?: GatewayCard }
  | { status: 'refused'; reason: string }
  /** No usable answer. The operation may have taken effect, so only a repeat can tell. */
  | { status: 'unknown' };

export type AuthorizeOutcome =
  | GatewayOutcome
  | { status: 'declined'; reason: string }
  | { status: 'action_required'; actionUrl: string };

export type FinalOutcome = Exclude<AuthorizeOutcome, { status: 'unknown' | 'action_required' }>;

export type AccountOutcome =
  /** Two tokens of one IBAN have the same `fingerprint`. */
  | { status: 'approved'; fingerprint: string; verification: Verification }
  | { status: 'refused'; reason: string };

export interface ChargebackEvent {
  id: string;
  type: 'chargeback';
  authorizationRef: string;
  amountCents: number;
  reason: string;
}

/** Has the `authorizationRef` and `amountCents` of the chargeback that it undoes. */
export interface ChargebackWinEvent {
  id: string;
  type: 'chargeback_won';
  authorizationRef: string;
  amountCents: number;
}

export type GatewayEvent =
  | { id: string; type: 'verification_changed'; beneficiaryRef: string; verification: Verification }
  | { id: string; type: 'payout_returned'; payoutRef: string; reason: string }
  | ChargebackEvent
  | ChargebackWinEvent;

export interface EventPage {
  /** Empty at the end of the feed. Events can repeat, and come in any order. */
  events: GatewayEvent[];
  nextCursor: string;
}

/** The four operations report a failure as `unknown`. The others throw `gateway_unavailable`. */
export abstract class PaymentGateway {
  abstract authorize(request: AuthorizeRequest): Promise<AuthorizeOutcome>;
  abstract capture(request: CaptureRequest): Promise<GatewayOutcome>;
  /** Refunding an uncaptured authorization voids it. */
  abstract refund(request: RefundRequest): Promise<GatewayOutcome>;
  abstract payout(request: PayoutRequest): Promise<GatewayOutcome>;

  abstract removeCard(request: CardRemovalRequest): Promise<void>;
  abstract registerAccount(request: AccountRequest): Promise<AccountOutcome>;
  abstract checkVerification(request: VerificationRequest): Promise<VerificationCheck>;
  abstract listEvents(request: { cursor: string | null }): Promise<EventPage>;
}
