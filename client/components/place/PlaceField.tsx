import { type ReactNode, useState } from 'react';

import type { Place } from '@api/types.gen';
import { useTranslation } from '@/hooks/useTranslation';
import type { FieldProps } from '../form/Field';
import { PickerField } from '../form/PickerField';
import { PlaceSearch } from './PlaceSearch';

interface PlaceFieldProps extends FieldProps {
  valueText: string | undefined;
  onSelect: (place: Place, typedText: string) => void;
  townsOnly?: boolean;
}

export function PlaceField({ onSelect, townsOnly, ...fieldProps }: PlaceFieldProps): ReactNode {
  const t = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...fieldProps}
        icon="map-pin"
        placeholder={t(townsOnly ? 'common.places.searchTown' : 'common.places.searchAddress')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PlaceSearch
          title={fieldProps.label}
          townsOnly={townsOnly}
          onSelect={onSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
