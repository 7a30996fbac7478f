import { z } from 'zod';

import { textSchema, timestampSchema } from '../../common/field-schemas.js';
import { createPageSchema, pageQuerySchema } from '../../common/pagination.js';
import { accountSchema } from '../users/users.schemas.js';

export const agentUserQuerySchema = pageQuerySchema.extend({
  q: textSchema
    .max(200)
    .optional()
    .describe("A user's id, or part of their name, e-mail or phone number."),
  group: z.enum(['professionals', 'agents', 'suspended']).optional(),
});

export type AgentUserQuery = z.output<typeof agentUserQuerySchema>;

const agentUserSummarySchema = accountSchema
  .extend({ isDeleted: z.boolean() })
  .meta({ id: 'AgentUserSummary' });

export type AgentUserSummary = z.input<typeof agentUserSummarySchema>;

export const agentUserPageSchema = createPageSchema(agentUserSummarySchema).meta({
  id: 'AgentUserPage',
});

export const agentUserSchema = agentUserSummarySchema
  .extend({
    isCallerParty: z.boolean().describe('If true, the calling agent cannot act on this account.'),
    walletBalanceCents: z.int(),
    payoutAccount: z
      .object({ last4: z.string(), usableFrom: timestampSchema, isRefused: z.boolean() })
      .nullable(),
  })
  .meta({ id: 'AgentUser' });

export type AgentUser = z.input<typeof agentUserSchema>;
