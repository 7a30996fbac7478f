import type { UseMutationResult } from '@tanstack/react-query';
import { HttpStatusCode, isAxiosError } from 'axios';

import { useRepeatedMutation } from '@shared/unanswered-writes';
import { describeError, isConflict } from '@/api/errors';
import { useToast } from '@/components/ui/Toast';

interface ActionOptions<Variables> {
  /** Runs again when it gets no answer, so any `clientId` must be created outside it. */
  mutationFn: (variables: Variables) => Promise<unknown>;
  successMessage: string;
  onSuccess?: () => void;
  /** Replaces the toast for a request whose precondition no longer holds. */
  onConflict?: () => void;
}

/** A write that confirms its success with a toast. The caller shows `error` beside its form. */
export function useAction<Variables = void>({
  mutationFn,
  successMessage,
  onSuccess,
  onConflict,
}: ActionOptions<Variables>): UseMutationResult<unknown, Error, Variables> {
  const showToast = useToast();
  return useRepeatedMutation({
    mutationFn,
    onSuccess: () => {
      showToast({ message: successMessage });
      onSuccess?.();
    },
    onError: (error) => {
      if (onConflict && isConflict(error)) {
        onConflict();
      } else if (isAxiosError(error) && error.status === HttpStatusCode.Conflict) {
        // The refresh after a 409 usually removes the form, and its error with it.
        showToast({ message: describeError(error), isError: true });
      }
    },
  });
}
