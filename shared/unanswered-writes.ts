import { useMutationState } from '@tanstack/react-query';
import { AxiosError, HttpStatusCode, isAxiosError } from 'axios';

import type { ErrorBody } from '@api/types.gen';

/** With these, a write is repeated for about two minutes. Later, its user has moved on. */
const MAX_REPEAT_COUNT = 25;
const FIRST_REPEAT_DELAY_MS = 500;
const MAX_REPEAT_DELAY_MS = 5000;

/** True when the request got no answer. It may still have reached the server. */
export function isNetworkError(error: unknown): boolean {
  return isAxiosError(error) && !error.response && error.code !== AxiosError.ERR_CANCELED;
}

/** True when a write may have taken effect: no answer came, or a proxy or the database gave up. */
export function isOutcomeUnknown(error: unknown): boolean {
  if (!isAxiosError<Partial<ErrorBody> | undefined>(error) || !error.response) {
    return isNetworkError(error);
  }
  const { status, data } = error.response;
  return (
    status > HttpStatusCode.InternalServerError &&
    (!data?.code || data.code === 'service_unavailable')
  );
}

/** Mutation options that learn an unknown outcome by repeating the write, which the API allows. */
export const REPEAT_UNANSWERED_WRITE = {
  retry: (repeatCount: number, error: Error): boolean =>
    repeatCount < MAX_REPEAT_COUNT && isOutcomeUnknown(error),
  retryDelay: (repeatCount: number): number =>
    Math.min(FIRST_REPEAT_DELAY_MS * 2 ** repeatCount, MAX_REPEAT_DELAY_MS),
};

/** True while any write is being repeated to learn its outcome. */
export function useIsCheckingWrite(): boolean {
  return useMutationState({
    filters: { status: 'pending' },
    select: ({ state }) => state.failureCount > 0,
  }).includes(true);
}
