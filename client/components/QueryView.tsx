import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { isNetworkError } from '@shared/unanswered-writes';
import { probeServer } from '@/api/connectivity';
import { describeError, isNotFound } from '@/api/errors';
import { useTranslation } from '@/hooks/useTranslation';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { ScreenBody } from './ScreenBody';
import { Skeleton } from './Skeleton';

export interface QueryStatus extends Pick<
  UseQueryResult<unknown, unknown>,
  'error' | 'fetchStatus'
> {
  refetch: () => Promise<unknown>;
}

interface QueryFallbackProps {
  query: QueryStatus;
  skeleton?: ReactNode;
}

/** What a query with no data shows: the skeleton, the offline state, or the error with a retry. */
export function QueryFallback({ query, skeleton = <Skeleton /> }: QueryFallbackProps): ReactNode {
  const t = useTranslation();
  const { error, fetchStatus, refetch } = query;
  const isOffline = fetchStatus === 'paused' || isNetworkError(error);
  if (!error && !isOffline) {
    return skeleton;
  }
  if (isNotFound(error)) {
    return <EmptyState illustration="error" title={t('errors.not_found')} />;
  }
  return (
    <EmptyState
      illustration={isOffline ? 'offline' : 'error'}
      title={t(isOffline ? 'common.offline.title' : 'common.loadFailed')}
      message={isOffline ? t('common.offline.unavailable') : describeError(error, t)}
    >
      <Button
        label={t('common.retry')}
        icon="refresh-cw"
        variant="outline"
        onPress={() => probeServer().then(() => refetch())}
      />
    </EmptyState>
  );
}

interface QueryViewProps<Data> {
  query: QueryStatus & { data: Data | undefined };
  /** Returns the screen's `ScreenBody`. */
  children: (data: Data) => ReactNode;
}

/** Shows a query's data, cached or fresh, and otherwise its fallback. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
  if (query.data !== undefined) {
    return children(query.data);
  }
  return (
    <ScreenBody>
      <QueryFallback query={query} />
    </ScreenBody>
  );
}
