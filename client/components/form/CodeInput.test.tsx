import { typeText } from '../../../tests/support/interactions';
import { renderComponent } from '../../../tests/support/render-component';
import { CodeInput } from './CodeInput';

it.each([
  ['123 456', '123456'],
  ['0042', '0042'],
])('reads the pasted "%s" as "%s"', async (text, expectedCode) => {
  const onChange = jest.fn();
  await renderComponent(
    <CodeInput label="Code" length={expectedCode.length} value="" onChange={onChange} />,
  );

  await typeText('Code', text);

  expect(onChange).toHaveBeenCalledWith(expectedCode);
});
