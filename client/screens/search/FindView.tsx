import { hashKey } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeError } from '@/api/errors';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { SPACING } from '@/constants/layout';
import { useSearch } from '@/contexts/SearchContext';
import { useTranslation } from '@/hooks/useTranslation';
import { ChangeRouteButton } from './controls/ChangeRouteButton';
import { SearchControls } from './controls/SearchControls';
import { FillTripCard } from './FillTripCard';
import { ResultCard } from './ResultCard';
import { isRouteRefusal } from './route-refusal';
import { useEmptyResults } from './useEmptyResults';
import { useResultNotices } from './useResultNotices';
import { useSearchResults } from './useSearchResults';

export function FindView(): ReactNode {
  const { search } = useSearch();
  const query = useSearchResults();
  const results = query.data;
  const isRefused = isRouteRefusal(query.error);
  const notices = useResultNotices(query);
  const route = search.area.kind === 'route' && results?.items.length ? search.area.route : null;
  const header = (route || notices.length > 0) && (
    <>
      {notices}
      {route && <FillTripCard route={route} />}
    </>
  );
  return (
    <>
      <View style={styles.controls}>
        <SearchControls results={results} />
      </View>
      <PagedList
        // A new search starts at the top of the list.
        key={hashKey([search])}
        query={query}
        items={isRefused ? [] : results?.items}
        getItemKey={(parcel) => parcel.id}
        renderItem={(parcel) => <ResultCard parcel={parcel} />}
        header={header}
        emptyState={isRefused ? <RefusedRoute error={query.error} /> : <EmptyList />}
      />
    </>
  );
}

function RefusedRoute({ error }: { error: unknown }): ReactNode {
  const t = useTranslation();
  return (
    <EmptyState
      illustration="error"
      title={t('search.refusedRoute.title')}
      message={describeError(error, t)}
    >
      <ChangeRouteButton />
    </EmptyState>
  );
}

function EmptyList(): ReactNode {
  const { action, ...content } = useEmptyResults();
  return (
    <EmptyState {...content}>
      <Button {...action} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
