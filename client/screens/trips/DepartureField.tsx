import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { PickerField } from '@/components/form/PickerField';
import { ChoiceCell } from '@/components/schedule/ChoiceCell';
import { Sheet } from '@/components/Sheet';
import { Row } from '@/components/Stack';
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
          <Row wrap gap="sm" role="radiogroup" aria-label={label}>
            {DEPARTURE_TIMES.map((time) => (
              <ChoiceCell
                key={time}
                label={time}
                isSelected={time === value}
                onPress={() => selectTime(time)}
                style={styles.option}
              />
            ))}
          </Row>
        </Sheet>
      )}
    </>
  );
}

// Four to a row.
const styles = StyleSheet.create({ option: { flexGrow: 1, minWidth: '22%' } });
