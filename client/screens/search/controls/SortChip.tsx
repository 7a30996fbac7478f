import { type ReactNode, useState } from 'react';

import { SearchSortSchema } from '@api/schemas.gen';
import { Chip } from '@/components/Chip';
import { OptionCard } from '@/components/form/OptionCard';
import { Sheet } from '@/components/Sheet';
import { useSearch } from '@/contexts/SearchContext';
import { useTranslation } from '@/hooks/useTranslation';

const SORT_ICONS = { detour: 'corner-up-right', price: 'tag' } as const;

export function SortChip(): ReactNode {
  const t = useTranslation();
  const { search, updateSearch } = useSearch();
  const [isOpen, setIsOpen] = useState(false);
  // In a radius search, the API's `detour` sort orders by distance to the pickup.
  const textKeys = {
    detour: search.area.kind === 'route' ? 'detour' : 'distance',
    price: 'price',
  } as const;
  return (
    <>
      <Chip
        opensMenu
        label={t(`search.sort.${textKeys[search.sort]}.label`)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('search.sort.title')} onClose={() => setIsOpen(false)}>
          {SearchSortSchema.enum.map((sort) => (
            <OptionCard
              key={sort}
              icon={SORT_ICONS[sort]}
              label={t(`search.sort.${textKeys[sort]}.label`)}
              description={t(`search.sort.${textKeys[sort]}.hint`)}
              isSelected={sort === search.sort}
              onPress={() => {
                updateSearch({ sort });
                setIsOpen(false);
              }}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
