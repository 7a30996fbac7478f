import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { toCalendarDate } from '@/lib/calendar';
import type { DatePickerProps } from '../device-services';

function toDateLimits({ minimumDate, maximumDate }: DatePickerProps): {
  minimumDate?: Date;
  maximumDate?: Date;
} {
  return {
    minimumDate: minimumDate ? parseISO(minimumDate) : undefined,
    maximumDate: maximumDate ? parseISO(maximumDate) : undefined,
  };
}

/** iOS supplies only the calendar, so it goes in one of our sheets. */
function IosDatePicker(props: DatePickerProps): ReactNode {
  const [date, setDate] = useState(parseISO(props.initialDate));
  return props.renderSheet(
    <DateTimePicker
      {...toDateLimits(props)}
      value={date}
      onValueChange={(_, pickedDate) => setDate(pickedDate)}
      display="inline"
      locale={`${props.locale}-FR`}
      themeVariant={props.colorScheme}
      accentColor={props.accentColor}
      style={styles.calendar}
    />,
    toCalendarDate(date),
  );
}

/** Android supplies a whole dialog. */
function AndroidDatePicker(props: DatePickerProps): ReactNode {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...toDateLimits(props),
      value: parseISO(props.initialDate),
      onValueChange: (_, pickedDate) => props.onSelect(toCalendarDate(pickedDate)),
      onDismiss: props.onDismiss,
    }),
  );
  useEffect(() => {
    openDialog();
  }, []);
  return null;
}

export const NativeDatePicker = Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker;

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
