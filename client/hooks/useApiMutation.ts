import { NavigationContext } from '@react-navigation/native';
import {
  type UseMutationOptions,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';
import { use, useState } from 'react';

import { useRepeatedMutation } from '@shared/unanswered-writes';
import { assertOnline } from '@/api/connectivity';
import { describeWriteError } from '@/api/errors';
import { assertSessionToken, getSessionToken } from '@/api/http';
import { refreshResources } from '@/api/refresh-queries';
import type { Change } from '@/api/resource-queries';
import { useToast } from '@/contexts/ToastContext';
import { useTranslation } from './useTranslation';

interface ApiMutationOptions<Data, Variables> extends Pick<
  UseMutationOptions<Data, Error, Variables>,
  'onSuccess' | 'onError' | 'scope'
> {
  /** Runs again when it gets no answer, so any `clientId` must be created outside it. */
  mutationFn: (variables: Variables) => Promise<Data>;
  /** What the write changes. `isPending` lasts until the first of these has been refetched. */
  changes: Change[];
  /** For a write that must not be repeated, such as the use of a single-use code. */
  retry?: false;
  /** Skipped when the user has left the screen, where it would close or replace another one. */
  navigateOnSuccess?: (data: Data) => void;
}

export type ApiMutation<Data = unknown, Variables = void> = UseMutationResult<
  Data,
  Error,
  Variables
> & {
  /** The write got no answer, and is being repeated to learn its outcome. */
  isChecking: boolean;
};

/**
 * A write to the API. Offline, it fails without being sent. A failure becomes a toast unless
 * `onError` shows it another way.
 */
export function useApiMutation<Data, Variables = void>({
  mutationFn,
  changes,
  onSuccess,
  navigateOnSuccess,
  ...options
}: ApiMutationOptions<Data, Variables>): ApiMutation<Data, Variables> {
  const t = useTranslation();
  const showToast = useToast();
  const queryClient = useQueryClient();
  const navigation = use(NavigationContext);
  const [sessionToken] = useState(getSessionToken);

  const mutation = useRepeatedMutation<Data, Variables>({
    onMutate: assertOnline,
    mutationFn: (variables: Variables) => {
      // A repeat can outlive a sign-out, and must not be sent as the next user.
      assertSessionToken(sessionToken);
      return mutationFn(variables);
    },
    onSuccess: (data, ...details) => {
      const completion = onSuccess?.(data, ...details);
      if (navigation?.isFocused()) {
        navigateOnSuccess?.(data);
      }
      return completion;
    },
    onError: (error) => showToast({ tone: 'error', title: describeWriteError(error, t) }),
    // A refused write refreshes too: it usually means that the screen was out of date.
    onSettled: () => refreshResources(queryClient, changes),
    ...options,
  });
  return { ...mutation, isChecking: mutation.isPending && mutation.failureCount > 0 };
}
