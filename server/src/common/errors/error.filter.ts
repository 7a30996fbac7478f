import { setTimeout } from 'node:timers/promises';

import { type ArgumentsHost, Catch, type ExceptionFilter, Logger } from '@nestjs/common';
import type { Response } from 'express';
import { z } from 'zod';

import { isConnectionError } from '../../database/connection-error.js';
import { isLockTimeout } from '../../database/lock-errors.js';
import { ApiError } from './api-error.js';
import { describeError } from './describe-error.js';

/** A client that retries at once would otherwise keep the process busy refusing it. */
const RATE_LIMITED_DELAY_MS = 250;

const logger = new Logger('ErrorFilter');

/** What Express, its body parsers and Nest's router throw for a bad request. */
const clientErrorSchema = z.object({
  status: z.int().min(400).max(499),
  limit: z.number().optional(),
  cause: z.object({ limit: z.number().optional() }).optional(),
});

/** Maps anything thrown to the API's error shape, and logs it when it is unexpected. */
export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (isConnectionError(error)) {
    logger.warn(describeError(error));
    return new ApiError('service_unavailable', 'The connection to PostgreSQL failed.');
  }
  if (isLockTimeout(error)) {
    logger.warn(describeError(error));
    return new ApiError('service_unavailable', 'A row stayed locked past lock_timeout.');
  }
  const clientError = clientErrorSchema.safeParse(error).data;
  if (!clientError) {
    logger.error(describeError(error));
    return new ApiError('internal_error', 'The request failed unexpectedly.');
  }
  switch (clientError.status) {
    case 404:
      return new ApiError('not_found', 'No route matches this method and path.');
    case 413:
      return new ApiError(
        'payload_too_large',
        `The body exceeds ${clientError.limit ?? clientError.cause?.limit} bytes.`,
      );
    default:
      return new ApiError('malformed_request', 'The URL or the body cannot be parsed.');
  }
}

@Catch()
export class ErrorFilter implements ExceptionFilter {
  async catch(error: unknown, host: ArgumentsHost): Promise<void> {
    const { status, body } = toApiError(error);
    const response = host.switchToHttp().getResponse<Response>();
    if (body.retryAfterSeconds !== undefined) {
      response.setHeader('Retry-After', body.retryAfterSeconds);
    }
    if (body.code === 'rate_limited') {
      await setTimeout(RATE_LIMITED_DELAY_MS);
    }
    response.status(status).setHeader('Cache-Control', 'no-store').type('json').json(body);
  }
}
