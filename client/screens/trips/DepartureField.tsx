import { type ReactNode, useState } from 'react';

import { PickerField } from '@/components/form/PickerField';
import { ChoiceGrid } from '@/components/schedule/ChoiceGrid';
import { Sheet } from '@/components/Sheet';
import { useTranslation } from '@/hooks/useTranslation';

const FIRST_HOUR = 6;
const HOUR_COUNT = 14;
const DEPARTURE_TIMES = Array.from({ length: HOUR_COUNT }, (_, index) =>
  String(FIRST_HOUR + index).padStart(2, '0'),
).flatMap((hour) => [`${hour}:00`, `${hour}:30`]);

interface DepartureFieldProps {
  /** `HH:mm`. */
  value: string;
  onChange: (time: string) => void;
}

export function DepartureField({ value, onChange }: DepartureFieldProps): ReactNode {
  const t = useTranslation();
  const label = t('trips.form.departure');
  const [isOpen, setIsOpen] = useState(false);

  function selectTime(time: string): void {
    setIsOpen(false);
    onChange(time);
  }

  return (
    <>
      <PickerField
        icon="clock"
        label={label}
        valueText={value}
        placeholder={label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <ChoiceGrid
            label={label}
            options={DEPARTURE_TIMES.map((time) => ({ value: time, label: time }))}
            value={value}
            onChange={selectTime}
          />
        </Sheet>
      )}
    </>
  );
}
