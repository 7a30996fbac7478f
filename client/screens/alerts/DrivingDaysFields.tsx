import type { ReactNode } from 'react';

import type { CalendarDate } from '@api/types.gen';
import { Chip } from '@/components/Chip';
import { DateField } from '@/components/form/DateField';
import type { RouteForm } from '@/components/route/useRouteForm';
import { Column, Row } from '@/components/Stack';
import { useTranslation } from '@/hooks/useTranslation';
import { addCalendarDays, getToday } from '@/lib/calendar';
import { WeekdaysField } from './WeekdaysField';

interface DrivingDaysFieldsProps {
  form: RouteForm;
  /** Null for a weekly trip. */
  date: CalendarDate | null;
  onDateChange: (date: CalendarDate | null) => void;
}

export function DrivingDaysFields({ form, date, onDateChange }: DrivingDaysFieldsProps): ReactNode {
  const t = useTranslation();
  return (
    <Column gap="sm">
      <Row wrap gap="sm" style={{ rowGap: 0 }}>
        <Chip
          icon="repeat"
          label={t('alerts.form.weekly')}
          isSelected={date === null}
          onPress={() => onDateChange(null)}
        />
        <Chip
          icon="calendar"
          label={t('alerts.form.once')}
          isSelected={date !== null}
          onPress={() => onDateChange(date ?? addCalendarDays(getToday(), 1))}
        />
      </Row>
      {date === null ? (
        <WeekdaysField form={form} />
      ) : (
        <DateField
          label={t('alerts.form.date')}
          hint={t('alerts.form.dateHint')}
          value={date}
          onChange={onDateChange}
        />
      )}
    </Column>
  );
}
