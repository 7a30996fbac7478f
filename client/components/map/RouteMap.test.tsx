import { screen } from '@testing-library/react-native';
import { useEffect } from 'react';

import type { MapViewProps } from '@/platform/map-view';
import { renderComponent } from '../../../tests/support/render-component';
import { RouteMap } from './RouteMap';

const LYON = { latitude: 45.75, longitude: 4.85 };
const PARIS = { latitude: 48.85, longitude: 2.35 };

function FailingMapView({ onFailure }: MapViewProps) {
  useEffect(onFailure, [onFailure]);
  return null;
}

async function renderFailedMap() {
  await renderComponent(
    <RouteMap path={[LYON, PARIS]} stops={[{ position: PARIS, number: 7 }]} caption="465 km" />,
    { MapView: FailingMapView },
  );
}

it('keeps its caption when the map fails', async () => {
  await renderFailedMap();
  expect(screen.getByText('465 km')).toBeOnTheScreen();
});

it('draws its stops when the map fails', async () => {
  await renderFailedMap();
  expect(screen.getByText('7', { includeHiddenElements: true })).toBeOnTheScreen();
});
