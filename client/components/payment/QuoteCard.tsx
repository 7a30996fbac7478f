import type { ReactNode } from 'react';

import type { ParcelSummary, Quote } from '@api/types.gen';
import { AmountRow } from '@/components/AmountRow';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { ParcelLine } from '@/components/parcel/ParcelLine';
import { Column } from '@/components/Stack';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';

interface QuoteCardProps {
  parcel: ParcelSummary;
  quote: Quote;
  /** Under the parcel's title. */
  detail: string;
}

export function QuoteCard({ parcel, quote, detail }: QuoteCardProps): ReactNode {
  const t = useTranslation();
  const { formatEuros } = useFormatters();
  return (
    <Card>
      <ParcelLine parcel={parcel} detail={detail} />
      <Divider />
      <Column gap="sm">
        <AmountRow label={t('checkout.quote.price')} cents={quote.priceCents} />
        <AmountRow label={t('checkout.quote.serviceFee')} cents={quote.serviceFeeCents} />
        <AmountRow
          label={t('checkout.quote.cover', { level: formatEuros(quote.coverLevelCents) })}
          cents={quote.coverFeeCents}
        />
      </Column>
      <Divider />
      <AmountRow isTotal label={t('checkout.quote.total')} cents={quote.totalCents} />
    </Card>
  );
}
