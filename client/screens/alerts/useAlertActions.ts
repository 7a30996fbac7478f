import { useNavigation } from '@react-navigation/native';

import { deleteAlert } from '@api/sdk.gen';
import type { Alert } from '@api/types.gen';
import type { MenuAction } from '@/components/ActionMenu';
import { useConfirmation } from '@/contexts/ConfirmationContext';
import { useToast } from '@/contexts/ToastContext';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useTranslation } from '@/hooks/useTranslation';
import { formatRoute } from '@/lib/formatters';
import { useOpenFillTrip } from '../trips/useOpenFillTrip';

export function useAlertActions(alert: Alert, canAddReturnTrip: boolean): (MenuAction | false)[] {
  const t = useTranslation();
  const navigation = useNavigation();
  const openFillTrip = useOpenFillTrip();
  const showToast = useToast();
  const askConfirmation = useConfirmation();
  const { id: alertId, origin, destination, date } = alert;
  const deleteAlertMutation = useApiMutation({
    changes: ['alert'],
    mutationFn: () => deleteAlert({ path: { alertId } }),
    onSuccess: () => showToast({ tone: 'success', title: t('alerts.deleted') }),
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('alerts.deletion.title'),
      message: t('alerts.deletion.message', {
        route: formatRoute(origin.label, destination.label),
      }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteAlertMutation.mutate();
    }
  }

  return [
    {
      icon: 'edit-2',
      label: t('alerts.edit'),
      onPress: () => navigation.navigate('AlertForm', { alertId }),
    },
    {
      icon: 'layers',
      label: t('search.fillTrip'),
      onPress: () => openFillTrip(alert, date),
    },
    canAddReturnTrip && {
      icon: 'repeat',
      label: t('alerts.addReturnTrip'),
      onPress: () => navigation.navigate('AlertForm', { alertId, isReturnTrip: true }),
    },
    { icon: 'trash-2', label: t('alerts.delete'), isDestructive: true, onPress: confirmDeletion },
  ];
}
