import type { UseMutationResult } from '@tanstack/react-query';

import { createAlert, updateAlert } from '@api/sdk.gen';
import type { Alert } from '@api/types.gen';
import { useToast } from '@/contexts/ToastContext';
import type { Route } from '@/domain/search';
import { useApiMutation } from '@/hooks/useApiMutation';
import { usePushPermission } from '@/hooks/usePushPermission';
import { useTranslation } from '@/hooks/useTranslation';
import { formatRoute } from '@/lib/formatters';

/** Saves a route as a new alert, or into `editedAlert`. */
export function useSaveAlert(editedAlert?: Alert): UseMutationResult<unknown, Error, Route> {
  const t = useTranslation();
  const showToast = useToast();
  const { permission, requestPermission } = usePushPermission();
  return useApiMutation<unknown, Route>({
    changes: ['alert'],
    mutationFn: (route) =>
      editedAlert
        ? updateAlert({
            path: { alertId: editedAlert.id },
            body: { ...route, active: editedAlert.active },
          })
        : createAlert({ body: { ...route, active: true } }),
    onSuccess: (_, { origin, destination }) => {
      showToast({
        tone: 'success',
        title: t('alerts.saved'),
        message: formatRoute(origin.label, destination.label),
      });
      // The user has just asked to be alerted, so the system's prompt needs no explanation.
      if (permission === 'undetermined') {
        void requestPermission();
      }
    },
  });
}
