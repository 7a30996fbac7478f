import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { listCoverQuotesOptions } from '@api/@tanstack/react-query.gen';
import type { Quote } from '@api/types.gen';
import { UNCACHED_QUERY } from '@/api/query-meta';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { PriceInput } from '@/components/form/PriceInput';
import { Price } from '@/components/Price';
import { Column, Row } from '@/components/Stack';
import { useFieldSchemas } from '@/hooks/useFieldSchemas';
import { useFormatters } from '@/hooks/useFormatters';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { CoverOptions } from './CoverOptions';
import { EstimateNotice } from './EstimateNotice';
import { PARCEL_LIMITS, type WizardForm } from './parcel-form';

const PRICE_LIMITS = PARCEL_LIMITS.suggestedPriceCents;

export function PriceStep({ form }: { form: WizardForm }): ReactNode {
  const t = useTranslation();
  const { createCentsField } = useFieldSchemas();
  const { field, fieldState } = useController({ control: form.control, name: 'suggestedPrice' });
  const priceCents = createCentsField(PRICE_LIMITS).safeParse(field.value).data;

  // The surcharges are the same at any price, so they show while the price is invalid too.
  const quotesQuery = useQuery({
    ...listCoverQuotesOptions({ query: { priceCents: priceCents ?? PRICE_LIMITS.minimum } }),
    placeholderData: keepPreviousData,
    ...UNCACHED_QUERY,
  });
  const quotes = quotesQuery.data?.items ?? [];
  const cover = useController({ control: form.control, name: 'coverLevelCents' }).field;
  const quote = quotes.find(({ coverLevelCents }) => coverLevelCents === cover.value);
  const isQuoteCurrent = priceCents !== undefined && !quotesQuery.isPaused;

  function changePrice(text: string): void {
    form.setValue('isPriceEstimated', false);
    field.onChange(text);
  }

  return (
    <>
      <PriceInput
        label={t('posting.price.label')}
        value={field.value}
        onChange={changePrice}
        limits={PRICE_LIMITS}
        error={fieldState.error?.message}
      />
      <EstimateNotice form={form} />
      <CoverOptions quotes={quotes} selectedLevelCents={cover.value} onSelect={cover.onChange} />
      {quote && isQuoteCurrent && <TotalCard quote={quote} />}
      <AppText variant="small" color="muted" align="center">
        {t('posting.price.payLater')}
      </AppText>
    </>
  );
}

function TotalCard({ quote }: { quote: Quote }): ReactNode {
  const t = useTranslation();
  const { page } = useTheme();
  const { formatEuros } = useFormatters();
  const breakdownKey = quote.coverFeeCents > 0 ? 'breakdownWithCover' : 'breakdown';
  return (
    <Card style={{ backgroundColor: page }}>
      <Row accessible gap="md">
        <Column grow>
          <AppText variant="subheading">{t('posting.price.total')}</AppText>
          <AppText variant="small" color="muted">
            {t(`posting.price.${breakdownKey}`, {
              price: formatEuros(quote.priceCents),
              serviceFee: formatEuros(quote.serviceFeeCents),
              coverFee: formatEuros(quote.coverFeeCents),
            })}
          </AppText>
        </Column>
        <Price cents={quote.totalCents} />
      </Row>
    </Card>
  );
}
