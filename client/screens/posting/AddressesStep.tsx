import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';

import type { Place } from '@api/types.gen';
import { Notice } from '@/components/Notice';
import { PlaceField } from '@/components/place/PlaceField';
import { useTranslation } from '@/hooks/useTranslation';
import { suggestAddressLine } from './address-line';
import type { StopProps, WizardForm } from './parcel-form';
import { StopCard } from './StopCard';

export function AddressesStep({ form }: { form: WizardForm }): ReactNode {
  const t = useTranslation();
  return (
    <>
      <StopPlaceField form={form} stopName="pickup" />
      <StopPlaceField form={form} stopName="drop" />
      <StopCard form={form} stopName="pickup" />
      <StopCard form={form} stopName="drop" />
      <Notice icon="lock" message={t('posting.addresses.privacy')} />
    </>
  );
}

function StopPlaceField({ form, stopName }: StopProps): ReactNode {
  const t = useTranslation();
  const { control, setValue } = form;
  const { field, fieldState } = useController({ control, name: `${stopName}.placeId` });
  const placeLabel = useWatch({ control, name: `${stopName}.placeLabel` });

  function selectPlace(place: Place, searchText: string): void {
    const addressLine = suggestAddressLine(place, searchText);
    const isOtherTown = place.townName !== form.getValues(`${stopName}.townName`);
    if (addressLine || isOtherTown) {
      setValue(`${stopName}.addressLine`, addressLine, { shouldDirty: true });
      form.clearErrors(`${stopName}.addressLine`);
    }
    setValue(`${stopName}.placeLabel`, place.label);
    setValue(`${stopName}.townName`, place.townName);
    field.onChange(place.id);
  }

  return (
    <PlaceField
      label={t(`posting.addresses.${stopName}`)}
      valueText={placeLabel}
      error={fieldState.error?.message}
      onSelect={selectPlace}
    />
  );
}
