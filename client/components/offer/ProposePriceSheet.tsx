import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';

import { proposePrice } from '@api/sdk.gen';
import type { Offer, PriceProposalForm } from '@api/types.gen';
import { getErrorBody } from '@/api/errors';
import { useToast } from '@/contexts/ToastContext';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useFormatters } from '@/hooks/useFormatters';
import { useFormErrorHandler } from '@/hooks/useFormErrorHandler';
import { useSeenValue } from '@/hooks/useSeenValue';
import { useTranslation } from '@/hooks/useTranslation';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { OfferChangeNotice } from './OfferChangeNotice';
import { PriceField, usePriceForm } from './PriceField';

interface ProposePriceSheetProps {
  offer: Offer;
  driverName: string;
  onClose: () => void;
}

export function ProposePriceSheet({
  offer,
  driverName,
  onClose,
}: ProposePriceSheetProps): ReactNode {
  const t = useTranslation();
  const { formatEuros } = useFormatters();
  const showToast = useToast();
  const form = usePriceForm(offer.priceCents);
  const handleFormError = useFormErrorHandler(form);
  const proposeMutation = useApiMutation({
    changes: [{ resource: 'parcel', id: offer.parcelId }],
    mutationFn: (body: PriceProposalForm) => proposePrice({ path: { offerId: offer.id }, body }),
    onSuccess: () => {
      showToast({ tone: 'success', title: t('offers.propose.sent') });
      onClose();
    },
    onError: (error) => {
      if (getErrorBody(error)?.code !== 'conflict') {
        handleFormError(error);
      }
    },
  });
  const { initial, seen } = useSeenValue(offer, proposeMutation.error);

  return (
    <Sheet
      title={t('offers.propose.action')}
      subtitle={t('offers.propose.subtitle', {
        name: driverName,
        price: formatEuros(seen.priceCents),
      })}
      onClose={onClose}
      footer={
        <Button
          label={t('offers.propose.send')}
          isBusy={proposeMutation.isPending}
          onPress={form.handleSubmit(({ priceCents }) =>
            proposeMutation.mutate({
              priceCents,
              clientId: randomUUID(),
              expectedVersion: seen.version,
            }),
          )}
        />
      }
    >
      {seen !== initial && <OfferChangeNotice before={initial} after={seen} />}
      <PriceField
        form={form}
        label={t('offers.propose.price')}
        hint={t('offers.propose.hint', { count: offer.remainingProposalCount })}
      />
    </Sheet>
  );
}
