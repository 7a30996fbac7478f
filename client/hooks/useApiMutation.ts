import {
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
} from '@tanstack/react-query';

import { describeError } from '@/api/errors';
import { useToast } from '@/contexts/ToastContext';
import { useTranslation } from './useTranslation';

/**
 * A write to the API. A failure becomes a toast unless `onError` shows it another way. Whatever the
 * outcome, every query is then refreshed, and `isPending` lasts until the screen is up to date.
 */
export function useApiMutation<Data, Variables = void>(
  options: UseMutationOptions<Data, Error, Variables>,
): UseMutationResult<Data, Error, Variables> {
  const t = useTranslation();
  const showToast = useToast();
  return useMutation({
    onError: (error) => showToast({ tone: 'error', title: describeError(error, t) }),
    ...options,
  });
}
