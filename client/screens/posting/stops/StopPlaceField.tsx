import type { ReactNode } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';

import type { Place } from '@api/types.gen';
import { PlaceField } from '@/components/place/PlaceField';
import { suggestAddressLine } from '../address-line';
import type { StopProps, StopValues } from './stop-form';

interface StopPlaceFieldProps extends StopProps {
  label: string;
  /** Called before the chosen place is written to the form. */
  onBeforeSelect?: () => void;
}

/** Searches for a whole address, then shows its town: the street goes to a field of its own. */
export function StopPlaceField({ path, label, onBeforeSelect }: StopPlaceFieldProps): ReactNode {
  const { control, getValues, setValue, clearErrors } = useFormContext<StopValues>();
  const { field, fieldState } = useController({ control, name: `${path}.placeId` });
  const townName = useWatch({ control, name: `${path}.townName` });

  function selectPlace(place: Place, searchText: string): void {
    onBeforeSelect?.();
    const addressLine = suggestAddressLine(place, searchText);
    if (addressLine || place.townLabel !== getValues(`${path}.townName`)) {
      setValue(`${path}.addressLine`, addressLine, { shouldDirty: true });
      clearErrors(`${path}.addressLine`);
    }
    const { latitude, longitude } = place;
    const isApproximate = place.isApproximate || place.streetName === null;
    setValue(`${path}.approximatePosition`, isApproximate ? { latitude, longitude } : null);
    setValue(`${path}.pin`, null);
    setValue(`${path}.placeLabel`, place.label);
    setValue(`${path}.townName`, place.townLabel);
    field.onChange(place.id);
  }

  return (
    <PlaceField
      label={label}
      valueText={townName}
      error={fieldState.error?.message}
      onSelect={selectPlace}
    />
  );
}
