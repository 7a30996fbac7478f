import { act, screen, waitFor } from '@testing-library/react-native';

import { pressControl } from '../../tests/support/interactions';
import { renderComponent } from '../../tests/support/render-component';
import { Button } from './Button';
import { Sheet } from './Sheet';

it('closes when the area behind it is pressed', async () => {
  const onClose = jest.fn();
  await renderComponent(<Sheet title="Filters" onClose={onClose} />);
  await pressControl('Close');
  expect(onClose).toHaveBeenCalledTimes(1);
});

it("closes on Android's back button", async () => {
  const onClose = jest.fn();
  const addBackListener = jest.fn((_listener: () => void) => jest.fn());
  await renderComponent(<Sheet title="Filters" onClose={onClose} />, { addBackListener });
  act(addBackListener.mock.calls[0]![0]);
  expect(onClose).toHaveBeenCalledTimes(1);
});

it('hides the screen behind it from screen readers', async () => {
  await renderComponent(
    <>
      <Button label="Behind" onPress={jest.fn()} />
      <Sheet title="Filters" onClose={jest.fn()} />
    </>,
  );
  expect(screen.queryByRole('button', { name: 'Behind' })).toBeNull();
});

it("moves the screen reader's focus to its title", async () => {
  const moveScreenReaderFocus = jest.fn();
  await renderComponent(<Sheet title="Filters" onClose={jest.fn()} />, { moveScreenReaderFocus });
  await waitFor(() => expect(moveScreenReaderFocus).toHaveBeenCalled());
  expect(moveScreenReaderFocus.mock.lastCall[0].props.children).toBe('Filters');
});
