import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { CalendarDate, TimeSlot } from '@api/types.gen';
import { useFormatters } from '@/hooks/useFormatters';
import { useScheduleFormatters } from '@/hooks/useScheduleFormatters';
import { useTranslation } from '@/hooks/useTranslation';
import { Field } from '../form/Field';
import { Column, Row } from '../Stack';
import { ChoiceCell } from './ChoiceCell';
import { type Appointment, type DayOption, hasAvailableSlot } from './schedule-selection';

interface AppointmentPickerProps {
  action: 'pickup' | 'delivery';
  days: DayOption[];
  value: Appointment;
  onDateChange: (date: CalendarDate) => void;
  onSlotChange: (slot: TimeSlot) => void;
}

/** A grid of days, and the three slots of the selected one. */
export function AppointmentPicker({
  action,
  days,
  value,
  onDateChange,
  onSlotChange,
}: AppointmentPickerProps): ReactNode {
  const t = useTranslation();
  const { formatDate } = useFormatters();
  const { formatSlotHours } = useScheduleFormatters();
  const label = t(`schedule.${action}`);
  const slots = days.find(({ date }) => date === value.date)?.slots ?? [];

  return (
    <Field label={`${label} · ${formatDate(value.date)}`}>
      <Column gap="sm">
        <Row wrap gap="sm" align="stretch" role="radiogroup" aria-label={label}>
          {days.map((day) => (
            <ChoiceCell
              key={day.date}
              label={formatDate(day.date, 'weekday')}
              isSelected={day.date === value.date}
              isAvailable={hasAvailableSlot(day)}
              onPress={() => onDateChange(day.date)}
              style={styles.day}
            />
          ))}
        </Row>
        <Row gap="sm" align="stretch" role="radiogroup" aria-label={t(`schedule.${action}Time`)}>
          {slots.map(({ slot, availability }) => (
            <ChoiceCell
              key={slot}
              label={t(`doorHours.slots.${slot}`)}
              detail={
                availability === 'available'
                  ? formatSlotHours(slot)
                  : t(`schedule.unavailable.${availability}`)
              }
              isSelected={slot === value.slot}
              isAvailable={availability === 'available'}
              onPress={() => onSlotChange(slot)}
              style={styles.slot}
            />
          ))}
        </Row>
      </Column>
    </Field>
  );
}

const styles = StyleSheet.create({
  // Four to a row.
  day: { flexGrow: 1, flexBasis: '21%' },
  slot: { flex: 1 },
});
