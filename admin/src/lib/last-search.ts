/** Remembers the query string of each page, so that a breadcrumb returns to a list as it was left. */
export function saveLastSearch(pathname: string, search: string): void {
  sessionStorage.setItem(`search:${pathname}`, search);
}

export function readLastSearch(pathname: string): string {
  return sessionStorage.getItem(`search:${pathname}`) ?? '';
}
