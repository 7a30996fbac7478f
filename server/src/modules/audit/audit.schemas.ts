import { z } from 'zod';

import { idSchema, textSchema, timestampSchema } from '../../common/field-schemas.js';
import { createPageSchema, pageQuerySchema } from '../../common/pagination.js';
import { auditActionEnum } from '../../database/schema/audit.js';

const auditActionSchema = z.enum(auditActionEnum.enumValues).meta({ id: 'AuditAction' });

/** The body, or the base of the body, of each agent action that needs a reason. */
export const reasonFormSchema = z
  .object({ reason: textSchema.min(3).max(1000) })
  .meta({ id: 'ReasonForm' });
export type ReasonForm = z.output<typeof reasonFormSchema>;

/** Enough of a user to name them and link to them in a table. */
export const userReferenceSchema = z
  .object({ id: z.string(), displayName: z.string().nullable(), email: z.string().nullable() })
  .meta({ id: 'UserReference' });

export const auditQuerySchema = pageQuerySchema.extend({
  action: auditActionSchema.optional(),
  agentId: idSchema.optional(),
  userId: idSchema.optional(),
  parcelId: idSchema.optional(),
  ticketId: idSchema.optional(),
});
export type AuditQuery = z.output<typeof auditQuerySchema>;

const auditEntrySchema = z
  .object({
    id: z.string(),
    action: auditActionSchema,
    reason: z.string().nullable(),
    details: z.record(z.string(), z.union([z.string(), z.number()])),
    agent: userReferenceSchema.nullable().describe("Null for an operator's command."),
    user: userReferenceSchema.nullable(),
    parcel: z.object({ id: z.string(), title: z.string() }).nullable(),
    ticket: z.object({ id: z.string(), number: z.int() }).nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'AuditEntry' });
export type AuditEntry = z.input<typeof auditEntrySchema>;

export const auditEntryPageSchema = createPageSchema(auditEntrySchema).meta({
  id: 'AuditEntryPage',
});
