import { screen } from '@testing-library/react-native';

import { renderComponent } from '../../../tests/support/render-component';
import { SwitchRow } from './SwitchRow';

it('labels the switch with the prop that the native view reads', async () => {
  await renderComponent(<SwitchRow label="Fragile" value onChange={jest.fn()} />);
  expect(screen.getByLabelText('Fragile')).toHaveProp('accessibilityLabel', 'Fragile');
});
