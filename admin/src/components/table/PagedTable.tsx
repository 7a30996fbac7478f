import type { UseQueryResult } from '@tanstack/react-query';
import { ChevronLeft, ChevronRight, SearchX } from 'lucide-react';
import type { ReactNode } from 'react';

import { usePaging } from '@/hooks/usePaging';
import { useUrlFilters } from '@/hooks/useUrlFilters';
import { Button } from '../ui/Button';
import { EmptyState, type EmptyStateProps } from '../ui/EmptyState';
import { QueryView } from '../ui/QueryView';
import { DataTable, type DataTableProps } from './DataTable';

interface PagedTableProps<Row> extends Omit<DataTableProps<Row>, 'rows'> {
  query: UseQueryResult<{ items: Row[]; nextCursor: string | null }>;
  emptyState: EmptyStateProps;
  hasPager?: boolean;
}

/** One page of a server list, with its loading, empty and error states. */
export function PagedTable<Row>({
  query,
  emptyState,
  hasPager = true,
  ...tableProps
}: PagedTableProps<Row>): ReactNode {
  return (
    <QueryView query={query}>
      {({ items, nextCursor }) => (
        <div aria-busy={query.isPlaceholderData} className="aria-busy:opacity-60">
          {items.length > 0 ? (
            <DataTable rows={items} {...tableProps} />
          ) : (
            <NoRows emptyState={emptyState} />
          )}
          {hasPager && <Pager nextCursor={nextCursor} isLoading={query.isPlaceholderData} />}
        </div>
      )}
    </QueryView>
  );
}

function NoRows({ emptyState }: { emptyState: EmptyStateProps }): ReactNode {
  const { searchText, setFilter } = useUrlFilters();
  if (!searchText) {
    return <EmptyState {...emptyState} />;
  }
  return (
    <EmptyState
      icon={SearchX}
      title="No results"
      message={`Nothing matches “${searchText}” with these filters.`}
      action={<Button onClick={() => setFilter('q', '')}>Clear the search</Button>}
    />
  );
}

function Pager({
  nextCursor,
  isLoading,
}: {
  nextCursor: string | null;
  isLoading: boolean;
}): ReactNode {
  const { pageNumber, showNextPage, showPreviousPage } = usePaging();
  if (pageNumber === 1 && !nextCursor) {
    return null;
  }
  return (
    <nav aria-label="Pages" className="flex items-center gap-2 border-t px-4 py-3">
      <p aria-live="polite" className="grow text-muted">
        Page {pageNumber}
      </p>
      <Button icon={ChevronLeft} disabled={pageNumber === 1} onClick={showPreviousPage}>
        Previous
      </Button>
      <Button
        icon={ChevronRight}
        className="flex-row-reverse"
        disabled={!nextCursor}
        isBusy={isLoading}
        onClick={() => nextCursor && showNextPage(nextCursor)}
      >
        Next
      </Button>
    </nav>
  );
}
