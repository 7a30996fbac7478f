import { useSearchParams } from 'react-router';

/** A choice that is stored in the URL parameter `name`. */
export interface Filter<Value extends string = string> {
  name: string;
  label: string;
  options: Record<Value, string>;
}

export const ORDER_FILTER = { name: 'order', label: 'Order', options: { newest: 'Newest first' } };

interface UrlFilters {
  searchText: string | undefined;
  /** Undefined when the parameter is absent, or is not one of the filter's options. */
  getFilter: <Value extends string>(filter: Filter<Value>) => Value | undefined;
  /** An empty `value` removes the parameter. Any change returns to the first page. */
  setFilter: (name: string, value: string) => void;
}

export function useUrlFilters(): UrlFilters {
  const [searchParams, setSearchParams] = useSearchParams();

  function getFilter<Value extends string>({ name, options }: Filter<Value>): Value | undefined {
    const value = searchParams.get(name) ?? '';
    return Object.hasOwn(options, value) ? (value as Value) : undefined;
  }

  function setFilter(name: string, value: string): void {
    const nextParams = new URLSearchParams(searchParams);
    nextParams.delete('cursor');
    if (value) {
      nextParams.set(name, value);
    } else {
      nextParams.delete(name);
    }
    setSearchParams(nextParams, { replace: true, preventScrollReset: true, flushSync: true });
  }

  return { searchText: searchParams.get('q') ?? undefined, getFilter, setFilter };
}
