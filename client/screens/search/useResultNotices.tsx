import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import type { SearchResults } from '@api/types.gen';
import { Notice } from '@/components/Notice';
import { FerryNotice } from '@/components/route/FerryNotice';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useTranslation } from '@/hooks/useTranslation';

/** What the map and the list must say about the results that they show. */
export function useResultNotices(query: UseQueryResult<SearchResults>): ReactElement[] {
  const t = useTranslation();
  const isOnline = useIsOnline();
  const { data: results, isError, refetch } = query;
  const notices: ReactElement[] = [];

  // Offline, the strip at the top already says that the results are old.
  if (results && isError && isOnline) {
    notices.push(
      <Notice
        key="outdated"
        icon="alert-triangle"
        tone="warning"
        title={t('search.outdated.title')}
        message={t('search.outdated.message')}
        action={{ label: t('common.retry'), onPress: refetch }}
      />,
    );
  }
  if (results?.route?.ferryNames.length) {
    notices.push(<FerryNotice key="ferry" ferryNames={results.route.ferryNames} />);
  }
  if (results?.isTruncated) {
    notices.push(
      <Notice
        key="truncated"
        icon="info"
        title={t('search.truncated.title', { count: results.items.length })}
        message={t('search.truncated.message')}
      />,
    );
  }
  return notices;
}
