import type { z } from 'zod';

import { ApiError, type FieldError } from './api-error.js';
import { FIELD_ERROR_CODES } from './error-codes.js';

const MAX_FIELD_ERROR_COUNT = 30;

export function createValidationError(fieldErrors: FieldError[]): ApiError {
  const descriptions = fieldErrors.map(({ field, code, limit }) =>
    limit === undefined ? `${field} ${code}` : `${field} ${code} (limit ${limit})`,
  );
  return new ApiError('validation_failed', `Invalid request: ${descriptions.join(', ')}.`, {
    fieldErrors,
  });
}

/**
 * Parses part of a request, or throws `validation_failed` with an error for each refused field.
 * `valueName` names a `value` that has no fields.
 */
export function parseRequestValue<Output>(
  schema: z.ZodType<Output>,
  value: unknown,
  valueName = '',
): Output {
  const { success, data, error } = schema.safeParse(value, { reportInput: true });
  if (!success) {
    const issues = error.issues.slice(0, MAX_FIELD_ERROR_COUNT);
    throw createValidationError(
      issues.map((issue) => toFieldError(issue, issue.path.join('.') || valueName)),
    );
  }
  return data;
}

function toFieldError(issue: z.core.$ZodIssue, field: string): FieldError {
  switch (issue.code) {
    case 'too_small':
      return {
        field,
        code: issue.origin === 'string' ? 'too_short' : 'too_small',
        limit: Number(issue.minimum),
      };
    case 'too_big':
      return {
        field,
        code: issue.origin === 'string' ? 'too_long' : 'too_large',
        limit: Number(issue.maximum),
      };
    case 'invalid_type':
      return { field, code: issue.input === undefined ? 'required' : 'invalid' };
    default:
      // A schema selects a specific code by using it as its error message.
      return { field, code: FIELD_ERROR_CODES.find((code) => code === issue.message) ?? 'invalid' };
  }
}
