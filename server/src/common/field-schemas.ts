import { domainToASCII } from 'node:url';

import { z } from 'zod';

import { parseCompanyId } from './company-id.js';
import { parsePhoneNumber } from './phone-number.js';
import { normalizeIdentifier, normalizeProse } from './typed-text.js';

export const textSchema = z.string().overwrite(normalizeProse);

/** Text that is shown on one line, such as a name or a title. */
export const lineSchema = textSchema.overwrite((text) => text.replace(/\s+/g, ' '));

const identifierSchema = z.string().overwrite(normalizeIdentifier);

export const idSchema = z.uuid().toLowerCase();

export const centsSchema = z.int32().min(0);

/** The output has its domain in Punycode, as SMTP needs it. */
export const emailSchema = identifierSchema
  .toLowerCase()
  .overwrite((text) =>
    text
      .replace(/^(mailto:|<)|>$/g, '')
      .replace(/(?<=@)[\p{Letter}\d.-]{1,253}$/u, (domain) => domainToASCII(domain)),
  )
  .max(254)
  .pipe(z.email('invalid_email'));

export const phoneSchema = identifierSchema.max(30).transform((text, context) => {
  const phoneNumber = parsePhoneNumber(text);
  if (phoneNumber === undefined) {
    context.addIssue('invalid_phone');
    return z.NEVER;
  }
  return phoneNumber;
});

/** An empty field gives null. */
export const companyIdSchema = identifierSchema.max(30).transform((text, context) => {
  const companyId = text === '' ? null : parseCompanyId(text);
  if (companyId === undefined) {
    context.addIssue('invalid_company_id');
    return z.NEVER;
  }
  return companyId;
});

export function createCodeSchema(digitCount: number): z.ZodString {
  return identifierSchema
    .overwrite((code) => code.replace(/[\s-]/g, ''))
    .length(digitCount)
    .regex(/^\d*$/);
}

/** ISO 8601 allows the year 0, which PostgreSQL refuses. */
export const calendarDateSchema = z.iso
  .date()
  .refine((date) => !date.startsWith('0000'))
  .meta({ id: 'CalendarDate', description: 'A day in Europe/Paris.' });

const isoTimestampSchema = z.iso.datetime({ offset: true }).meta({ id: 'Timestamp' });

/** For responses: serializes a `Date`. */
export const timestampSchema = z
  .date()
  .transform((date) => date.toISOString())
  .pipe(isoTimestampSchema);

/** For requests: parses to a `Date` that PostgreSQL can store. */
export const timestampInputSchema = isoTimestampSchema
  .transform((text) => new Date(text))
  .refine((date) => date.getUTCFullYear() >= 1970 && date.getUTCFullYear() <= 9999);
