import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import type { SavedAddress, StopName } from '@api/types.gen';
import { Chip, ChipRow } from '@/components/Chip';
import { Column } from '@/components/Stack';
import { useTranslation } from '@/hooks/useTranslation';
import {
  EMPTY_STOP,
  matchesSavedAddress,
  type StopValues,
  toTypedStop,
  type TypedStop,
} from './stop-form';
import { StopPlaceField } from './StopPlaceField';

interface StopPickerProps {
  stopName: StopName;
  savedAddresses: SavedAddress[];
}

/** Chooses one end of a parcel, by a search or by one tap on a saved address. */
export function StopPicker({ stopName, savedAddresses }: StopPickerProps): ReactNode {
  const t = useTranslation();
  const { control, getValues, setValue, clearErrors } = useFormContext<StopValues>();
  const stops = useWatch({ control, name: ['pickup', 'drop'] });
  const unusedAddresses = savedAddresses.filter(
    (address) => !stops.some((stop) => matchesSavedAddress(stop, address)),
  );

  function replaceStop(stop: TypedStop): void {
    setValue(stopName, stop, { shouldDirty: true });
    clearErrors(stopName);
  }

  /** The floor, contact and hours of a saved address do not apply to another place. */
  function clearSavedAddress(): void {
    if (savedAddresses.some((address) => matchesSavedAddress(getValues(stopName), address))) {
      replaceStop(EMPTY_STOP);
    }
  }

  return (
    <Column gap="xs">
      <StopPlaceField
        path={stopName}
        label={t(`posting.addresses.${stopName}`)}
        onBeforeSelect={clearSavedAddress}
      />
      {unusedAddresses.length > 0 && (
        <ChipRow>
          {unusedAddresses.map((address) => {
            const name = address.name ?? `${address.stop.addressLine}, ${address.stop.townName}`;
            return (
              <Chip
                key={address.id}
                icon="bookmark"
                label={name}
                accessibilityLabel={t(`posting.addresses.useSaved.${stopName}`, { name })}
                onPress={() => replaceStop(toTypedStop(address))}
              />
            );
          })}
        </ChipRow>
      )}
    </Column>
  );
}
