import { createAlert, updateAlert } from '@api/sdk.gen';
import type { Alert } from '@api/types.gen';
import { useToast } from '@/contexts/ToastContext';
import type { Route } from '@/domain/search';
import { type ApiMutation, useApiMutation } from '@/hooks/useApiMutation';
import { useFormatters } from '@/hooks/useFormatters';
import { usePushPermission } from '@/hooks/usePushPermission';
import { useTranslation } from '@/hooks/useTranslation';
import { formatRoute } from '@/lib/formatters';

/** What an alert has beyond its route. */
export type AlertOptions = Pick<Alert, 'date' | 'fitsVehicle' | 'isVisibleToSenders'>;
type AlertValues = Route & Partial<AlertOptions>;

/** Saves a route as a new alert, or into `editedAlert`. */
export function useSaveAlert(editedAlert?: Alert): ApiMutation<unknown, AlertValues> {
  const t = useTranslation();
  const { formatDate } = useFormatters();
  const showToast = useToast();
  const { permission, requestPermission } = usePushPermission();
  return useApiMutation<unknown, AlertValues>({
    changes: ['alert'],
    mutationFn: (values) =>
      editedAlert
        ? updateAlert({
            path: { alertId: editedAlert.id },
            body: { ...values, active: editedAlert.active },
          })
        : createAlert({ body: { ...values, active: true } }),
    onSuccess: (_, { origin, destination, date }) => {
      const route = formatRoute(origin.label, destination.label);
      showToast({
        tone: 'success',
        title: t('alerts.saved'),
        message: date ? `${route} · ${formatDate(date)}` : route,
      });
      // The user has just asked to be alerted, so the system's prompt needs no explanation.
      if (permission === 'undetermined') {
        void requestPermission();
      }
    },
  });
}
