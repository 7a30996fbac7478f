import type { UseQueryResult } from '@tanstack/react-query';
import { CloudOff, RotateCw, SearchX } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';

import { describeError, getErrorBody } from '@/api/errors';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

const SKELETON_ROW_COUNT = 5;

interface QueryViewProps<Data> {
  query: UseQueryResult<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Shows a query's data, or else its loading or error state. A failed refresh keeps the data. */
export function QueryView<Data>({
  query,
  skeleton = <RowsSkeleton />,
  children: renderData,
}: QueryViewProps<Data>): ReactNode {
  if (query.data !== undefined) {
    return renderData(query.data);
  }
  if (query.isPending) {
    return (
      <div role="progressbar" aria-label="Loading" className="motion-safe:animate-pulse">
        {skeleton}
      </div>
    );
  }
  const errorCode = getErrorBody(query.error)?.code;
  // A read fails validation only when an id or a cursor in the URL is malformed.
  if (errorCode === 'not_found' || errorCode === 'validation_failed') {
    return <NotFoundState />;
  }
  return (
    <EmptyState
      icon={CloudOff}
      tone="danger"
      title="This didn’t load"
      message={describeError(query.error)}
      action={
        <Button icon={RotateCw} onClick={() => query.refetch()}>
          Try again
        </Button>
      }
    />
  );
}

export function NotFoundState(): ReactNode {
  return (
    <EmptyState
      icon={SearchX}
      title="Nothing at this address"
      message="The link may be incomplete or out of date."
      action={
        <Link to="/" className="text-link">
          Go to the overview
        </Link>
      }
    />
  );
}

function RowsSkeleton(): ReactNode {
  return Array.from({ length: SKELETON_ROW_COUNT }, (_, rowIndex) => (
    <div key={rowIndex} className="flex items-center gap-4 p-4">
      <div className="size-10 rounded-lg bg-subtle" />
      <div className="h-4 flex-3 rounded-full bg-subtle" />
      <div className="h-4 flex-2 rounded-full bg-subtle" />
      <div className="h-4 flex-1 rounded-full bg-subtle" />
    </div>
  ));
}
