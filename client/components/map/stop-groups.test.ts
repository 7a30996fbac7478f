import { groupStops } from './stop-groups';

const LYON = { latitude: 45.75, longitude: 4.85 };
const PARIS = { latitude: 48.85, longitude: 2.35 };
const VERSAILLES = { latitude: 48.8, longitude: 2.13 };

function listLabels(positions: (typeof LYON)[], zoom: number) {
  const stops = positions.map((position, index) => ({ position, number: index + 1 }));
  return groupStops(stops, zoom)
    .map(({ label }) => label)
    .sort();
}

it('labels consecutive stops at one position with their range', () => {
  expect(listLabels([LYON, LYON, LYON, PARIS], 5)).toEqual(['1–3', '4']);
});

it('lists each visit to a position that the route returns to', () => {
  expect(listLabels([LYON, PARIS, LYON], 5)).toEqual(['1, 3', '2']);
});

it.each([
  [5, ['1–2']],
  [10, ['1', '2']],
])('at zoom %i, labels two neighbouring towns %j', (zoom, expectedLabels) => {
  expect(listLabels([PARIS, VERSAILLES], zoom)).toEqual(expectedLabels);
});
