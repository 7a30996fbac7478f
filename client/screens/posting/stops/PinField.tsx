import { type ReactNode, useState } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';

import type { Pin } from '@api/types.gen';
import { FieldMessage } from '@/components/form/Field';
import { ListRow } from '@/components/ListRow';
import { Overlay } from '@/components/Overlay';
import { useTranslation } from '@/hooks/useTranslation';
import { PinPicker } from './PinPicker';
import type { StopProps, StopValues } from './stop-form';

/** Offers a pin when the gazetteer knows only roughly where the address is. */
export function PinField({ path }: StopProps): ReactNode {
  const t = useTranslation();
  const { control, setValue } = useFormContext<StopValues>();
  const { approximatePosition, pin, townName } = useWatch({ control, name: path });
  const { errors } = useFormState({ control, name: `${path}.pin` });
  const [isOpen, setIsOpen] = useState(false);
  if (!approximatePosition) {
    return null;
  }

  function openPicker(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function changePin(nextPin: Pin | null): void {
    setValue(`${path}.pin`, nextPin, { shouldDirty: true });
    setIsOpen(false);
  }

  return (
    <>
      <ListRow
        icon={pin ? 'check-circle' : 'crosshair'}
        label={t(pin ? 'posting.pin.placed' : 'posting.pin.place')}
        hasChevron={pin !== null}
        onPress={openPicker}
      />
      <FieldMessage error={errors[path]?.pin?.message} />
      {isOpen && (
        <Overlay onClose={() => setIsOpen(false)}>
          <PinPicker
            townName={townName}
            approximatePosition={approximatePosition}
            pin={pin}
            onChange={changePin}
            onClose={() => setIsOpen(false)}
          />
        </Overlay>
      )}
    </>
  );
}
