import { Search } from 'lucide-react';
import { RadioGroup } from 'radix-ui';
import { type ReactNode, useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';

import { type Filter, useUrlFilters } from '@/hooks/useUrlFilters';
import { Select } from '../ui/Select';

const SEARCH_DELAY_MS = 250;
const MAX_SEARCH_LENGTH = 200;

interface FilterProps {
  filter: Filter;
  /** Labels the choice that applies when the URL has no value for `filter`. */
  defaultLabel: string;
}

export function FilterBar({ children }: { children: ReactNode }): ReactNode {
  return <search className="flex flex-wrap items-center gap-2 border-b p-4">{children}</search>;
}

export function SearchFilter({ placeholder }: { placeholder: string }): ReactNode {
  const { searchText = '', setFilter } = useUrlFilters();
  const [pendingText, setPendingText] = useState<string>();
  const applySearch = useDebouncedCallback((text: string) => {
    setFilter('q', text);
    setPendingText(undefined);
  }, SEARCH_DELAY_MS);

  return (
    <div className="relative flex grow basis-48 items-center">
      <Search size={16} className="pointer-events-none absolute left-3 text-muted" />
      <input
        type="search"
        aria-label="Search"
        placeholder={placeholder}
        maxLength={MAX_SEARCH_LENGTH}
        value={pendingText ?? searchText}
        onChange={({ target }) => {
          setPendingText(target.value);
          applySearch(target.value);
        }}
        className="form-control w-full pl-9"
      />
    </div>
  );
}

export function SegmentedFilter({ filter, defaultLabel }: FilterProps): ReactNode {
  const { getFilter, setFilter } = useUrlFilters();
  return (
    <RadioGroup.Root
      aria-label={filter.label}
      value={getFilter(filter) ?? ''}
      onValueChange={(value) => setFilter(filter.name, value)}
      className="flex flex-wrap rounded-lg bg-subtle p-1"
    >
      {Object.entries({ '': defaultLabel, ...filter.options }).map(([value, label]) => (
        <RadioGroup.Item
          key={value}
          value={value}
          className="min-h-9 rounded-md border border-transparent px-3 font-medium aria-checked:border-border aria-checked:bg-card aria-checked:font-semibold aria-checked:text-primary"
        >
          {label}
        </RadioGroup.Item>
      ))}
    </RadioGroup.Root>
  );
}

export function SelectFilter({ filter, defaultLabel }: FilterProps): ReactNode {
  const { getFilter, setFilter } = useUrlFilters();
  return (
    <Select
      aria-label={filter.label}
      options={{ '': defaultLabel, ...filter.options }}
      value={getFilter(filter) ?? ''}
      onChange={({ target }) => setFilter(filter.name, target.value)}
    />
  );
}
