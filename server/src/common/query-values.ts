import { z } from 'zod';

/* For `z.preprocess`, which keeps each parameter's own type in the OpenAPI document. */

/** A query parameter that occurs once is parsed as a string rather than an array. */
export function toArray(value: unknown): unknown[] {
  return Array.isArray(value) ? value : [value];
}

/** Unlike `z.coerce`, this does not read an empty parameter as 0. */
export function toNumber(value: unknown): unknown {
  return typeof value === 'string' && value.trim() !== '' ? Number(value) : value;
}

const booleanTextSchema = z.stringbool();

export function toBoolean(value: unknown): unknown {
  return booleanTextSchema.safeParse(value).data ?? value;
}
