import { type ReactNode, useState } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';

import { PickerField } from '@/components/form/PickerField';
import { formatDoorHours } from '@/domain/door-hours';
import { useTranslation } from '@/hooks/useTranslation';
import { DoorHoursSheet } from './DoorHoursSheet';
import type { StopProps, StopValues } from './stop-form';

export function DoorHoursField({ path }: StopProps): ReactNode {
  const t = useTranslation();
  const { control, setValue } = useFormContext<StopValues>();
  const { hours, townName } = useWatch({ control, name: path });
  const { errors } = useFormState({ control, name: `${path}.hours` });
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        icon="clock"
        label={t(`doorHours.labels.${path}`)}
        valueText={formatDoorHours(hours, t)}
        placeholder={t('doorHours.anyTime')}
        error={errors[path]?.hours?.message}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DoorHoursSheet
          subtitle={t(`doorHours.subtitles.${path}`, { town: townName })}
          hours={hours}
          onChange={(nextHours) => setValue(`${path}.hours`, nextHours, { shouldDirty: true })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
