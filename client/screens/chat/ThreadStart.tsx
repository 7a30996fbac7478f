import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Notice } from '@/components/Notice';
import { Spinner } from '@/components/Spinner';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useTranslation } from '@/hooks/useTranslation';

/** What is above the oldest loaded message: the start of the thread, or why older ones are missing. */
export function ThreadStart({ query }: { query: UseInfiniteQueryResult }): ReactNode {
  const t = useTranslation();
  const isOnline = useIsOnline();
  if (query.data && !query.hasNextPage) {
    return <Notice icon="shield" tone="neutral" message={t('chat.safetyNote')} />;
  }
  if (!isOnline) {
    return <Notice icon="wifi-off" tone="neutral" message={t('chat.older.offline')} />;
  }
  if (query.isError && !query.isFetching) {
    const action = { label: t('common.retry'), onPress: query.fetchNextPage };
    return (
      <Notice icon="alert-circle" tone="warning" message={t('chat.older.failed')} action={action} />
    );
  }
  return <Spinner />;
}
