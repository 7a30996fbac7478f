import { type ReactNode, useState } from 'react';

import type { CalendarDate } from '@api/types.gen';
import { usePreferences } from '@/contexts/PreferencesContext';
import { useFormatters } from '@/hooks/useFormatters';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { getToday } from '@/lib/calendar';
import { useDeviceServices } from '@/platform/device-services';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { Field, type FieldProps } from './Field';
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
  const { locale, colorScheme } = usePreferences();
  const { accent } = useTheme();
  const { DatePicker } = useDeviceServices();
  const [isOpen, setIsOpen] = useState(false);
  const earliestDate = minimumDate ?? getToday();

  function selectDate(date: CalendarDate): void {
    setIsOpen(false);
    onChange(date);
  }

  // The native pickers throw when the minimum is after the maximum.
  if (maximumDate && maximumDate < earliestDate) {
    return (
      <Field {...fieldProps}>
        <AppText color="muted">{t('common.noDateLeft')}</AppText>
      </Field>
    );
  }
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
          initialDate={value && value > earliestDate ? value : earliestDate}
          minimumDate={earliestDate}
          maximumDate={maximumDate}
          onDismiss={() => setIsOpen(false)}
          onSelect={selectDate}
          locale={locale}
          colorScheme={colorScheme}
          accentColor={accent.text}
          renderSheet={(calendar, date) => (
            <Sheet
              title={fieldProps.label}
              onClose={() => setIsOpen(false)}
              footer={
                <Button
                  label={t('common.done')}
                  disabled={!date}
                  onPress={() => date && selectDate(date)}
                />
              }
            >
              {calendar}
            </Sheet>
          )}
        />
      )}
    </>
  );
}
