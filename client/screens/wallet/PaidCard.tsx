import { differenceInDays } from 'date-fns/differenceInDays';
import type { ReactNode } from 'react';

import type { WalletEntry } from '@api/types.gen';
import { AppText } from '@/components/AppText';
import { Illustration } from '@/components/artwork/Illustration';
import { Card } from '@/components/Card';
import { Column } from '@/components/Stack';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';

const BANK_DELAY_DAYS = 2;

/** Marks a payout while it is the wallet's latest entry and may not be on the bank statement yet. */
export function PaidCard({ latestEntry }: { latestEntry: WalletEntry }): ReactNode {
  const t = useTranslation();
  const { formatExactEuros } = useFormatters();
  const { payoutStatus, amountCents, createdAt } = latestEntry;
  if (payoutStatus !== 'paid' || differenceInDays(new Date(), createdAt) >= BANK_DELAY_DAYS) {
    return null;
  }
  return (
    <Card>
      <Column gap="xs" align="center">
        <Illustration name="paid" />
        <AppText variant="heading" align="center">
          {t('wallet.paid.title', { amount: formatExactEuros(amountCents) })}
        </AppText>
        <AppText variant="small" color="muted" align="center">
          {t('wallet.paid.message')}
        </AppText>
      </Column>
    </Card>
  );
}
