import { type ReactNode, useState } from 'react';

import type { CalendarDate } from '@api/types.gen';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';
import { getToday } from '@/lib/calendar';
import { useDeviceServices } from '@/platform/device-services';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';

interface DateFieldProps extends FieldProps {
  value: CalendarDate | null | undefined;
  onChange: (date: CalendarDate) => void;
  /** Defaults to today. */
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
}

export function DateField({
  value,
  onChange,
  minimumDate,
  maximumDate,
  ...fieldProps
}: DateFieldProps): ReactNode {
  const t = useTranslation();
  const { formatDate } = useFormatters();
  const { DatePicker } = useDeviceServices();
  const [isOpen, setIsOpen] = useState(false);
  const earliestDate = minimumDate ?? getToday();
  return (
    <>
      <PickerField
        {...fieldProps}
        icon="calendar"
        valueText={value ? formatDate(value) : undefined}
        placeholder={t('common.chooseDate')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePicker
          title={fieldProps.label}
          initialDate={value && value > earliestDate ? value : earliestDate}
          minimumDate={earliestDate}
          maximumDate={maximumDate}
          onDismiss={() => setIsOpen(false)}
          onSelect={(date) => {
            setIsOpen(false);
            onChange(date);
          }}
        />
      )}
    </>
  );
}
