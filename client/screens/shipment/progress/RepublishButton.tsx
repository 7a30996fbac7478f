import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { republishParcel } from '@api/sdk.gen';
import type { Shipment } from '@api/types.gen';
import { describeWriteError, getErrorBody } from '@/api/errors';
import { Button } from '@/components/Button';
import { useToast } from '@/contexts/ToastContext';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useTranslation } from '@/hooks/useTranslation';
import { getToday } from '@/lib/calendar';

/** After a driver cancels, the sender's terms still hold for as long as the window lasts. */
export function canRepublish({ events, windowEnd }: Shipment): boolean {
  return events.at(-1)?.actorRole === 'driver' && windowEnd >= getToday();
}

export function RepublishButton({ parcelId }: { parcelId: string }): ReactNode {
  const t = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const republishMutation = useApiMutation({
    changes: [{ resource: 'parcel', id: parcelId }, 'draft'],
    mutationFn: () => republishParcel({ path: { parcelId } }),
    onSuccess: () => showToast({ tone: 'success', title: t('shipment.republish.done') }),
    navigateOnSuccess: ({ data: copy }) =>
      navigation.dispatch(StackActions.replace('Shipment', { parcelId: copy.id })),
    onError: (error) => {
      const isInvalid = getErrorBody(error)?.code === 'validation_failed';
      showToast({
        tone: 'error',
        title: isInvalid ? t('shipment.republish.outdated') : describeWriteError(error, t),
      });
    },
  });
  return (
    <Button
      icon="repeat"
      label={t('shipment.republish.action')}
      isBusy={republishMutation.isPending}
      onPress={republishMutation.mutate}
    />
  );
}
