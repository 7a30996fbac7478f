import { AxiosError, isAxiosError } from 'axios';

import type { ErrorBody } from '@api/types.gen';
import type { Translate } from '@/i18n/translate';

/** A refusal in the API's error shape that did not come in an HTTP response. */
export class RefusalError extends Error {
  constructor(readonly body: ErrorBody) {
    super(body.message);
  }
}

/** Returns the API's explanation, or `undefined` when the failure did not come from the API. */
export function getErrorBody(error: unknown): ErrorBody | undefined {
  if (error instanceof RefusalError) {
    return error.body;
  }
  const body = isAxiosError<ErrorBody | undefined>(error) ? error.response?.data : undefined;
  return body?.code ? body : undefined;
}

/** True when the request got no answer. It may still have reached the server. */
export function isNetworkError(error: unknown): boolean {
  return isAxiosError(error) && !error.response && error.code !== AxiosError.ERR_CANCELED;
}

/** Puts any failure into the user's words. */
export function describeError(error: unknown, t: Translate): string {
  const body = getErrorBody(error);
  if (body) {
    return describeErrorBody(body, t);
  }
  return t(isNetworkError(error) ? 'common.offline.title' : 'errors.internal_error');
}

export function describeErrorBody(
  { code, retryAfterSeconds = 0 }: ErrorBody,
  t: Translate,
): string {
  // A newer server can send a code that this version of the app has no text for.
  return t(`errors.${code}`, {
    wait: describeWait(retryAfterSeconds, t),
    defaultValue: t('errors.internal_error'),
  });
}

function describeWait(seconds: number, t: Translate): string {
  if (seconds < 60) {
    return t('common.seconds', { count: seconds });
  }
  const minutes = Math.ceil(seconds / 60);
  return minutes <= 90
    ? t('common.minutes', { count: minutes })
    : t('common.hours', { count: Math.ceil(minutes / 60) });
}
