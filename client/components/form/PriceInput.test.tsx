import { pressControl } from '../../../tests/support/interactions';
import { renderComponent } from '../../../tests/support/render-component';
import { PriceInput } from './PriceInput';

it.each([
  ['Raise the price', '60', '65'],
  ['Raise the price', '62,50', '65'],
  ['Lower the price', '62,50', '60'],
  ['Lower the price', '5', '5'],
  ['Raise the price', '', '5'],
])('"%s" steps "%s" to %s', async (buttonName, value, expected) => {
  const onChange = jest.fn();
  await renderComponent(
    <PriceInput
      label="Price"
      value={value}
      onChange={onChange}
      limits={{ minimum: 500, maximum: 200_000 }}
    />,
  );
  await pressControl(buttonName);
  expect(onChange).toHaveBeenCalledWith(expected);
});
