import { hashKey } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { SPACING } from '@/constants/layout';
import { useSearch } from '@/contexts/SearchContext';
import { SearchControls } from './controls/SearchControls';
import { FillTripCard } from './FillTripCard';
import { ResultCard } from './ResultCard';
import { TruncationNotice } from './TruncationNotice';
import { useEmptyResults } from './useEmptyResults';
import { useSearchResults } from './useSearchResults';

export function FindView(): ReactNode {
  const { search } = useSearch();
  const query = useSearchResults();
  const results = query.data;
  const canFillTrip = search.area.kind === 'route' && Boolean(results?.items.length);
  const header = (canFillTrip || results?.isTruncated) && (
    <>
      {results?.isTruncated && <TruncationNotice resultCount={results.items.length} />}
      {search.area.kind === 'route' && <FillTripCard route={search.area.route} />}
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
        items={results?.items}
        getItemKey={(parcel) => parcel.id}
        renderItem={(parcel) => <ResultCard parcel={parcel} />}
        header={header}
        emptyState={<EmptyList />}
      />
    </>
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
