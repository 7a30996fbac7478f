import { z } from 'zod';

import { ERROR_STATUSES, type ErrorCode, FIELD_ERROR_CODES } from './error-codes.js';

const fieldErrorSchema = z
  .object({
    field: z.string().describe('Dotted path of the field, such as pickup.addressLine.'),
    code: z.enum(FIELD_ERROR_CODES).meta({ id: 'FieldErrorCode' }),
    limit: z.number().optional(),
  })
  .meta({ id: 'FieldError' });
export type FieldError = z.infer<typeof fieldErrorSchema>;

const errorCodeSchema = z
  .enum(Object.keys(ERROR_STATUSES) as ErrorCode[])
  .meta({ id: 'ErrorCode' });

export const errorBodySchema = z
  .object({
    code: errorCodeSchema,
    message: z.string().describe('Technical description; never shown to users.'),
    fieldErrors: z.array(fieldErrorSchema).optional(),
    retryAfterSeconds: z.int().optional(),
    remainingAttemptCount: z.int().optional(),
    isAccountDeleted: z
      .boolean()
      .optional()
      .describe('With unauthenticated: why the session ended.'),
  })
  .meta({ id: 'ErrorBody' });
export type ErrorBody = z.infer<typeof errorBodySchema>;

/** A refusal that the caller receives as an `ErrorBody`. */
export class ApiError extends Error {
  readonly status: number;
  readonly body: ErrorBody;

  constructor(code: ErrorCode, message: string, details: Omit<ErrorBody, 'code' | 'message'> = {}) {
    super(message);
    this.status = ERROR_STATUSES[code];
    this.body = { code, message, ...details };
  }
}

/** Also used for a row that the caller may not see, so that its existence stays private. */
export function createNotFoundError(resourceName: string, id: string): ApiError {
  return new ApiError('not_found', `${resourceName} ${id} does not exist.`);
}
