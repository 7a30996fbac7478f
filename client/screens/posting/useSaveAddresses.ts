import { randomUUID } from 'expo-crypto';

import { saveAddress } from '@api/sdk.gen';
import type { ParcelForm, StopForm } from '@api/types.gen';
import { describeWriteError, getErrorBody } from '@/api/errors';
import { useToast } from '@/contexts/ToastContext';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useTranslation } from '@/hooks/useTranslation';
import { STOP_NAMES, type WizardForm } from './parcel-form';

/** Returns a function that saves each stop of `parcel` whose "Save this address" switch is on. */
export function useSaveAddresses(form: WizardForm): (parcel: ParcelForm) => void {
  const t = useTranslation();
  const showToast = useToast();
  const saveMutation = useApiMutation({
    changes: ['address'],
    mutationFn: ({ addressId, stop }: { addressId: string; stop: StopForm }) =>
      saveAddress({ path: { addressId }, body: { stop } }),
    onError: (error) => {
      if (getErrorBody(error)?.fieldErrors?.[0]?.code !== 'address_already_saved') {
        const message = describeWriteError(error, t);
        showToast({ tone: 'warning', title: t('savedAddresses.notSaved'), message });
      }
    },
  });

  return (parcel) => {
    for (const name of STOP_NAMES) {
      if (form.getValues(name).shouldSaveAddress) {
        saveMutation.mutate({ addressId: randomUUID(), stop: parcel[name] });
      }
    }
  };
}
