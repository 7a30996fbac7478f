import {
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
  useMutationState,
} from '@tanstack/react-query';
import { AxiosError, HttpStatusCode, isAxiosError } from 'axios';
import { useRef } from 'react';

import type { ErrorBody } from '@api/types.gen';

/** After this, the user no longer expects the write to take effect. */
const REPEAT_PERIOD_MS = 120_000;
const FIRST_REPEAT_DELAY_MS = 500;
const MAX_REPEAT_DELAY_MS = 5000;

/** True when the request got no answer. It may still have reached the server. */
export function isNetworkError(error: unknown): boolean {
  return isAxiosError(error) && !error.response && error.code !== AxiosError.ERR_CANCELED;
}

/** True when a write may have taken effect: no answer came, or a proxy or the database timed out. */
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

interface RepeatedMutationOptions<Data, Variables> extends UseMutationOptions<
  Data,
  Error,
  Variables
> {
  /** Runs again when it gets no answer, so any `clientId` must be created outside it. */
  mutationFn: (variables: Variables) => Promise<Data>;
}

/** A mutation that learns an unknown outcome by repeating the write, which the API allows. */
export function useRepeatedMutation<Data, Variables = void>({
  mutationFn,
  onMutate,
  ...options
}: RepeatedMutationOptions<Data, Variables>): UseMutationResult<Data, Error, Variables> {
  const repeatDeadline = useRef(0);
  return useMutation({
    onMutate: (variables, context) => {
      repeatDeadline.current = Date.now() + REPEAT_PERIOD_MS;
      return onMutate?.(variables, context);
    },
    mutationFn: (variables) => {
      // TanStack Query pauses a repeat in the background, and can resume it hours later.
      if (Date.now() >= repeatDeadline.current) {
        throw new AxiosError(`No answer within ${REPEAT_PERIOD_MS} ms.`, AxiosError.ETIMEDOUT);
      }
      return mutationFn(variables);
    },
    retry: (_, error) => isOutcomeUnknown(error) && Date.now() < repeatDeadline.current,
    retryDelay: (repeatCount) =>
      Math.min(FIRST_REPEAT_DELAY_MS * 2 ** repeatCount, MAX_REPEAT_DELAY_MS),
    ...options,
  });
}

/** True while any write is being repeated to learn its outcome. */
export function useIsCheckingWrite(): boolean {
  return useMutationState({
    filters: { status: 'pending' },
    select: ({ state }) => state.failureCount > 0,
  }).includes(true);
}
