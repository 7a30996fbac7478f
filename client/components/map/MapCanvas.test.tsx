import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { Stack } from '@/navigation/stack';
import type { DeviceServices } from '@/platform/device-services';
import type { MapViewProps } from '@/platform/map-view';
import { renderComponent } from '../../../tests/support/render-component';
import { MapCanvas } from './MapCanvas';

beforeEach(() => {
  jest.useFakeTimers();
  onlineManager.setOnline(true);
});

afterEach(() => jest.useRealTimers());

function ManualMapView({ onLoad, onFailure }: MapViewProps) {
  return (
    <>
      <Text onPress={onLoad}>Load</Text>
      <Text onPress={onFailure}>Fail</Text>
    </>
  );
}

function CanvasScreen() {
  return (
    <MapCanvas
      isInteractive
      camera={{ center: { latitude: 45.75, longitude: 4.85 }, zoom: 8 }}
      padding={{ top: 0, bottom: 0 }}
      markers={[]}
      renderFallback={(reloadMap) => <Text onPress={reloadMap}>Fallback</Text>}
    />
  );
}

function renderCanvas(MapView: DeviceServices['MapView'] = ManualMapView) {
  return renderComponent(
    <Stack.Navigator>
      <Stack.Screen name="Home" component={CanvasScreen} />
    </Stack.Navigator>,
    { MapView },
  );
}

function passLoadTimeout() {
  act(() => jest.advanceTimersByTime(20_000));
}

it('shows the fallback when the map reports a failure', async () => {
  await renderCanvas();
  fireEvent.press(screen.getByText('Fail'));
  expect(screen.getByText('Fallback')).toBeOnTheScreen();
});

it('shows the fallback when the map throws', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation();
  await renderCanvas(() => {
    throw new Error('The map component is not linked.');
  });
  logError.mockRestore();
  expect(screen.getByText('Fallback')).toBeOnTheScreen();
});

it('shows the fallback when the map has not loaded before the timeout', async () => {
  await renderCanvas();
  passLoadTimeout();
  expect(screen.getByText('Fallback')).toBeOnTheScreen();
});

it('removes the fallback when the map loads after the timeout', async () => {
  await renderCanvas();
  passLoadTimeout();
  fireEvent.press(screen.getByText('Load', { includeHiddenElements: true }));
  expect(screen.queryByText('Fallback')).toBeNull();
});

it('has no timeout while offline', async () => {
  onlineManager.setOnline(false);
  await renderCanvas();
  passLoadTimeout();
  expect(screen.queryByText('Fallback')).toBeNull();
});

it('shows the map again after a reload', async () => {
  await renderCanvas();
  fireEvent.press(screen.getByText('Fail'));
  fireEvent.press(screen.getByText('Fallback'));
  expect(screen.getByText('Load')).toBeOnTheScreen();
});
