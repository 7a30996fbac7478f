import { z } from 'zod';

import { parseCompanyId } from '../../common/company-id.js';
import { idSchema, lineSchema, timestampSchema } from '../../common/field-schemas.js';
import { createPageSchema, pageQuerySchema } from '../../common/pagination.js';
import { invoiceKindEnum } from '../../database/schema/invoices.js';

export const invoiceQuerySchema = pageQuerySchema.extend({ parcelId: idSchema.optional() });
export type InvoiceQuery = z.output<typeof invoiceQuerySchema>;

const invoiceSchema = z
  .object({
    id: z.string(),
    kind: z.enum(invoiceKindEnum.enumValues).meta({ id: 'InvoiceKind' }),
    number: z.string(),
    parcelId: z.string(),
    parcelTitle: z.string(),
    amountCents: z.int().describe('The service fee, VAT included. Negative on a credit note.'),
    issuedAt: timestampSchema,
  })
  .meta({ id: 'Invoice' });
export type Invoice = z.input<typeof invoiceSchema>;

export const invoicePageSchema = createPageSchema(invoiceSchema).meta({ id: 'InvoicePage' });

/** An empty field gives null. */
const vatNumberSchema = lineSchema
  .max(30)
  .refine((text) => text === '' || parseCompanyId(text)?.startsWith('FR'), 'invalid_vat_number')
  .transform((text) => parseCompanyId(text) ?? null);

export const billingDetailsFormSchema = z
  .object({
    name: lineSchema.min(2).max(100),
    addressLine: lineSchema.min(2).max(120),
    postcode: lineSchema.min(4).max(10),
    town: lineSchema.min(1).max(60),
    vatNumber: vatNumberSchema.nullable().default(null),
  })
  .meta({ id: 'BillingDetailsForm' });
export type BillingDetailsForm = z.output<typeof billingDetailsFormSchema>;

const billingDetailsSchema = billingDetailsFormSchema
  .extend({ vatNumber: z.string().nullable() })
  .meta({ id: 'BillingDetails' });

export const billingSettingsSchema = z
  .object({ details: billingDetailsSchema.nullable() })
  .meta({ id: 'BillingSettings' });
export type BillingSettings = z.input<typeof billingSettingsSchema>;
