import type { ReactNode } from 'react';

import type { ParcelSummary } from '@api/types.gen';
import { Button } from '@/components/Button';
import { PriceField, usePriceForm } from '@/components/offer/PriceField';
import { Sheet } from '@/components/Sheet';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';
import { formatRoute } from '@/lib/formatters';

interface PlanPriceSheetProps {
  parcel: ParcelSummary;
  priceCents: number;
  onChange: (priceCents: number) => void;
  onClose: () => void;
}

export function PlanPriceSheet({
  parcel,
  priceCents,
  onChange,
  onClose,
}: PlanPriceSheetProps): ReactNode {
  const t = useTranslation();
  const { formatEuros } = useFormatters();
  const form = usePriceForm(priceCents);
  const savePrice = form.handleSubmit((values) => {
    onChange(values.priceCents);
    onClose();
  });
  return (
    <Sheet
      title={parcel.title}
      subtitle={formatRoute(parcel.pickupTown, parcel.dropTown)}
      onClose={onClose}
      footer={<Button label={t('trips.price.save')} onPress={savePrice} />}
    >
      <PriceField
        form={form}
        label={t('trips.price.label')}
        hint={t('trips.price.hint', { price: formatEuros(parcel.suggestedPriceCents) })}
      />
    </Sheet>
  );
}
