import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { getWalletOptions, listWalletEntriesInfiniteOptions } from '@api/@tanstack/react-query.gen';
import type { WalletEntry } from '@api/types.gen';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Column } from '@/components/Stack';
import { useFormatters } from '@/hooks/useFormatters';
import { useOpenParcelsView } from '@/hooks/useOpenParcelsView';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useTranslation } from '@/hooks/useTranslation';
import type { Formatters } from '@/lib/formatters';
import { WalletEntryRow } from './WalletEntryRow';
import { WalletSummary } from './WalletSummary';

interface MonthGroup {
  month: string;
  entries: WalletEntry[];
}

export function WalletScreen(): ReactNode {
  const t = useTranslation();
  const formatters = useFormatters();
  const openResultList = useOpenParcelsView('find');
  const walletQuery = useQuery(getWalletOptions());
  const { query: entriesQuery, items: entries } = usePagedQuery(listWalletEntriesInfiniteOptions());
  const refetch = (): Promise<unknown> =>
    Promise.all([walletQuery.refetch(), entriesQuery.refetch()]);

  return (
    <Screen
      header={<ScreenHeader title={t('account.menu.wallet')} />}
      offlineHint={t('common.offline.cached')}
    >
      <QueryView query={walletQuery}>
        {(wallet) => (
          <PagedList
            query={{ ...entriesQuery, refetch }}
            items={entries && groupByMonth(entries, formatters)}
            getItemKey={(group) => group.month}
            renderItem={(group) => <MonthCard {...group} />}
            header={<WalletSummary wallet={wallet} latestEntry={entries?.[0]} />}
            emptyState={
              <EmptyState
                illustration="wallet"
                title={t('wallet.history.empty')}
                message={t('wallet.history.emptyHint')}
              >
                <Button
                  variant="outline"
                  icon="search"
                  label={t('wallet.history.findParcel')}
                  onPress={openResultList}
                />
              </EmptyState>
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}

function MonthCard({ month, entries }: MonthGroup): ReactNode {
  return (
    <Column gap="sm">
      <AppText role="heading" variant="label" color="muted" style={{ textTransform: 'capitalize' }}>
        {month}
      </AppText>
      <Card gap="lg">
        {entries.map((entry) => (
          <WalletEntryRow key={entry.id} entry={entry} />
        ))}
      </Card>
    </Column>
  );
}

function groupByMonth(entries: WalletEntry[], { formatDate }: Formatters): MonthGroup[] {
  const groupsByMonth = new Map<string, MonthGroup>();
  for (const entry of entries) {
    const month = formatDate(entry.createdAt, 'month');
    const group = groupsByMonth.get(month) ?? { month, entries: [] };
    group.entries.push(entry);
    groupsByMonth.set(month, group);
  }
  return [...groupsByMonth.values()];
}
