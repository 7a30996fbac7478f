import { useSearchParams } from 'react-router';

interface Paging {
  cursor: string | undefined;
  pageNumber: number;
  showNextPage: (nextCursor: string) => void;
  showPreviousPage: () => void;
}

/** The API only pages forwards, so the URL keeps the cursor of each page up to the current one. */
export function usePaging(): Paging {
  const [searchParams, setSearchParams] = useSearchParams();
  const cursors = searchParams.getAll('cursor');

  function setCursors(nextCursors: string[]): void {
    setSearchParams({ ...Object.fromEntries(searchParams), cursor: nextCursors });
  }

  return {
    cursor: cursors.at(-1),
    pageNumber: cursors.length + 1,
    showNextPage: (nextCursor) => setCursors([...cursors, nextCursor]),
    showPreviousPage: () => setCursors(cursors.slice(0, -1)),
  };
}
