import { screen } from '@testing-library/react-native';

import { renderComponent } from '../../../tests/support/render-component';
import { DateField } from './DateField';

it.each([
  ['offers a date on the last day', '2027-03-12', 1],
  ['offers no date once the last day has passed', '2027-03-13', 0],
])('%s', async (_, minimumDate, buttonCount) => {
  await renderComponent(
    <DateField
      label="Pickup"
      value={null}
      minimumDate={minimumDate}
      maximumDate="2027-03-12"
      onChange={jest.fn()}
    />,
  );
  expect(screen.queryAllByRole('button')).toHaveLength(buttonCount);
});
