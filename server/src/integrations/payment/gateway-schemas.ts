import { z } from 'zod';

import { VERIFICATION_STATUSES } from './payment-gateway.js';

const referenceSchema = z.string().min(1);
const refusalSchema = z.object({ status: z.literal('refused'), reason: z.string() });

const cardSchema = z.object({
  cardToken: referenceSchema,
  brand: z.string(),
  last4: z.string().length(4),
  expiryMonth: z.int().min(1).max(12),
  expiryYear: z.int().min(2000).max(9999),
});

const verificationSchema = z.object({
  status: z.enum(VERIFICATION_STATUSES),
  revision: z.int().positive(),
});

export const outcomeSchema = z.union([
  z.object({
    status: z.literal('approved'),
    providerRef: referenceSchema,
    savedCard: cardSchema.optional(),
  }),
  refusalSchema,
]);

export const authorizeOutcomeSchema = z.union([
  outcomeSchema,
  z.object({ status: z.literal('declined'), reason: z.string() }),
  z.object({ status: z.literal('action_required'), actionUrl: z.string().min(1) }),
]);

export const accountOutcomeSchema = z.union([
  z.object({
    status: z.literal('approved'),
    fingerprint: referenceSchema,
    verification: verificationSchema,
  }),
  refusalSchema,
]);

export const verificationCheckSchema = z.object({
  verification: verificationSchema,
  actionUrl: z.string().min(1).optional(),
});

const eventSchema = z.discriminatedUnion('type', [
  z.object({
    id: referenceSchema,
    type: z.literal('verification_changed'),
    beneficiaryRef: z.uuid(),
    verification: verificationSchema,
  }),
  z.object({
    id: referenceSchema,
    type: z.literal('payout_returned'),
    payoutRef: referenceSchema,
    reason: z.string(),
  }),
  z.object({
    id: referenceSchema,
    type: z.literal('chargeback'),
    authorizationRef: referenceSchema,
    amountCents: z.int32().positive(),
    reason: z.string(),
  }),
  z.object({
    id: referenceSchema,
    type: z.literal('chargeback_won'),
    authorizationRef: referenceSchema,
    amountCents: z.int32().positive(),
  }),
]);

export const eventPageSchema = z.object({ events: z.array(eventSchema), nextCursor: z.string() });
