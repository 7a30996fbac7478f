import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act } from '@testing-library/react-native';
import { Button, Platform } from 'react-native';

import { pressControl } from '../../../tests/support/interactions';
import { renderComponent } from '../../../tests/support/render-component';
import { NativeDatePicker } from './NativeDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

async function openPicker() {
  const onSelect = jest.fn();
  await renderComponent(
    <NativeDatePicker
      locale="en"
      colorScheme="light"
      accentColor="blue"
      renderSheet={(calendar, date) => (
        <>
          {calendar}
          <Button title="Done" onPress={() => onSelect(date)} />
        </>
      )}
      initialDate="2027-07-10"
      minimumDate="2027-07-08"
      onSelect={onSelect}
      onDismiss={jest.fn()}
    />,
  );
  const nativePicker = (
    Platform.OS === 'ios' ? DateTimePicker : DateTimePickerAndroid.open
  ) as jest.Mock;
  return { onSelect, nativeProps: nativePicker.mock.lastCall[0] };
}

it('starts on the initial day in local time', async () => {
  expect((await openPicker()).nativeProps).toMatchObject({
    value: new Date(2027, 6, 10),
    minimumDate: new Date(2027, 6, 8),
  });
});

it('reports 14 July when it is picked at 00:30 in Paris', async () => {
  const { onSelect, nativeProps } = await openPicker();
  act(() => nativeProps.onValueChange({}, new Date('2027-07-14T00:30:00+02:00')));
  if (Platform.OS === 'ios') {
    await pressControl('Done');
  }
  expect(onSelect).toHaveBeenCalledWith('2027-07-14');
});
