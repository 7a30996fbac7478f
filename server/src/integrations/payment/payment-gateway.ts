interface GatewayRequest {
  /** The gateway applies each key once, and answers a repeat with the current outcome. */
  idempotencyKey: string;
  amountCents: number;
}

export interface AuthorizeRequest extends GatewayRequest {
  cardToken: string;
}

export interface AuthorizationChangeRequest extends GatewayRequest {
  authorizationRef: string;
}

export interface PayoutRequest extends GatewayRequest {
  accountToken: string;
}

export type GatewayOutcome =
  | { status: 'approved'; providerRef: string }
  | { status: 'refused'; reason: string }
  /** No usable answer. The operation may have taken effect, so only a repeat can tell. */
  | { status: 'unknown' };

export type AuthorizeOutcome =
  | GatewayOutcome
  | { status: 'declined'; reason: string }
  | { status: 'action_required'; actionUrl: string };

export type FinalOutcome = Exclude<AuthorizeOutcome, { status: 'unknown' | 'action_required' }>;

export abstract class PaymentGateway {
  abstract authorize(request: AuthorizeRequest): Promise<AuthorizeOutcome>;
  abstract capture(request: AuthorizationChangeRequest): Promise<GatewayOutcome>;
  /** Refunding an uncaptured authorization voids it. */
  abstract refund(request: AuthorizationChangeRequest): Promise<GatewayOutcome>;
  abstract payout(request: PayoutRequest): Promise<GatewayOutcome>;
}
