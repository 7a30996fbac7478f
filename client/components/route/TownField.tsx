import type { ReactNode } from 'react';

import type { RouteEnd } from '@api/types.gen';
import { toRouteEnd } from '@/domain/search';
import type { FieldProps } from '../form/Field';
import { PlaceField } from '../place/PlaceField';

interface TownFieldProps extends FieldProps {
  value: RouteEnd | null;
  onChange: (town: RouteEnd) => void;
}

export function TownField({ value, onChange, ...fieldProps }: TownFieldProps): ReactNode {
  return (
    <PlaceField
      {...fieldProps}
      townsOnly
      valueText={value?.label}
      onSelect={(place) => onChange(toRouteEnd(place))}
    />
  );
}
