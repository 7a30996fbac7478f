import { isAxiosError } from 'axios';

import type { ErrorBody } from '@api/types.gen';
import { isNetworkError, isOutcomeUnknown } from '@shared/unanswered-writes';
import type { Translate } from '@/i18n/translate';

/** A refusal in the API's error shape that did not come in an HTTP response. */
export class RefusalError extends Error {
  constructor(readonly body: ErrorBody) {
    super(body.message);
  }
}

/** A write that was not sent, because the server cannot be reached. */
export class OfflineError extends Error {}

/** Returns the API's explanation, or `undefined` when the failure did not come from the API. */
export function getErrorBody(error: unknown): ErrorBody | undefined {
  if (error instanceof RefusalError) {
    return error.body;
  }
  const body = isAxiosError<ErrorBody | undefined>(error) ? error.response?.data : undefined;
  return body?.code ? body : undefined;
}

/** `FreshCodePrompt` handles this refusal, so it is not shown as a failure. */
export function isFreshCodeRequired(error: unknown): boolean {
  return getErrorBody(error)?.code === 'fresh_code_required';
}

/** Puts any failure into the user's words. */
export function describeError(error: unknown, t: Translate): string {
  const body = getErrorBody(error);
  if (body) {
    return describeErrorBody(body, t);
  }
  const isOffline = error instanceof OfflineError || isNetworkError(error);
  return t(isOffline ? 'common.offline.title' : 'errors.internal_error');
}

/** As `describeError`, but never says that a write failed when it may have taken effect. */
export function describeWriteError(error: unknown, t: Translate): string {
  return isOutcomeUnknown(error) ? t('common.checking.unknown') : describeError(error, t);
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

export function isNotFound(error: unknown): boolean {
  return getErrorBody(error)?.code === 'not_found';
}
