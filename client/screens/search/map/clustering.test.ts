import { MAX_ZOOM } from '@/platform/map-view';
import { clusterParcels } from './clustering';

function createParcel(town: string, latitude: number, longitude: number) {
  return { town, pickupPosition: { latitude, longitude } };
}

const LYON = createParcel('Lyon', 45.75, 4.85);
const VIENNE = createParcel('Vienne', 45.52, 4.87);
const PARIS = createParcel('Paris', 48.85, 2.35);

function listGroups(parcels: (typeof LYON)[], zoom: number) {
  return clusterParcels(parcels, zoom)
    .map((group) => group.parcels.map(({ town }) => town))
    .sort();
}

it('groups neighbouring towns when all of France is visible', () => {
  expect(listGroups([LYON, PARIS, VIENNE], 5)).toEqual([['Lyon', 'Vienne'], ['Paris']]);
});

it('splits a group between two integer zoom levels', () => {
  expect(listGroups([LYON, VIENNE], 7.1)).toHaveLength(1);
  expect(listGroups([LYON, VIENNE], 7.9)).toHaveLength(2);
});

it('separates the closest distinct positions at the maximum zoom', () => {
  expect(listGroups([LYON, createParcel('Lyon 3', 45.75, 4.86)], MAX_ZOOM)).toHaveLength(2);
});

it('keeps 200 parcels at one position in one group', () => {
  const parcels = Array.from({ length: 200 }, () => ({ ...LYON }));
  expect(listGroups(parcels, MAX_ZOOM).map((towns) => towns.length)).toEqual([200]);
});

it('returns no group for no parcel', () => {
  expect(listGroups([], 5)).toEqual([]);
});
