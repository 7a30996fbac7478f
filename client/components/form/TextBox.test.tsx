import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { renderComponent } from '../../../tests/support/render-component';
import { TextBox } from './TextBox';

it.each([
  ['next', 'Continuer'],
  ['done', 'Terminé'],
] as const)('translates the "%s" button of a number pad', async (returnKeyType, expected) => {
  await AsyncStorage.setItem('preferences', '{"language":"fr","appearance":"system"}');
  await renderComponent(
    <TextBox aria-label="Poids" inputMode="decimal" returnKeyType={returnKeyType} />,
  );
  expect(screen.getByLabelText('Poids')).toHaveProp('inputAccessoryViewButtonLabel', expected);
});
