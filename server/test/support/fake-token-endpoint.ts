import { createHash } from 'node:crypto';

import { z } from 'zod';

import { createGatewayToken, type TokenBehavior } from './fake-payment-gateway.js';

/** Any other card number or IBAN is approved. */
const BEHAVIOR_BY_NUMBER: Record<string, TokenBehavior> = {
  '4000000000000002': 'decline',
  '4000000000000119': 'refuse',
  '4000000000000259': 'timeout',
  '4000000000003220': 'challenge',
  '4000000000001976': 'chargeback',
  FR1420041010050500013M02606: 'refuse',
  DE89370400440532013000: 'timeout',
  IT60X0542811101000000123456: 'verify',
  ES9121000418450200051332: 'review',
  NL91ABNA0417164300: 'reject',
  LU280019400644750000: 'return',
  AE070331234567890123456: 'unsupported',
};

const BRAND_BY_FIRST_DIGIT: Record<string, string> = { 3: 'American Express', 4: 'Visa' };

export const tokenRequestSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('card'),
    number: z.string().regex(/^\d{12,19}$/),
    expiryMonth: z.int().min(1).max(12),
    expiryYear: z.int().min(2000),
    securityCode: z.string().regex(/^\d{3,4}$/),
    returnUrl: z.string().optional(),
  }),
  z.object({
    type: z.literal('bank_account'),
    iban: z.string().regex(/^[A-Z]{2}[A-Z\d]{13,32}$/),
    holderName: z.string().min(1),
  }),
]);
export type TokenRequest = z.output<typeof tokenRequestSchema>;

export interface TokenResponse {
  token: string;
  last4: string;
}

export function issueToken(request: TokenRequest): TokenResponse {
  const number = request.type === 'card' ? request.number : request.iban;
  const last4 = number.slice(-4);
  const brand = BRAND_BY_FIRST_DIGIT[number.charAt(0)] ?? 'Mastercard';
  const details =
    request.type === 'card'
      ? [brand, last4, request.expiryMonth, request.expiryYear].join('-')
      : createHash('sha256').update(number).digest('hex');
  return { token: createGatewayToken(BEHAVIOR_BY_NUMBER[number], details), last4 };
}
