import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod';

import { OfferFormSchema } from '@api/schemas.gen';
import { createOffer } from '@api/sdk.gen';
import type { OfferForm, ParcelSummary } from '@api/types.gen';
import { Button } from '@/components/Button';
import { PriceInput } from '@/components/form/PriceInput';
import { Sheet } from '@/components/Sheet';
import { useToast } from '@/contexts/ToastContext';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useFieldSchemas } from '@/hooks/useFieldSchemas';
import { useFormatters } from '@/hooks/useFormatters';
import { useFormErrorHandler } from '@/hooks/useFormErrorHandler';
import { useTranslation } from '@/hooks/useTranslation';
import { getToday } from '@/lib/calendar';
import { formatRoute } from '@/lib/formatters';
import { PickupDateField } from './PickupDateField';

const PRICE_LIMITS = OfferFormSchema.properties.priceCents;

interface OfferSheetProps {
  parcel: ParcelSummary;
  onClose: () => void;
}

/** Opens with the suggested price and the first possible day, so that one more tap sends it. */
export function OfferSheet({ parcel, onClose }: OfferSheetProps): ReactNode {
  const t = useTranslation();
  const { formatNumber } = useFormatters();
  const { createCentsField } = useFieldSchemas();
  const showToast = useToast();
  const today = getToday();
  const firstDate = parcel.windowStart > today ? parcel.windowStart : today;
  const suggestedEuros = parcel.suggestedPriceCents / 100;
  const form = useForm({
    resolver: zodResolver(
      z.object({ priceCents: createCentsField(PRICE_LIMITS), pickupDate: z.string() }),
    ),
    defaultValues: {
      // A whole amount is not formatted, because "1,200" would be read back as ambiguous.
      priceCents: Number.isInteger(suggestedEuros)
        ? String(suggestedEuros)
        : formatNumber(suggestedEuros, 2),
      pickupDate: firstDate,
    },
  });
  const createOfferMutation = useApiMutation({
    changes: [{ resource: 'parcel', id: parcel.id }],
    mutationFn: (body: OfferForm) => createOffer({ path: { parcelId: parcel.id }, body }),
    onError: useFormErrorHandler(form),
    onSuccess: () => showToast({ tone: 'success', title: t('parcelDetail.offer.sent') }),
  });

  return (
    <Sheet
      title={t('parcelDetail.offer.open')}
      subtitle={`${parcel.title} · ${formatRoute(parcel.pickupTown, parcel.dropTown)}`}
      onClose={onClose}
      footer={
        <Button
          label={t('parcelDetail.offer.send')}
          isBusy={createOfferMutation.isPending}
          onPress={form.handleSubmit((offer) =>
            createOfferMutation.mutate(offer, { onSuccess: onClose }),
          )}
        />
      }
    >
      <Controller
        control={form.control}
        name="priceCents"
        render={({ field, fieldState }) => (
          <PriceInput
            label={t('parcelDetail.offer.price')}
            hint={t('parcelDetail.offer.priceHint')}
            limits={PRICE_LIMITS}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <Controller
        control={form.control}
        name="pickupDate"
        render={({ field, fieldState }) => (
          <PickupDateField
            minimumDate={firstDate}
            maximumDate={parcel.windowEnd}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
    </Sheet>
  );
}
