import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { z } from 'zod';

/** Trimmed user text. PostgreSQL can store neither NUL nor a lone surrogate. */
export const textSchema = z
  .string()
  .overwrite((text) => text.replaceAll('\0', '').toWellFormed())
  .trim();

export const idSchema = z.uuid().toLowerCase();

export const centsSchema = z.int32().min(0);

export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email('invalid_email'));

/** A phone number as typed, French unless it has a country prefix; the output is E.164. */
export const phoneSchema = z
  .string()
  .max(30)
  .transform((text, context) => {
    const phoneNumber = parsePhoneNumberFromString(text, 'FR');
    if (!phoneNumber?.isValid()) {
      context.addIssue('invalid_phone');
      return z.NEVER;
    }
    return String(phoneNumber.number);
  });

export function createCodeSchema(digitCount: number): z.ZodString {
  return z
    .string()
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
