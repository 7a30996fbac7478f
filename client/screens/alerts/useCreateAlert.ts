import type { UseMutationResult } from '@tanstack/react-query';

import { createAlert } from '@api/sdk.gen';
import { useToast } from '@/contexts/ToastContext';
import type { Route } from '@/domain/search';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useTranslation } from '@/hooks/useTranslation';
import { formatRoute } from '@/lib/formatters';

export function useCreateAlert(): UseMutationResult<unknown, Error, Route> {
  const t = useTranslation();
  const showToast = useToast();
  return useApiMutation<unknown, Route>({
    mutationFn: (route) => createAlert({ body: { ...route, active: true } }),
    onSuccess: (_, { origin, destination }) =>
      showToast({
        tone: 'success',
        title: t('alerts.saved'),
        message: formatRoute(origin.label, destination.label),
      }),
  });
}
