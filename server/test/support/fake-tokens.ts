import { randomUUID } from 'node:crypto';

import type { GatewayCard } from '../../src/integrations/payment/payment-gateway.js';

const DEFAULT_CARD_DETAILS = 'Visa-4242-8-2040';

interface ParsedToken {
  behavior: string;
  id?: string;
  /** A card's brand, last digits, month and year, or an account's fingerprint. */
  details?: string;
  /** Set for a saved card. */
  payerRef?: string;
}

export function parseGatewayToken(token: string): ParsedToken {
  const [behavior = '', id, details, payerRef] = token.split('_');
  return { behavior, id, details, payerRef };
}

/** The saved card behaves as the card of `cardToken` does. */
export function createSavedCard(cardToken: string, payerRef: string): GatewayCard {
  const { behavior, details = DEFAULT_CARD_DETAILS } = parseGatewayToken(cardToken);
  const [brand = '', last4 = '', expiryMonth, expiryYear] = details.split('-');
  return {
    cardToken: [behavior, randomUUID(), details, payerRef].join('_'),
    brand,
    last4,
    expiryMonth: Number(expiryMonth),
    expiryYear: Number(expiryYear),
  };
}
