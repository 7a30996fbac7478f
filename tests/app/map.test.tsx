import { screen, waitFor } from '@testing-library/react-native';

import { measureDistanceKm } from '@/lib/great-circle';
import { createParcelBetween, findTown } from '../support/alerts';
import { createUser } from '../support/api';
import { pressControl } from '../support/interactions';
import { searchRoute } from '../support/search-interactions';
import { launchApp } from '../support/test-phone';
import { getMapProps, moveMap } from '../support/TestMapView';

async function openRouteMap(origin: string, destination: string) {
  const driver = await createUser();
  launchApp(driver);
  await searchRoute(origin, destination);
  return driver;
}

it('opens each of three parcels at one position from their cluster', async () => {
  const titles = ['Blue kayak', 'Red kayak', 'Green kayak'];
  for (const title of titles) {
    await createParcelBetween(['Caen', 'Rouen'], { title });
  }
  await openRouteMap('Caen', 'Rouen');
  await pressControl('Group of 3 parcels near Caen');

  for (const title of titles.reverse()) {
    await pressControl(title);
    await screen.findByRole('button', { name: 'Offer to deliver' });
    expect(screen.getByText(title)).toBeOnTheScreen();
    await pressControl('Back');
    await pressControl('Next parcel');
  }
});

it('splits a cluster of neighbouring towns by zooming in', async () => {
  await createParcelBetween(['Lille', 'Reims'], { title: 'Floor lamp' });
  await createParcelBetween(['Lambersart', 'Reims'], { title: 'Desk chair' });
  await openRouteMap('Lille', 'Reims');
  await pressControl(/^Group of 2 parcels/);
  expect(await screen.findAllByRole('button', { name: /^(Floor lamp|Desk chair), / })).toHaveLength(
    2,
  );
});

it("draws the selected parcel's line from its pickup to its drop-off", async () => {
  await createParcelBetween(['Metz', 'Nancy'], { title: 'Wall clock' });
  const driver = await openRouteMap('Metz', 'Nancy');
  await pressControl(/^Wall clock, /);
  await waitFor(() => expect(getMapProps().parcelLine).toBeDefined());
  const line = getMapProps().parcelLine!;
  expect(measureDistanceKm(line[0]!, await findTown(driver, 'Metz'))).toBeLessThan(1);
  expect(measureDistanceKm(line.at(-1)!, await findTown(driver, 'Nancy'))).toBeLessThan(1);
});

it('draws a 20 km Lyon → Paris corridor with no allowance', async () => {
  const lyon = await findTown(await openRouteMap('Lyon', 'Paris'), 'Lyon');
  await waitFor(() => expect(getMapProps().areaOutline).toBeDefined());
  const distancesKm = getMapProps().areaOutline!.map((vertex) => measureDistanceKm(lyon, vertex));
  expect(Math.min(...distancesKm)).toBeCloseTo(20, 0);
});

it('draws the road from Toulouse to Lyon through Narbonne', async () => {
  const narbonne = await findTown(await openRouteMap('Toulouse', 'Lyon'), 'Narbonne');
  const distancesKm = getMapProps().routeLine!.map((vertex) => measureDistanceKm(narbonne, vertex));
  expect(Math.min(...distancesKm)).toBeLessThan(10);
});

it('says that a route to Corsica takes a ferry', async () => {
  await openRouteMap('Cannes', 'Bastia');
  expect(screen.getByText(/^Ferry: .* – .*\.$/)).toBeOnTheScreen();
});

it('keeps a tapped marker mounted while its parcel is selected', async () => {
  await createParcelBetween(['Troyes', 'Chaumont'], { title: 'Rocking horse' });
  await openRouteMap('Troyes', 'Chaumont');
  const markerIds = getMapProps().markers.map(({ id }) => id);
  await pressControl(/^Rocking horse, /);
  await screen.findByText('Rocking horse');
  expect(getMapProps().markers.map(({ id }) => id)).toEqual(expect.arrayContaining(markerIds));
});

it('starts a parcel from the map', async () => {
  launchApp(await createUser());
  await pressControl('Send a parcel');
  expect(await screen.findByText('What are you sending?')).toBeOnTheScreen();
});

it('searches the area that the user has moved to', async () => {
  await createParcelBetween(['Ajaccio', 'Bastia']);
  const driver = await createUser();
  launchApp(driver);
  await screen.findByText(/^All of France · /);
  moveMap({ center: await findTown(driver, 'Ajaccio'), zoom: 11 });
  await pressControl('Search this area');
  expect(await screen.findByText(/^Within \d+ km · 1 parcel$/)).toBeOnTheScreen();
});
