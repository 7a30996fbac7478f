import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { listInvoicesOptions } from '@api/@tanstack/react-query.gen';
import { Notice } from '@/components/Notice';
import { InvoiceCard } from '@/components/payment/InvoiceCard';
import { useTranslation } from '@/hooks/useTranslation';

export function ParcelInvoices({ parcelId }: { parcelId: string }): ReactNode {
  const t = useTranslation();
  const { data, isError, refetch } = useQuery(listInvoicesOptions({ query: { parcelId } }));
  if (!data && isError) {
    return (
      <Notice
        tone="neutral"
        icon="file-text"
        message={t('invoices.loadFailed')}
        action={{ label: t('common.retry'), onPress: () => void refetch() }}
      />
    );
  }
  return data?.items.map((invoice) => <InvoiceCard key={invoice.id} invoice={invoice} />);
}
