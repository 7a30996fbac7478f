import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { HttpStatusCode, isAxiosError } from 'axios';

import { REPEAT_UNANSWERED_WRITE } from '@shared/unanswered-writes';
import { describeError } from '@/api/errors';
import { useToast } from '@/components/ui/Toast';

interface ActionOptions<Variables> {
  /** Runs again when it gets no answer, so any `clientId` must be created outside it. */
  mutationFn: (variables: Variables) => Promise<unknown>;
  successMessage: string;
  onSuccess?: () => void;
}

/** A write that confirms its success with a toast. The caller shows `error` beside its form. */
export function useAction<Variables = void>({
  mutationFn,
  successMessage,
  onSuccess,
}: ActionOptions<Variables>): UseMutationResult<unknown, Error, Variables> {
  const showToast = useToast();
  return useMutation({
    ...REPEAT_UNANSWERED_WRITE,
    mutationFn,
    onSuccess: () => {
      showToast({ message: successMessage });
      onSuccess?.();
    },
    onError: (error) => {
      // The refresh after a conflict usually removes the form, and its error with it.
      if (isAxiosError(error) && error.status === HttpStatusCode.Conflict) {
        showToast({ message: describeError(error), isError: true });
      }
    },
  });
}
