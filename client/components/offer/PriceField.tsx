import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { OfferFormSchema } from '@api/schemas.gen';
import { useFieldSchemas } from '@/hooks/useFieldSchemas';
import { useFormatters } from '@/hooks/useFormatters';
import { PriceInput } from '../form/PriceInput';

const PRICE_LIMITS = OfferFormSchema.properties.priceCents;

type PriceForm = UseFormReturn<{ priceCents: string }, unknown, { priceCents: number }>;

export function usePriceForm(initialCents: number): PriceForm {
  const { formatNumber } = useFormatters();
  const { createCentsField } = useFieldSchemas();
  const euros = initialCents / 100;
  return useForm({
    resolver: zodResolver(z.object({ priceCents: createCentsField(PRICE_LIMITS) })),
    // A whole amount is not formatted, because "1,200" would be read back as ambiguous.
    defaultValues: { priceCents: Number.isInteger(euros) ? String(euros) : formatNumber(euros, 2) },
  });
}

interface PriceFieldProps {
  form: PriceForm;
  label: string;
  hint: string;
}

export function PriceField({ form, label, hint }: PriceFieldProps): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name: 'priceCents' });
  return (
    <PriceInput
      label={label}
      hint={hint}
      limits={PRICE_LIMITS}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
