import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

import { describeWriteError, getErrorBody, isFreshCodeRequired } from '@/api/errors';
import { useToast } from '@/contexts/ToastContext';
import { useFormatters } from './useFormatters';
import { useTranslation } from './useTranslation';

/**
 * Returns an `onError` that puts each field error of the API under the form's field of the same
 * name, and shows any other error as a toast.
 */
export function useFormErrorHandler<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
): (error: unknown) => void {
  const t = useTranslation();
  const { formatEuros, formatNumber } = useFormatters();
  const showToast = useToast();

  return (error) => {
    const fieldErrors = (getErrorBody(error)?.fieldErrors ?? []).filter(
      ({ field }) => form.getValues(field as FieldPath<Values>) !== undefined,
    );
    for (const { field, code, limit } of fieldErrors) {
      const formatLimit = field.endsWith('Cents') ? formatEuros : formatNumber;
      const message = t(`fieldErrors.${code}`, { limit: formatLimit(limit ?? 0) });
      form.setError(field as FieldPath<Values>, { message }, { shouldFocus: true });
    }
    if (fieldErrors.length === 0 && !isFreshCodeRequired(error)) {
      showToast({ tone: 'error', title: describeWriteError(error, t) });
    }
  };
}
