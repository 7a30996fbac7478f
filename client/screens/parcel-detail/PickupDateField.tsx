import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { CalendarDate } from '@api/types.gen';
import { DateField } from '@/components/form/DateField';
import { Field } from '@/components/form/Field';
import { OptionCard } from '@/components/form/OptionCard';
import { Row } from '@/components/Stack';
import { SPACING } from '@/constants/layout';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';
import { addCalendarDays } from '@/lib/calendar';

const MAX_OPTION_COUNT = 8;

interface PickupDateFieldProps {
  minimumDate: CalendarDate;
  maximumDate: CalendarDate;
  value: CalendarDate;
  onChange: (date: CalendarDate) => void;
  error?: string;
}

/** One option for each day of a short window, and the date picker for a longer one. */
export function PickupDateField(props: PickupDateFieldProps): ReactNode {
  const t = useTranslation();
  const { formatDate } = useFormatters();
  const { minimumDate, maximumDate, value, onChange, error } = props;
  const label = t('parcelDetail.offer.pickupDate');
  const dates = Array.from({ length: MAX_OPTION_COUNT }, (_, index) =>
    addCalendarDays(minimumDate, index),
  ).filter((date) => date <= maximumDate);

  if (!dates.includes(maximumDate)) {
    return <DateField label={label} {...props} />;
  }
  return (
    <Field label={label} error={error}>
      <Row wrap gap="sm" role="radiogroup" aria-label={label}>
        {dates.map((date) => (
          <OptionCard
            key={date}
            label={formatDate(date, 'weekday')}
            isSelected={date === value}
            onPress={() => onChange(date)}
            style={styles.option}
          />
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  option: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: SPACING.xs },
});
