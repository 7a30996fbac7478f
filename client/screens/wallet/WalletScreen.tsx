import { useQuery } from '@tanstack/react-query';
import { format } from 'date-fns/format';
import type { ReactNode } from 'react';

import { getWalletOptions, listWalletEntriesInfiniteOptions } from '@api/@tanstack/react-query.gen';
import type { WalletEntry } from '@api/types.gen';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { GroupHeading } from '@/components/Headings';
import { PagedList } from '@/components/PagedList';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Column } from '@/components/Stack';
import { useFormatters } from '@/hooks/useFormatters';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useTranslation } from '@/hooks/useTranslation';
import { FindParcelButton } from '../search/FindParcelButton';
import { WalletEntryRow } from './WalletEntryRow';
import { WalletSummary } from './WalletSummary';

interface MonthGroup {
  /** `2027-03`. */
  month: string;
  entries: WalletEntry[];
}

export function WalletScreen(): ReactNode {
  const t = useTranslation();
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
            items={entries && groupByMonth(entries)}
            getItemKey={(group) => group.month}
            renderItem={(group) => <MonthCard {...group} />}
            header={<WalletSummary wallet={wallet} latestEntry={entries?.[0]} />}
            emptyState={
              <EmptyState
                illustration="wallet"
                title={t('wallet.history.empty')}
                message={t('wallet.history.emptyHint')}
              >
                <FindParcelButton variant="outline" />
              </EmptyState>
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}

function MonthCard({ month, entries }: MonthGroup): ReactNode {
  const { formatMonthName } = useFormatters();
  return (
    <Column gap="sm">
      <GroupHeading title={`${formatMonthName(month)} ${month.slice(0, 4)}`} />
      <Card gap="lg">
        {entries.map((entry) => (
          <WalletEntryRow key={entry.id} entry={entry} />
        ))}
      </Card>
    </Column>
  );
}

function groupByMonth(entries: WalletEntry[]): MonthGroup[] {
  const groupsByMonth = new Map<string, MonthGroup>();
  for (const entry of entries) {
    const month = format(entry.createdAt, 'yyyy-MM');
    const group = groupsByMonth.get(month) ?? { month, entries: [] };
    group.entries.push(entry);
    groupsByMonth.set(month, group);
  }
  return [...groupsByMonth.values()];
}
