import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import {
  getBillingDetailsOptions,
  listInvoicesInfiniteOptions,
} from '@api/@tanstack/react-query.gen';
import { EmptyState } from '@/components/EmptyState';
import { ListCard, ListRow } from '@/components/ListRow';
import { PagedList } from '@/components/PagedList';
import { InvoiceCard } from '@/components/payment/InvoiceCard';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import type { ScreenProps } from '@/constants/routes';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useTranslation } from '@/hooks/useTranslation';

export function InvoicesScreen({ navigation }: ScreenProps<'Invoices'>): ReactNode {
  const t = useTranslation();
  const { query, items: invoices } = usePagedQuery(listInvoicesInfiniteOptions());
  const billingDetails = useQuery(getBillingDetailsOptions()).data?.details;

  return (
    <Screen
      header={<ScreenHeader title={t('invoices.title')} />}
      offlineHint={t('common.offline.cached')}
    >
      <PagedList
        query={query}
        items={invoices}
        getItemKey={(invoice) => invoice.id}
        renderItem={(invoice) => <InvoiceCard key={invoice.id} invoice={invoice} />}
        header={
          <ListCard>
            <ListRow
              icon="briefcase"
              label={t('invoices.billing.title')}
              detail={billingDetails?.name}
              onPress={() => navigation.navigate('BillingDetails')}
            />
          </ListCard>
        }
        emptyState={
          <EmptyState
            illustration="wallet"
            title={t('invoices.empty')}
            message={t('invoices.emptyHint')}
          />
        }
      />
    </Screen>
  );
}
