import { type ReactNode, useState } from 'react';

import { SizeClassSchema } from '@api/schemas.gen';
import type { SizeClass } from '@api/types.gen';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { SwitchRow } from '@/components/form/SwitchRow';
import { Sheet } from '@/components/Sheet';
import { Column, Row } from '@/components/Stack';
import { useSearch } from '@/contexts/SearchContext';
import { useTranslation } from '@/hooks/useTranslation';

export function SizeChip(): ReactNode {
  const t = useTranslation();
  const { sizeClasses } = useSearch().search;
  const [isOpen, setIsOpen] = useState(false);
  const isFiltering = sizeClasses.length > 0;
  return (
    <>
      <Chip
        opensMenu
        label={
          isFiltering
            ? t('common.parcel.size', { sizeClass: sizeClasses.join(', ') })
            : t('search.size.any')
        }
        isSelected={isFiltering}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <SizeSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}

function SizeSheet({ onClose }: { onClose: () => void }): ReactNode {
  const t = useTranslation();
  const { search, updateSearch } = useSearch();
  const [selectedSizes, setSelectedSizes] = useState(search.sizeClasses);

  function setSizeSelected(changedSize: SizeClass, isSelected: boolean): void {
    setSelectedSizes(
      SizeClassSchema.enum.filter((size) =>
        size === changedSize ? isSelected : selectedSizes.includes(size),
      ),
    );
  }

  function applySizes(sizeClasses: SizeClass[]): void {
    updateSearch({ sizeClasses });
    onClose();
  }

  const footer = (
    <Row gap="sm">
      <Button grow variant="subtle" label={t('search.size.any')} onPress={() => applySizes([])} />
      <Button grow label={t('search.size.apply')} onPress={() => applySizes(selectedSizes)} />
    </Row>
  );
  return (
    <Sheet
      title={t('search.size.title')}
      subtitle={t('search.size.subtitle')}
      footer={footer}
      onClose={onClose}
    >
      <Column>
        {SizeClassSchema.enum.map((sizeClass) => (
          <SwitchRow
            key={sizeClass}
            label={t('common.parcel.size', { sizeClass })}
            hint={t(`search.size.hints.${sizeClass}`)}
            value={selectedSizes.includes(sizeClass)}
            onChange={(isSelected) => setSizeSelected(sizeClass, isSelected)}
          />
        ))}
      </Column>
    </Sheet>
  );
}
